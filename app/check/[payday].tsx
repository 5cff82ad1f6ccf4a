export { CheckScreen as default } from '@/screens/pay/CheckScreen';
