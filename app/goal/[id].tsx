export { GoalScreen as default } from '@/screens/discharge/GoalScreen';
