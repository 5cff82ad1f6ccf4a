export { PersonalDatesScreen as default } from '@/screens/personalDates/PersonalDatesScreen';
