export { CredentialsScreen as default } from '@/screens/credentials/CredentialsScreen';
