export { BoatScreen as default } from '@/screens/discharge/BoatScreen';
