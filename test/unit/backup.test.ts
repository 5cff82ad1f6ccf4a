import * as fc from 'fast-check';

import {
  assertBackupSize,
  getExportStatus,
  isExportOverdue,
  parseBackup,
  serializeBackup,
} from '@/domain/backup';
import { toDayNumber } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { setDayNote } from '@/store/actions/days';
import { createAppStore } from '@/store/appStore';
import { selectCurrency, selectPayLedger, selectSchedule } from '@/store/selectors';

import backupV1 from '../fixtures/backup-v1.json';
import { recordsArbitrary } from '../support/arbitraries';
import { buildBackup, buildPayProfile, buildRecords, TIMESTAMP } from '../support/builders';
import { createTestStore } from '../support/testServices';

const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);

function modifyBackup(fields) {
  return JSON.stringify({ ...backupV1, ...fields });
}

test('a backup of version 1 opens whole', () => {
  expect(JSON.parse(serializeBackup(parseBackup(BACKUP_TEXT)))).toMatchObject(backupV1);
});

test('export, delete all and restore give back any records', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const { store, services } = createTestStore(records);
      const text = serializeBackup({ exportedAt: TIMESTAMP, records: store.getState().records });
      await store.deleteAllData();
      store.restoreRecords(parseBackup(text).records);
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
  ['other spacing', `\n${JSON.stringify(backupV1, null, '\t')}\n\n`],
])('a backup with %s parses the same', (_name, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test.each([
  ['an empty file', '', 'empty'],
  ['a truncated file', BACKUP_TEXT.slice(0, 400), 'cut off'],
  ['other JSON', '{"name":"x"}', 'isn’t a Hitchlight backup'],
  ['plain text', 'Dear crew', 'isn’t a Hitchlight backup'],
  ['a newer version', modifyBackup({ version: 2 }), 'newer version'],
  ['a missing list', modifyBackup({ credentials: undefined }), 'It is missing'],
  [
    'an impossible date',
    BACKUP_TEXT.replace('"2027-03-09"', '"2027-02-29"'),
    'credential 1, expiry date',
  ],
  [
    'two overrides on a date',
    modifyBackup({ overrides: [backupV1.overrides[0], { ...backupV1.overrides[0], id: 'copy' }] }),
    'same date, 2026-12-18',
  ],
])('rejects %s and names the cause', (_name, text, message) => {
  expect(() => parseBackup(text)).toThrow(message);
});

test('rejects a file over 20 MB', () => {
  expect(() => assertBackupSize(20 * 1024 * 1024 + 1)).toThrow('20 MB');
});

test('a backup without a currency setting takes the pay profile’s', () => {
  const { store } = createTestStore();
  store.restoreRecords(
    parseBackup(JSON.stringify(buildBackup({ payProfile: buildPayProfile({ currency: 'EUR' }) })))
      .records,
  );
  expect(selectCurrency(store.getState())).toBe('EUR');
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
        expected = parseBackup(tokens.with(index, replacement).join('')).records;
        store.restoreRecords(expected);
        outcomes.add('restored');
      } catch (error) {
        expect(error).toBeInstanceOf(ValidationError);
        outcomes.add('rejected');
      }
      const state = createAppStore(services).getState();
      expect(state.records).toEqual(expected);
      expect(getHitchStatus(selectSchedule(state), state.today).crewChangeDay).toBeGreaterThan(
        state.today,
      );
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
