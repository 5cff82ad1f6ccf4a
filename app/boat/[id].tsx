export { AssignmentScreen as default } from '@/screens/seaService/AssignmentScreen';
