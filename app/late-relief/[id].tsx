export { LateReliefScreen as default } from '@/screens/events/LateReliefScreen';
