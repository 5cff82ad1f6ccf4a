export { RotationScreen as default } from '@/screens/rotation/RotationScreen';
