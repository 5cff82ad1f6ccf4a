export { PersonalDateScreen as default } from '@/screens/day/PersonalDateScreen';
