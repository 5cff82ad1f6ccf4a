export { LetterScreen as default } from '@/screens/seaService/LetterScreen';
