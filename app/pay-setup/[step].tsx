export { SetupStepScreen as default } from '@/screens/paySetup/SetupStepScreen';
