import { createEmptyRecords } from '@/domain/records';
import { combineActions, removeItem } from '@/store/actions/action';
import { saveCredential } from '@/store/actions/credentials';
import { logOverride, removeOverrides, setDayNote } from '@/store/actions/days';
import {
  moveDeduction,
  saveDeduction,
  saveExtraPay,
  savePayProfile,
  saveRateChange,
} from '@/store/actions/pay';
import { savePersonalDate } from '@/store/actions/personalDates';
import {
  changeRotation,
  correctRotation,
  extendRotationBack,
  shiftSchedule,
} from '@/store/actions/rotations';
import { saveAdjustment, saveAssignment, saveGoal } from '@/store/actions/seaService';
import { setCurrency, updateSettings } from '@/store/actions/settings';
import { createAppStore } from '@/store/appStore';

import backupV1 from '../fixtures/backup-v1.json';
import storedV1 from '../fixtures/stored-v1.json';
import { createMemoryRepository } from '../standIns/memoryRepository';
import { buildCredential, buildRecords, buildRotation } from '../support/builders';
import { createTestServices, createTestStore, injectWriteFailures } from '../support/testServices';

jest.mock('nanoid/non-secure', () => ({ nanoid: () => 'generated-id' }));

const RECORDS = buildRecords(backupV1);

const ACTIONS = {
  changeRotation: changeRotation(buildRotation({ startDate: '2027-03-01' })),
  correctRotation: correctRotation('rotation', { ...RECORDS.rotations[0], daysOn: 21 }),
  extendRotationBack: extendRotationBack('2020-01-01'),
  lateRelief: combineActions(
    logOverride({ kind: 'rideOver', date: '2027-01-29' }),
    shiftSchedule('2027-01-29'),
  ),
  removeOverrides: removeOverrides('2026-12-18'),
  setDayNote: setDayNote('2027-01-20', 'Fog'),
  saveCredential: saveCredential(buildCredential()),
  removeItem: removeItem('credentials', 'mmc'),
  savePayProfile: savePayProfile(
    { ...RECORDS.payProfile, dayRate: '500.00', sickPaid: true },
    '2027-02-01',
  ),
  saveRateChange: saveRateChange({ ...RECORDS.rateChanges[0], dayRate: '1.00' }),
  saveExtraPay: saveExtraPay({ ...RECORDS.extraPay[0], amount: '1.00' }),
  saveDeduction: saveDeduction({ ...RECORDS.deductions[0], active: false }),
  moveDeduction: moveDeduction('deduction-1', 1),
  saveAdjustment: saveAdjustment({ ...RECORDS.adjustments[0], days: 1 }),
  saveAssignment: saveAssignment({ ...RECORDS.assignments[0], position: 'Pilot' }),
  saveGoal: saveGoal({ ...RECORDS.goals[0], targetDays: 1 }),
  savePersonalDate: savePersonalDate({ name: 'Dentist', date: '2027-02-02', isYearly: false }),
  setCurrency: setCurrency('CAD'),
  updateSettings: updateSettings({ theme: 'dark' }),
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
  truncated: (repository) => repository.put('overrides', repository.get('overrides').slice(0, 30)),
  'changed in one digit': (repository) =>
    repository.put('payProfile', repository.get('payProfile').replace('385', '985')),
  'missing a key': (repository) => repository.remove('credentials'),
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

describe('with the same key damaged in both repositories', () => {
  function launchDamaged() {
    const services = createTestServices(RECORDS);
    for (const repository of Object.values(services.repositories))
      repository.put('overrides', 'damaged-value');
    return { services, store: createAppStore(services) };
  }

  test('storage is reported as unreadable', () => {
    expect(launchDamaged().store.getState().storageStatus).toBe('unreadable');
  });

  test('an action writes nothing', () => {
    const { store, services } = launchDamaged();
    const counter = injectWriteFailures(services, () => false);
    expect(() => store.dispatch(ACTIONS.changeRotation)).toThrow('unreadable');
    expect(counter.writeCount).toBe(0);
  });

  test('a restore keeps the unreadable values', () => {
    const { store, services } = launchDamaged();
    store.restoreRecords(buildRecords());
    const relaunched = createAppStore(services);
    expect(relaunched.getState().records).toEqual(buildRecords());
    expect(relaunched.dumpRawData()).toContain('damaged-value');
  });
});

test('data of a newer format version is locked', () => {
  const services = createTestServices(RECORDS);
  for (const repository of Object.values(services.repositories))
    repository.put('manifest', repository.get('manifest').replace('"version":1', '"version":2'));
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

test('stored data of version 1 opens whole', () => {
  const repositories = {
    primary: createMemoryRepository(storedV1),
    mirror: createMemoryRepository(storedV1),
  };
  const { format, version, exportedAt, ...records } = backupV1;
  expect(createAppStore({ ...createTestServices(), repositories }).getState()).toMatchObject({
    storageStatus: 'ok',
    records,
  });
});
