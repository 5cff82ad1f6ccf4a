export { GoalScreen as default } from '@/screens/seaService/GoalScreen';
