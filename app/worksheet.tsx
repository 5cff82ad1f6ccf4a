export { WorksheetScreen as default } from '@/screens/seaService/WorksheetScreen';
