import { toDayNumber } from '@/domain/dates';
import { isoDateSchema } from '@/domain/records/primitives';
import { getLocalInstant } from '@/domain/timeZones';

import { storeSampleRecords, type DeviceServices } from './storeSample';

const NOON = 12;
const TODAY_STORAGE_KEY = 'dev-today';

/** `?today=2027-01-10` fixes the date for this tab, `?today=` releases it, and `?sample` loads the sample. */
export function applyDevOptions(deviceServices: DeviceServices): DeviceServices {
  const services = { ...deviceServices };
  const query = new URLSearchParams(window.location.search);

  if (query.has('today')) sessionStorage.setItem(TODAY_STORAGE_KEY, query.get('today') ?? '');
  const fixedDate = isoDateSchema.safeParse(sessionStorage.getItem(TODAY_STORAGE_KEY)).data;
  if (fixedDate) {
    const { getTimeZone } = services.clock;
    services.clock = {
      getTimeZone,
      getNow: () => getLocalInstant(toDayNumber(fixedDate), NOON, getTimeZone()),
    };
  }

  if (query.has('sample')) {
    storeSampleRecords(services);
    // Without the parameter, a reload keeps later edits.
    window.history.replaceState(null, '', window.location.pathname);
  }
  return services;
}
