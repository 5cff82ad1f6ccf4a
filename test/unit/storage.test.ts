import { createEmptyRecords } from '@/domain/records';
import { removeItem } from '@/store/actions/action';
import { saveCredential } from '@/store/actions/credentials';
import { saveShift } from '@/store/actions/events';
import { setDayNote } from '@/store/actions/notes';
import { changeRotation } from '@/store/actions/rotations';
import { updateSettings } from '@/store/actions/settings';
import { createAppStore } from '@/store/appStore';
import { MAX_QUARANTINE_LENGTH } from '@/store/storage/quarantine';

import backupV2 from '../fixtures/backup-v2.json';
import storedV2 from '../fixtures/stored-v2.json';
import { createMemoryRepository } from '../standIns/memoryRepository';
import { buildCredential, buildRecords, buildRotation, buildShift } from '../support/builders';
import {
  createServicesWithStorage,
  createTestServices,
  createTestStore,
  injectWriteFailures,
} from '../support/testServices';

jest.mock('nanoid/non-secure', () => ({ nanoid: () => 'generated-id' }));

const RECORDS = buildRecords(backupV2);

const ACTIONS = {
  changeRotation: changeRotation(buildRotation({ startDate: '2027-03-01' })),
  saveShift: saveShift(buildShift('2027-01-29', '2027-01-30')),
  setDayNote: setDayNote('2027-01-20', 'Fog'),
  saveCredential: saveCredential(buildCredential()),
  'removing the last item of a list': removeItem('goals', 'goal'),
  setCurrency: updateSettings({ currency: 'CAD' }),
};

const OPERATIONS = [
  ...Object.entries(ACTIONS).map(([name, action]) => ({
    name,
    records: RECORDS,
    run: async (store) => store.dispatch(action),
  })),
  {
    name: 'the first save',
    records: undefined,
    run: async (store) => store.dispatch(ACTIONS.changeRotation),
  },
  { name: 'restore', records: RECORDS, run: async (store) => store.restoreRecords(buildRecords()) },
  { name: 'delete all', records: RECORDS, run: (store) => store.deleteAllData() },
];

const FAILURE_MODES = [
  { mode: 'one write fails', shouldFail: (writeIndex, step) => writeIndex === step },
  ...[1, 2, 3, 4].map((distance) => ({
    mode: `two writes ${distance} apart fail`,
    shouldFail: (writeIndex, step) => writeIndex === step || writeIndex === step + distance,
  })),
  { mode: 'the process is killed', shouldFail: (writeIndex, step) => writeIndex >= step },
];

describe.each(FAILURE_MODES)('if $mode at any step', ({ shouldFail }) => {
  test.each(OPERATIONS)('$name leaves the old or the new records', async ({ records, run }) => {
    const cleanServices = createTestServices(records);
    const counter = injectWriteFailures(cleanServices, () => false);
    const cleanStore = createAppStore(cleanServices);
    await run(cleanStore);
    const allowedRecords = [records ?? createEmptyRecords(), cleanStore.getState().records];
    expect(counter.writeCount).toBeGreaterThan(0);

    for (let step = 0; step < counter.writeCount; step++) {
      const services = createTestServices(records);
      const store = createAppStore(services);
      injectWriteFailures(services, (writeIndex) => shouldFail(writeIndex, step));
      await run(store).catch(() => {});

      injectWriteFailures(services, () => false);
      const relaunched = createAppStore(services).getState();
      expect(['ok', 'recovered']).toContain(relaunched.storageStatus);
      expect(allowedRecords).toContainEqual(relaunched.records);
      expect(store.getState().records).toEqual(relaunched.records);
    }
  });
});

const DAMAGE = {
  emptied: (repository) => repository.clearAll(),
  truncated: (repository) => repository.put('events.v2', repository.get('events.v2').slice(0, 30)),
  'changed in one digit': (repository) =>
    repository.put('payTerms.v2', repository.get('payTerms.v2').replace('385', '985')),
  'missing a key': (repository) => repository.remove('credentials.v2'),
  'missing its manifest': (repository) => repository.remove('manifest'),
};

describe.each(['primary', 'mirror'])('the %s repository', (copyName) => {
  test.each(Object.keys(DAMAGE))('is recovered when %s', (damageName) => {
    const services = createTestServices(RECORDS);
    DAMAGE[damageName](services.repositories[copyName]);
    expect(createAppStore(services).getState()).toMatchObject({
      storageStatus: 'recovered',
      records: RECORDS,
    });
    expect(createAppStore(services).getState().storageStatus).toBe('ok');
  });

  test('is recovered when rolled back', () => {
    const services = createTestServices(RECORDS);
    const oldEntries = Object.fromEntries(services.repositories[copyName].values);
    createAppStore(services).dispatch(ACTIONS.setCurrency);
    services.repositories[copyName] = createMemoryRepository(oldEntries);
    expect(createAppStore(services).getState()).toMatchObject({
      storageStatus: 'recovered',
      records: { settings: { currency: 'CAD' } },
    });
  });
});

test('records are reassembled when each repository has a different damaged key', () => {
  const services = createTestServices(RECORDS);
  DAMAGE.truncated(services.repositories.primary);
  DAMAGE['missing a key'](services.repositories.mirror);
  expect(createAppStore(services).getState().records).toEqual(RECORDS);
});

test('the quarantine stays within its limit', () => {
  const services = createTestServices(RECORDS);
  for (const character of 'abcdef') {
    services.repositories.mirror.put('notes.v2', character.repeat(100_000));
    createAppStore(services);
  }
  expect(services.repositories.primary.get('quarantine').length).toBeLessThanOrEqual(
    MAX_QUARANTINE_LENGTH,
  );
});

test('a quarantine that cannot be written does not block a save', () => {
  const services = createTestServices(RECORDS);
  const { primary } = services.repositories;
  DAMAGE.truncated(primary);
  const { put } = primary;
  primary.put = (key, value) => {
    if (key === 'quarantine') throw new Error('Injected quota failure.');
    put(key, value);
  };
  createAppStore(services).dispatch(ACTIONS.setCurrency);
  expect(createAppStore(services).getState().records.settings.currency).toBe('CAD');
});

test('delete all succeeds when no value can be written', async () => {
  const { store, services } = createTestStore();
  for (const repository of Object.values(services.repositories)) {
    repository.put = () => {
      throw new Error('Injected quota failure.');
    };
  }
  await store.deleteAllData();
  expect(createAppStore(services).getState().records).toEqual(createEmptyRecords());
});

test('data of a newer format version is locked', () => {
  const services = createTestServices(RECORDS);
  for (const repository of Object.values(services.repositories))
    repository.put('manifest', repository.get('manifest').replace('"version":2', '"version":3'));
  expect(createAppStore(services).getState().storageStatus).toBe('newerFormat');
});

test('two stores on the same repositories keep each other’s changes', () => {
  const { store, services } = createTestStore();
  createAppStore(services).dispatch(ACTIONS.saveCredential);
  store.dispatch(ACTIONS.setDayNote);
  expect(createAppStore(services).getState().records).toMatchObject({
    credentials: [{ id: 'twic' }],
    notes: [{ text: 'Fog' }],
  });
});

test('stored data of version 2 opens whole', () => {
  const { format, version, exportedAt, ...records } = backupV2;
  expect(createAppStore(createServicesWithStorage(storedV2)).getState()).toMatchObject({
    storageStatus: 'ok',
    records,
  });
});
