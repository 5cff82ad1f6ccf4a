export { RaiseScreen as default } from '@/screens/paySetup/RaiseScreen';
