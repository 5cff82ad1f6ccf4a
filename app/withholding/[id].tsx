export { WithholdingScreen as default } from '@/screens/paySetup/WithholdingScreen';
