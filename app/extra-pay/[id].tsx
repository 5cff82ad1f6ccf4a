export { ExtraPayScreen as default } from '@/screens/paySetup/ExtraPayScreen';
