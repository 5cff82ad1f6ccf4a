export { StubScreen as default } from '@/screens/pay/StubScreen';
