import { toDayNumber } from '@/domain/dates';
import { createFormatters } from '@/domain/formatting';
import { createEmptyRecords, recordsSchema } from '@/domain/records';

export const TIMESTAMP = '2027-01-01T12:00:00.000Z';

export const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupSeparator: ',',
  dateOrder: 'MDY',
  firstWeekday: 0,
  uses24HourClock: false,
};

export const US_FORMATTERS = createFormatters(US_LOCALE, 'USD', toDayNumber('2027-01-10'));

export function buildRange(from, to) {
  return { from: toDayNumber(from), to: toDayNumber(to) };
}

/** Defaults to 28 on, 14 off from 2027-01-01. */
export function buildRotation(fields = {}) {
  const startDate = fields.startDate ?? '2027-01-01';
  return {
    id: `rotation-${startDate}`,
    daysOn: 28,
    daysOff: 14,
    startDate,
    crewChangeTime: null,
    effectiveFrom: startDate,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildOverride(date, kind, fields = {}) {
  return { id: `override-${date}`, date, kind, createdAt: TIMESTAMP, ...fields };
}

/** Defaults to an expiry on 2027-09-01 with a 90-day reminder. */
export function buildCredential(fields = {}) {
  return {
    id: 'twic',
    type: 'twic',
    name: 'TWIC card',
    number: null,
    issueDate: null,
    expiryDate: '2027-09-01',
    reminderDays: 90,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Defaults to $100 a day, with 2027-01-01 to 2027-01-14 paid on 2027-01-22. */
export function buildPayProfile(fields = {}) {
  return {
    id: 'pay',
    basis: 'dayRate',
    dayRate: '100.00',
    rideOverRate: '150.00',
    sickPaid: false,
    sickRate: '0.00',
    frequency: 'biweekly',
    periodAnchor: '2027-01-01',
    firstPayday: '2027-01-22',
    currency: 'USD',
    ...fields,
  };
}

export function buildDeduction(priority, value, fields = {}) {
  return {
    id: `deduction-${priority}`,
    profileId: 'pay',
    name: `Deduction ${priority}`,
    mode: 'fixed',
    value,
    priority,
    active: true,
    ...fields,
  };
}

export function buildAssignment(from, vesselName, fields = {}) {
  return { id: `boat-${from}`, from, vesselName, twelveHourDays: false, ...fields };
}

/** Returns valid records that have the default rotation unless `fields` has `rotations`. */
export function buildRecords(fields = {}) {
  return recordsSchema.parse({ ...createEmptyRecords(), rotations: [buildRotation()], ...fields });
}

export function buildBackup(fields = {}) {
  return {
    format: 'hitchlight-backup',
    version: 1,
    exportedAt: TIMESTAMP,
    ...buildRecords(fields),
  };
}
