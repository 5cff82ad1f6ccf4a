export { CrewChangeScreen as default } from '@/screens/crewChange/CrewChangeScreen';
