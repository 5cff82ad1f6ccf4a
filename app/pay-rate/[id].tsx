export { RateScreen as default } from '@/screens/paySetup/RateScreen';
