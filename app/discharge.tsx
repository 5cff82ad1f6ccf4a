export { DischargeScreen as default } from '@/screens/discharge/DischargeScreen';
