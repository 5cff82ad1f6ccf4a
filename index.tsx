import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';
import { systemClock } from '@/services/clock/clockAdapter';
import { createSentryReporter } from '@/services/crashReports/sentryAdapter';
import { createDeviceServices } from '@/services/deviceServicesAdapter';
import { createNotificationScheduler } from '@/services/notifications/notificationsAdapter';
import { registerWidgetTask } from '@/services/widget/widgetTaskAdapter';

const crashReporter = createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

function createServices() {
  return { ...createDeviceServices(), notifications: createNotificationScheduler() };
}

registerWidgetTask(systemClock);
registerRootComponent(() => (
  <AppRoot crashReporter={crashReporter} createServices={createServices} />
));
