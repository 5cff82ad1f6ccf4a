import '@/theme/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services';
import { AppProvider } from '@/store/AppProvider';

const routeContext = require.context('../../app', true, /\.tsx$/);

// AppShell hides the splash screen once the fonts have loaded.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
