export { PaySetupScreen as default } from '@/screens/paySetup/PaySetupScreen';
