import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';
import { createSentryReporter } from '@/services/crashReports/sentryAdapter';
import { createDeviceServices } from '@/services/deviceServicesAdapter';
import { createNotificationScheduler } from '@/services/notifications/notificationsAdapter';

const crashReporter = createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

function createServices() {
  return { ...createDeviceServices(), notifications: createNotificationScheduler() };
}

registerRootComponent(() => (
  <AppRoot crashReporter={crashReporter} createServices={createServices} />
));
