export { PersonalDateScreen as default } from '@/screens/personalDates/PersonalDateScreen';
