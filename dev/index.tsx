import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';
import { systemClock } from '@/services/clock/clockAdapter';
import { createDeviceServices } from '@/services/deviceServicesAdapter';
import { registerWidgetTask } from '@/services/widget/widgetTaskAdapter';

import { applyDevOptions } from './devOptions';
import { createFakeCrashReporter } from '../test/standIns/fakeCrashReporter';
import { createFakeNotifications } from '../test/standIns/fakeNotifications';

const crashReporter = createFakeCrashReporter();

function createServices() {
  return { ...applyDevOptions(createDeviceServices()), notifications: createFakeNotifications() };
}

registerWidgetTask(systemClock);
registerRootComponent(() => (
  <AppRoot crashReporter={crashReporter} createServices={createServices} />
));
