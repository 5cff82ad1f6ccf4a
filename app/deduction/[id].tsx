export { DeductionScreen as default } from '@/screens/paySetup/DeductionScreen';
