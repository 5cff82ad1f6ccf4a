export { AllowancesScreen as default } from '@/screens/paySetup/AllowancesScreen';
