import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';
import { createSentryReporter } from '@/services/crashReports/sentryAdapter';
import { createDeviceServices } from '@/services/deviceServicesAdapter';
import { createNotificationScheduler } from '@/services/notifications/notificationsAdapter';

const services = {
  crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  notifications: createNotificationScheduler(),
  ...createDeviceServices(),
};

registerRootComponent(() => <AppRoot services={services} />);
