export { VesselListScreen as default } from '@/screens/seaService/VesselListScreen';
