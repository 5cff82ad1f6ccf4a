import * as fc from 'fast-check';

import {
  assertBackupSize,
  getExportStatus,
  isExportOverdue,
  serializeBackup,
} from '@/domain/backup';
import { toDayNumber } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { COLLECTIONS } from '@/domain/records';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { setDayNote } from '@/store/actions/notes';
import { createAppStore } from '@/store/appStore';
import { selectPayLedger, selectSchedule } from '@/store/selectors';
import { parseRestoreFile } from '@/store/storage/restoreFile';

import backupV2 from '../fixtures/backup-v2.json';
import { recordsArbitrary } from '../support/arbitraries';
import { buildRecords, TIMESTAMP } from '../support/builders';
import { createTestStore } from '../support/testServices';

const BACKUP_TEXT = JSON.stringify(backupV2, null, 2);

function modifyBackup(fields) {
  return JSON.stringify({ ...backupV2, ...fields });
}

/** Adds to the list under `key` a copy of its first item, with `fields`. */
function appendCopy(key, fields) {
  return modifyBackup({
    [key]: [...backupV2[key], { ...backupV2[key][0], id: 'copy', ...fields }],
  });
}

test('a backup of version 2 opens whole', () => {
  expect(JSON.parse(serializeBackup(parseRestoreFile(BACKUP_TEXT)))).toMatchObject(backupV2);
});

test('export, delete all and restore give back any records', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const { store, services } = createTestStore(records);
      const text = serializeBackup({ exportedAt: TIMESTAMP, records: store.getState().records });
      await store.deleteAllData();
      store.restoreRecords(parseRestoreFile(text).records);
      expect(createAppStore(services).getState().records).toEqual({
        ...records,
        settings: { ...records.settings, ...getExportStatus(TIMESTAMP) },
      });
    }),
  );
});

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['other spacing', `\n${JSON.stringify(backupV2, null, '\t')}\n\n`],
])('a backup with %s parses the same', (_name, text) => {
  expect(parseRestoreFile(text)).toEqual(parseRestoreFile(BACKUP_TEXT));
});

test.each([
  ['an empty file', '', 'empty'],
  ['a truncated file', BACKUP_TEXT.slice(0, 400), 'cut off'],
  ['other JSON', '{"name":"x"}', 'isn’t a Hitchlight backup'],
  ['plain text', 'Dear crew', 'isn’t a Hitchlight backup'],
  ['a newer version', modifyBackup({ version: 3 }), 'newer version'],
  [
    'an impossible date',
    BACKUP_TEXT.replace('"2027-03-09"', '"2027-02-29"'),
    'credential 1, expiry date',
  ],
  ['two events on a date', appendCopy('events'), 'same date, 2026-12-18'],
  [
    'two raises on a date',
    appendCopy('payTerms', { from: backupV2.payTerms[1].from }),
    'same date',
  ],
  ['two records with one id', appendCopy('goals', { id: 'goal' }), 'same id'],
  [
    'an event that ends before it starts',
    appendCopy('events', { from: '2027-05-02', to: '2027-05-01' }),
    'before the first',
  ],
  [
    'a ride-over without an end',
    appendCopy('events', { from: '2027-05-02', to: null }),
    'last day',
  ],
  ['overlapping jobs', appendCopy('jobs'), 'start after the last day'],
  [
    'a record of an unknown job',
    appendCopy('rotations', { jobId: 'unknown' }),
    'job that doesn’t exist',
  ],
  ['an unknown vessel', modifyBackup({ vessels: [] }), 'boat that doesn’t exist'],
  ['overlapping letters', appendCopy('letters'), 'same boat and position'],
  [
    'a letter with more days than dates',
    appendCopy('letters', { from: '2010-01-01', to: '2010-01-10' }),
    'only 10 days',
  ],
  [
    '15,000 deductions',
    modifyBackup({ deductions: Array(15_000).fill({}) }),
    'up to 1,000 deductions',
  ],
  [
    'a deduction with 501 amounts',
    appendCopy('deductions', { amounts: Array(501).fill({}) }),
    'up to 500',
  ],
])('rejects %s and names the cause', (_name, text, message) => {
  expect(() => parseRestoreFile(text)).toThrow(message);
});

test('rejects a file over 20 MB', () => {
  expect(() => assertBackupSize(20 * 1024 * 1024 + 1)).toThrow('20 MB');
});

test('a missing list is empty', () => {
  expect(parseRestoreFile(modifyBackup({ credentials: undefined })).records.credentials).toEqual(
    [],
  );
});

test('validation stops at the first invalid record', () => {
  const parseSpy = jest.spyOn(COLLECTIONS.notes.schema, 'safeParse');
  expect(() => parseRestoreFile(modifyBackup({ notes: Array(1000).fill({}) }))).toThrow('note 1');
  expect(parseSpy).toHaveBeenCalledTimes(1);
  parseSpy.mockRestore();
});

test('a change made with the clock ten years ahead does not hide the backup prompt', () => {
  const { store, services } = createTestStore();
  services.clock.now = Date.parse('2037-01-10T18:00:00Z');
  store.dispatch(setDayNote('2027-01-10', 'Fog'));
  expect(isExportOverdue(store.getState().records.settings, toDayNumber('2027-04-10'))).toBe(true);
});

test.each([
  ['2027-04-09', false],
  ['2027-04-10', true],
])('on %s, a change from 2027-01-10 is overdue for export: %s', (today, expected) => {
  const { store } = createTestStore();
  store.dispatch(setDayNote('2027-01-10', 'Fog'));
  expect(isExportOverdue(store.getState().records.settings, toDayNumber(today))).toBe(expected);
});

test('each of 1,000 mutated backups restores validly or is rejected', () => {
  const tokens = BACKUP_TEXT.match(/"[^"]*"|[\w.-]+|\S/g);
  const replacementArbitrary = fc.oneof(
    fc.constantFrom(
      '',
      'null',
      '0',
      '-1',
      '1e99',
      'true',
      '[]',
      '{}',
      '""',
      '"2027-02-30"',
      '"9999-12-31"',
      '"1970-01-01"',
      '"semimonthly"',
      '"salary"',
      '"__proto__"',
    ),
    fc.constantFrom(...tokens),
  );
  const outcomes = new Set();
  fc.assert(
    fc.property(fc.nat(tokens.length - 1), replacementArbitrary, (index, replacement) => {
      const { store, services } = createTestStore();
      let expected = buildRecords();
      try {
        expected = parseRestoreFile(tokens.with(index, replacement).join('')).records;
        store.restoreRecords(expected);
        outcomes.add('restored');
      } catch (error) {
        expect(error).toBeInstanceOf(ValidationError);
        outcomes.add('rejected');
      }
      const state = createAppStore(services).getState();
      expect(state.records).toEqual(expected);
      expect(
        getHitchStatus(selectSchedule(state), state.today)?.crewChangeDay ?? Infinity,
      ).toBeGreaterThan(state.today);
      expect(
        selectPayLedger(state)
          ?.listChecksOfYear(2027)
          .find(({ net }) => !(net >= 0)),
      ).toBeUndefined();
    }),
    { numRuns: 1000 },
  );
  expect(outcomes).toEqual(new Set(['restored', 'rejected']));
});
