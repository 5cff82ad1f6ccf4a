export { DraftLetterScreen as default } from '@/screens/seaService/DraftLetterScreen';
