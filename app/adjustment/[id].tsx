export { AdjustmentScreen as default } from '@/screens/seaService/AdjustmentScreen';
