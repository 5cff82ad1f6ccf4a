import { describeRecordCounts } from '@/domain/editing/recordDescriptions';
import { summarizeRestore } from '@/domain/editing/restoreSummary';
import { COLLECTIONS, hasUserRecords, USER_COLLECTION_KEYS } from '@/domain/records';
import { saveCredential } from '@/store/actions/credentials';
import { setDayNote } from '@/store/actions/notes';
import { recordSentEvents } from '@/store/actions/sentEvents';
import { createAppStore } from '@/store/appStore';
import { parseRestoreFile, parseRestorePoint } from '@/store/storage/restoreFile';

import backupV2 from '../fixtures/backup-v2.json';
import storedV1 from '../fixtures/stored-v1.json';
import storedV2 from '../fixtures/stored-v2.json';
import { buildBackup, buildCredential, buildRecords, US_FORMATTERS } from '../support/builders';
import {
  createServicesWithStorage,
  createTestStore,
  injectWriteFailures,
} from '../support/testServices';

const RECORDS = buildRecords(backupV2);

function launchWith(entries) {
  const services = createServicesWithStorage({ ...storedV2, ...entries });
  return { services, store: createAppStore(services) };
}

function readRestorePoint(services) {
  return parseRestorePoint(createAppStore(services).getState().restorePoint).records;
}

test('restoring an older backup is summarized by the renewal that it would undo', () => {
  const backup = buildBackup({ credentials: [buildCredential()] });
  const { store } = createTestStore(backup);
  store.dispatch(saveCredential(buildCredential({ expiryDate: '2032-09-01' })));
  const { records } = parseRestoreFile(JSON.stringify(backup));
  expect(summarizeRestore(store.getState().records, records, US_FORMATTERS)).toEqual({
    lines: ['Replaces TWIC card, expires Sep 1, 2032 with TWIC card, expires Sep 1, 2027'],
    isCurrentNewer: true,
  });
});

test('the summary of a restore names the settings that it would change', () => {
  const current = buildRecords({
    settings: { marinerReferenceNumber: '1234567', crewChangeReminders: true },
  });
  expect(summarizeRestore(current, buildRecords({ settings: {} }), US_FORMATTERS).lines).toEqual([
    'Changes your crew change reminders, reference number',
  ]);
});

describe('the restore point', () => {
  test('holds the replaced records after a save and a restart', () => {
    const { store, services } = launchWith();
    store.restoreRecords(buildRecords());
    store.dispatch(setDayNote('2027-01-20', 'Fog'));
    expect(readRestorePoint(services)).toEqual(RECORDS);
  });

  test('is replaced by the next restore', () => {
    const { store, services } = launchWith();
    store.restoreRecords(buildRecords());
    store.restoreRecords(RECORDS);
    expect(readRestorePoint(services)).toEqual(buildRecords());
  });

  test('is erased by delete all', async () => {
    const { store, services } = launchWith();
    store.restoreRecords(buildRecords());
    await store.deleteAllData();
    expect(createAppStore(services).getState().restorePoint).toBeUndefined();
  });

  test('does not lock the records if it is damaged', () => {
    const { store, services } = launchWith();
    store.restoreRecords(buildRecords());
    for (const repository of Object.values(services.repositories))
      repository.put('restorePoint', '{');
    expect(createAppStore(services).getState().storageStatus).toBe('ok');
  });

  test('holds what was intact in unreadable storage', () => {
    const { store, services } = launchWith({ 'notes.v2': 'damaged-value' });
    store.restoreRecords(buildRecords());
    expect(readRestorePoint(services)).toEqual({ ...RECORDS, notes: [] });
  });

  test('holds the values of a newer format', () => {
    const manifest = JSON.stringify({ version: 3, revision: 9, checksums: { 'voyages.v3': 1 } });
    const { store } = launchWith({ manifest, 'voyages.v3': 'newer-value' });
    store.restoreRecords(buildRecords());
    expect(store.getState().restorePoint).toContain('newer-value');
  });
});

describe('with the same key damaged in both repositories', () => {
  test('an action writes nothing', () => {
    const { store, services } = launchWith({ 'notes.v2': 'damaged-value' });
    const counter = injectWriteFailures(services, () => false);
    expect(() => store.dispatch(setDayNote('2027-01-20', 'Fog'))).toThrow('unreadable');
    expect(counter.writeCount).toBe(0);
  });

  test.each(USER_COLLECTION_KEYS)('the stored-data file restores every list but %s', (key) => {
    const { store } = launchWith({ [`${key}.v2`]: 'damaged-value' });
    expect(parseRestoreFile(store.dumpStoredData())).toMatchObject({
      records: { ...RECORDS, [key]: expect.any(Array) },
      lostNames: [`${COLLECTIONS[key].noun}s`],
    });
  });

  test('every record is intact if that key is the manifest', () => {
    expect(launchWith({ manifest: '{' }).store.readIntactRecords().records).toEqual(RECORDS);
  });

  test('a restore keeps the damaged value for export', () => {
    const { store, services } = launchWith({ 'notes.v2': 'damaged-value' });
    store.restoreRecords(buildRecords());
    expect(createAppStore(services).dumpStoredData()).toContain('damaged-value');
  });
});

describe.each([
  ['notes.v2', { ...RECORDS, notes: [] }],
  ['manifest', RECORDS],
])('a restore over an empty mirror and a damaged %s', (damagedKey, intactRecords) => {
  function launchWithoutMirror() {
    const services = createServicesWithStorage({ ...storedV2, [damagedKey]: 'damaged-value' });
    services.repositories.mirror.clearAll();
    return { services, store: createAppStore(services) };
  }

  test.each([
    ['one write fails', (writeIndex, step) => writeIndex === step],
    ['the process is killed', (writeIndex, step) => writeIndex >= step],
  ])('keeps the intact records if %s at any step', (_mode, shouldFail) => {
    const clean = launchWithoutMirror();
    const counter = injectWriteFailures(clean.services, () => false);
    clean.store.restoreRecords(buildRecords());

    for (let step = 0; step < counter.writeCount; step++) {
      const { store, services } = launchWithoutMirror();
      injectWriteFailures(services, (writeIndex) => shouldFail(writeIndex, step));
      try {
        store.restoreRecords(buildRecords());
      } catch {
        // Whether the restore is committed depends on `step`.
      }
      injectWriteFailures(services, () => false);
      const relaunched = createAppStore(services);
      const isRestored = relaunched.getState().storageStatus !== 'unreadable';
      expect(
        isRestored ? readRestorePoint(services) : relaunched.readIntactRecords().records,
      ).toEqual(intactRecords);
    }
  });
});

test('a stored-data file of version 1 restores what is intact', () => {
  const copy = { ...storedV1, overrides: 'damaged-value' };
  const fileText = JSON.stringify({
    format: 'hitchlight-raw-storage',
    primary: copy,
    mirror: copy,
  });
  const { records, lostNames } = parseRestoreFile(fileText);
  expect([records.credentials.length, lostNames]).toEqual([3, ['logged days']]);
});

describe('sent calendar events', () => {
  const sentEvents = [
    {
      id: 'uid',
      location: 'aboard',
      from: '2027-01-01',
      to: '2027-01-28',
      sequence: 1,
      isCancelled: false,
    },
  ];

  test('come back from a backup', () => {
    const fileText = JSON.stringify(buildBackup({ sentEvents }));
    expect(parseRestoreFile(fileText).records.sentEvents).toEqual(sentEvents);
  });

  test('are not in the summary of a restore', () => {
    expect(
      summarizeRestore(buildRecords({ sentEvents }), buildRecords(), US_FORMATTERS).lines,
    ).toEqual([]);
  });

  test('are not in the counts of a backup', () => {
    expect(describeRecordCounts(buildRecords({ sentEvents }))).toBe('1 rotation');
  });

  test('are not user records', () => {
    expect(hasUserRecords(buildRecords({ jobs: [], rotations: [], sentEvents }))).toBe(false);
  });

  test('are not a change that needs a backup', () => {
    const { store } = createTestStore();
    store.dispatch(recordSentEvents(sentEvents));
    expect(store.getState().records.settings).toMatchObject({
      lastChangeAt: null,
      unexportedSince: null,
    });
  });

  test('stay when an earlier edit is undone', () => {
    const { store } = createTestStore();
    const undoAction = store.dispatch(setDayNote('2027-01-20', 'Fog'));
    store.dispatch(recordSentEvents(sentEvents));
    store.dispatch(undoAction);
    expect(store.getState().records).toMatchObject({ notes: [], sentEvents });
  });

  test('are removed with all data', async () => {
    const { store } = createTestStore({ sentEvents });
    await store.deleteAllData();
    expect(store.getState().records.sentEvents).toEqual([]);
  });
});
