export { AdjustmentScreen as default } from '@/screens/discharge/AdjustmentScreen';
