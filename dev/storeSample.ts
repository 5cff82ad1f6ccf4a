import { getLocalDay } from '@/domain/timeZones';
import type { createDeviceServices } from '@/services/deviceServicesAdapter';
import { createRecordStorage } from '@/store/storage/recordStorage';

import { createSampleRecords } from './sampleMariner';

export type DeviceServices = ReturnType<typeof createDeviceServices>;

/** Replaces the stored records with a sample mariner's. "Undo last restore" brings them back. */
export function storeSampleRecords({ clock, repositories }: DeviceServices): void {
  const today = getLocalDay(clock.getNow(), clock.getTimeZone());
  createRecordStorage(repositories).replaceRecords(createSampleRecords(today));
}
