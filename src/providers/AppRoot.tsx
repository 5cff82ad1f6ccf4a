import '@/theme/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import type { Services } from '@/services';
import { AppProvider } from '@/store/AppProvider';

import { LaunchErrorBoundary } from './LaunchErrorBoundary';
import { routeContext } from './routeContext';

// AppShell hides the splash screen once the fonts have loaded.
void preventAutoHideAsync();

interface AppRootProps extends Pick<Services, 'crashReporter'> {
  /** Runs inside the error boundary, because opening a native module can throw. */
  createServices(): Omit<Services, 'crashReporter'>;
}

function App({ crashReporter, createServices }: AppRootProps) {
  const [services] = useState(() => ({ ...createServices(), crashReporter }));
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}

export function AppRoot(props: AppRootProps) {
  return (
    <LaunchErrorBoundary crashReporter={props.crashReporter}>
      <App {...props} />
    </LaunchErrorBoundary>
  );
}
