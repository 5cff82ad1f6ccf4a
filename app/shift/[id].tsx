export { ShiftScreen as default } from '@/screens/crewChange/ShiftScreen';
