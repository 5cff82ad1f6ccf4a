export { RootLayout as default } from '@/providers/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/errors/CrashScreen';
