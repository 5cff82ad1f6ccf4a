export { OnboardingScreen as default } from '@/screens/rotation/OnboardingScreen';
