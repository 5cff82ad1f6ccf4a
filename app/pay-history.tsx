export { PayHistoryScreen as default } from '@/screens/paySetup/PayHistoryScreen';
