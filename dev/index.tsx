import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';
import { createDeviceServices } from '@/services/deviceServicesAdapter';

import { applyDevOptions } from './devOptions';
import { createFakeCrashReporter } from '../test/standIns/fakeCrashReporter';
import { createFakeNotifications } from '../test/standIns/fakeNotifications';

const crashReporter = createFakeCrashReporter();

function createServices() {
  return { ...applyDevOptions(createDeviceServices()), notifications: createFakeNotifications() };
}

registerRootComponent(() => (
  <AppRoot crashReporter={crashReporter} createServices={createServices} />
));
