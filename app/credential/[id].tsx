export { CredentialScreen as default } from '@/screens/credentials/CredentialScreen';
