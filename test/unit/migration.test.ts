import * as fc from 'fast-check';

import { readBackup } from '@/domain/backup';
import { toDayNumber } from '@/domain/dates';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { getDayNote } from '@/domain/schedule/notes';
import { listDayStatuses } from '@/domain/schedule/schedule';
import { createAppStore } from '@/store/appStore';

import backupV1 from '../fixtures/backup-v1.json';
import shiftCase from '../fixtures/cases/v1/late-relief-shift-schedule.json';
import storedV1 from '../fixtures/stored-v1.json';
import { buildRange, TIMESTAMP } from '../support/builders';
import { createServicesWithStorage, injectWriteFailures } from '../support/testServices';
import { version1Arbitrary } from '../support/version1Arbitrary';
import { simulateVersion1Statuses } from '../support/version1Model';

const RANGE = buildRange('2026-12-20', '2030-12-31');

function migrateBackup(fields = {}) {
  return readBackup({ ...backupV1, ...fields }).records;
}

function buildOverride(date, kind, fields) {
  return { id: date, date, kind, createdAt: TIMESTAMP, ...fields };
}

/** An early departure whose return date did not fit counts after the migration, by design. */
function omitUnfitReturnDates(values) {
  const statuses = simulateVersion1Statuses(values, RANGE);
  const overrides = values.overrides.filter(
    ({ kind, date, returnDate }) =>
      kind !== 'homeEarly' || !returnDate || statuses[toDayNumber(date) - RANGE.from] === kind,
  );
  return { ...values, overrides };
}

describe('for any data of version 1', () => {
  test('every day keeps its status', () => {
    fc.assert(
      fc.property(version1Arbitrary.map(omitUnfitReturnDates), (values) => {
        expect(listDayStatuses(buildSchedule(migrateBackup(values)), RANGE)).toEqual(
          simulateVersion1Statuses(values, RANGE),
        );
      }),
    );
  });

  test('every typed text is kept', () => {
    fc.assert(
      fc.property(version1Arbitrary, (values) => {
        const migratedJson = JSON.stringify(migrateBackup(values));
        const texts = JSON.stringify(values).match(/(?<=")<(\\.|[^"\\])*>(?=")/g) ?? [];
        expect(texts.filter((text) => !migratedJson.includes(text))).toEqual([]);
      }),
    );
  });
});

test('consecutive ride-over days become one event', () => {
  expect(migrateBackup().events.filter(({ kind }) => kind === 'rideOver')).toMatchObject([
    { from: '2026-12-18', to: '2026-12-19' },
  ]);
});

test('a ride-over run and the rotation after it become one shift', () => {
  expect(readBackup(shiftCase.backup).records).toMatchObject({
    rotations: [{ effectiveFrom: '2027-01-01' }],
    shifts: [{ destination: 'home', scheduledDate: '2027-01-29', actualDate: '2027-02-01' }],
    events: [],
  });
});

test('a relief that was shifted twice becomes one shift', () => {
  const { rotations, overrides } = shiftCase.backup;
  const { shifts } = migrateBackup({
    rotations: [
      ...rotations,
      { ...rotations[1], id: 'third', effectiveFrom: '2027-02-02', startDate: '2027-02-16' },
    ],
    overrides: [...overrides, buildOverride('2027-02-01', 'rideOver')],
  });
  expect(shifts).toMatchObject([{ scheduledDate: '2027-01-29', actualDate: '2027-02-02' }]);
});

test('two raises on one date become one set of terms', () => {
  const rateChanges = [
    { id: 'first', effectiveFrom: '2027-02-01', dayRate: '400.00', rideOverRate: '500.00' },
    { id: 'second', effectiveFrom: '2027-02-01', dayRate: '410.00' },
  ];
  expect(migrateBackup({ rateChanges }).payTerms.slice(1)).toMatchObject([
    { from: '2027-02-01', dayRate: '410.00', rideOverRate: '500.00' },
  ]);
});

test.each([
  [
    'with an end',
    '2027-01-01',
    '2027-03-05',
    [
      ['2027-01-01', true],
      ['2027-03-06', false],
    ],
  ],
  [
    'that ends before it starts',
    '2027-03-01',
    '2027-01-01',
    [
      ['2027-03-01', false],
      ['2027-01-02', false],
    ],
  ],
  ['that ends on the last storable date', null, '2199-12-31', [[null, true]]],
])('a deduction %s becomes dated amounts', (_name, from, until, expected) => {
  const [{ amounts }] = migrateBackup({
    deductions: [{ ...backupV1.deductions[0], from, until }],
  }).deductions;
  expect(amounts.map((amount) => [amount.from, amount.active])).toEqual(expected);
});

test('an unpaid sick rate is kept without being paid', () => {
  const payProfile = { ...backupV1.payProfile, sickRate: '120.00' };
  expect(migrateBackup({ payProfile }).payTerms[0]).toMatchObject({
    sickRate: null,
    inactiveSickRate: '120.00',
  });
});

test('the pay profile’s currency becomes the setting', () => {
  const payProfile = { ...backupV1.payProfile, currency: 'EUR' };
  expect(migrateBackup({ payProfile, settings: {} }).settings.currency).toBe('EUR');
});

test('two full-length notes of one date are both kept', () => {
  const [first, second] = ['a', 'b'].map((character) => character.repeat(2000));
  const { notes } = migrateBackup({
    overrides: [buildOverride('2027-01-05', 'sick', { note: first })],
    notes: [{ id: 'note', date: '2027-01-05', text: second }],
  });
  expect(getDayNote(notes, '2027-01-05')).toBe(`${first}\n${second}`);
});

test.each([
  [-3, true],
  [3, false],
])('an adjustment of %d days on a twelve-hour vessel has twelveHourDays %s', (days, expected) => {
  const { adjustments } = migrateBackup({ adjustments: [{ ...backupV1.adjustments[0], days }] });
  expect(adjustments[0].service.twelveHourDays).toBe(expected);
});

describe('stored data of version 1', () => {
  const isMigrated = (repository) => JSON.parse(repository.get('manifest')).version === 2;

  /** Returns the services after a launch that was killed at each write in turn. */
  function listKilledLaunches() {
    const cleanServices = createServicesWithStorage(storedV1);
    const counter = injectWriteFailures(cleanServices, () => false);
    createAppStore(cleanServices);
    return Array.from({ length: counter.writeCount }, (_, step) => {
      const services = createServicesWithStorage(storedV1);
      injectWriteFailures(services, (writeIndex) => writeIndex >= step);
      createAppStore(services);
      injectWriteFailures(services, () => false);
      return services;
    });
  }

  test('opens with the same records as its backup', () => {
    const { storageStatus, records } = createAppStore(
      createServicesWithStorage(storedV1),
    ).getState();
    expect({ storageStatus, records }).toEqual({ storageStatus: 'ok', records: migrateBackup() });
  });

  test('opens whole after a kill at any write', () => {
    for (const services of listKilledLaunches()) {
      expect(createAppStore(services).getState().records).toEqual(migrateBackup());
    }
  });

  test('keeps its old values until both copies are migrated', () => {
    const { manifest, ...oldValues } = storedV1;
    const unfinished = listKilledLaunches()
      .map(({ repositories }) => Object.values(repositories))
      .filter((repositories) => !repositories.every(isMigrated));
    expect(unfinished.length).toBeGreaterThan(20);
    for (const repository of unfinished.flat()) {
      expect(Object.fromEntries(repository.values)).toMatchObject(oldValues);
    }
  });

  test('leaves no old key once it is migrated', () => {
    const services = createServicesWithStorage(storedV1);
    createAppStore(services);
    const keys = Object.values(services.repositories).flatMap(({ values }) => [...values.keys()]);
    expect(keys.filter((key) => key in storedV1)).toEqual(['manifest', 'manifest']);
  });

  test('is migrated from the copy that matches the old checksum', () => {
    const services = createServicesWithStorage(storedV1);
    services.repositories.primary.put('payProfile', storedV1.payProfile.replace('385', '985'));
    expect(createAppStore(services).getState().records).toEqual(migrateBackup());
  });
});
