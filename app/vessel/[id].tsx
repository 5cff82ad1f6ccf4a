export { VesselScreen as default } from '@/screens/seaService/VesselScreen';
