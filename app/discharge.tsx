export { SeaServiceScreen as default } from '@/screens/seaService/SeaServiceScreen';
