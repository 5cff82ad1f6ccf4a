export { RotationHistoryScreen as default } from '@/screens/rotation/RotationHistoryScreen';
