import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { toDayNumber } from '@/domain/dates';
import { isoDateSchema } from '@/domain/records/primitives';
import { getLocalDay, getLocalInstant } from '@/domain/timeZones';
import { AppRoot } from '@/providers/AppRoot';
import type { Services } from '@/services';
import { createDeviceServices } from '@/services/deviceServicesAdapter';
import { createRecordStorage } from '@/store/storage/recordStorage';

import { createSampleRecords } from './sampleMariner';
import { createFakeCrashReporter } from '../test/standIns/fakeCrashReporter';
import { createFakeNotifications } from '../test/standIns/fakeNotifications';

const NOON = 12;
const TODAY_STORAGE_KEY = 'dev-today';

const services: Services = {
  ...createDeviceServices(),
  notifications: createFakeNotifications(),
  crashReporter: createFakeCrashReporter(),
};
const { getTimeZone } = services.clock;
const query = new URLSearchParams(window.location.search);

// `?today=2027-01-10` fixes the date for this browser tab, and `?today=` releases it.
if (query.has('today')) sessionStorage.setItem(TODAY_STORAGE_KEY, query.get('today') ?? '');
const fixedDate = isoDateSchema.safeParse(sessionStorage.getItem(TODAY_STORAGE_KEY)).data;
if (fixedDate) {
  services.clock = {
    getTimeZone,
    getNow: () => getLocalInstant(toDayNumber(fixedDate), NOON, getTimeZone()),
  };
}

// `?sample` replaces the stored records with a sample mariner's.
if (query.has('sample')) {
  const today = getLocalDay(services.clock.getNow(), getTimeZone());
  createRecordStorage(services.repositories).saveRecords(createSampleRecords(today));
  // Without the parameter, a reload keeps later edits.
  window.history.replaceState(null, '', window.location.pathname);
}

registerRootComponent(() => <AppRoot services={services} />);
