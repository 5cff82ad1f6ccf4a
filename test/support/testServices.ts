import { createAppStore } from '@/store/appStore';
import { createRecordStorage } from '@/store/storage/recordStorage';

import { buildRecords, US_LOCALE } from './builders';
import { createFakeCrashReporter } from '../standIns/fakeCrashReporter';
import { createFakeFiles } from '../standIns/fakeFiles';
import { createFakeNotifications } from '../standIns/fakeNotifications';
import { createFakeWidget } from '../standIns/fakeWidget';
import { createMemoryRepository } from '../standIns/memoryRepository';

/** The clock reads noon on 2027-01-10 in Chicago. Without `records`, storage is a fresh install. */
export function createTestServices(records) {
  const clock = {
    now: Date.parse('2027-01-10T18:00:00Z'),
    timeZone: 'America/Chicago',
    getNow: () => clock.now,
    getTimeZone: () => clock.timeZone,
  };
  const repositories = { primary: createMemoryRepository(), mirror: createMemoryRepository() };
  if (records) createRecordStorage(repositories).saveRecords(records);
  return {
    clock,
    repositories,
    notifications: createFakeNotifications(),
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(),
    localeSource: { getLocale: () => US_LOCALE },
    haptics: { signalSuccess: jest.fn() },
    widget: createFakeWidget(),
  };
}

/** Both repositories start with the raw `entries`. */
export function createServicesWithStorage(entries) {
  const repositories = {
    primary: createMemoryRepository(entries),
    mirror: createMemoryRepository(entries),
  };
  return { ...createTestServices(), repositories };
}

export function createTestStore(recordFields = {}) {
  const services = createTestServices(buildRecords(recordFields));
  return { services, store: createAppStore(services) };
}

/** Makes each write throw for which `shouldFail(writeIndex)` is true. Returns the write counter. */
export function injectWriteFailures({ repositories }, shouldFail = () => true) {
  const counter = { writeCount: 0 };
  for (const repository of Object.values(repositories)) {
    repository.beforeWrite = () => {
      if (shouldFail(counter.writeCount++)) throw new Error('Injected write failure.');
    };
  }
  return counter;
}
