export { PayScreen as default } from '@/screens/pay/PayScreen';
