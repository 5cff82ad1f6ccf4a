export { RaiseScreen as default } from '@/screens/paySetup/PayProfileScreen';
