export { PaydaysScreen as default } from '@/screens/paySetup/PaydaysScreen';
