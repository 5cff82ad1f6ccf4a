export { PayProfileScreen as default } from '@/screens/paySetup/PayProfileScreen';
