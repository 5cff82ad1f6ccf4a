export { LetterListScreen as default } from '@/screens/seaService/LetterListScreen';
