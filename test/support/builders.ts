import { toDayNumber } from '@/domain/dates';
import { deriveFigures } from '@/domain/figures';
import { createFormatters } from '@/domain/formatting';
import { FORMATS, readRecords } from '@/domain/migrations';
import { FORMAT_VERSION } from '@/domain/records';

export const TIMESTAMP = '2027-01-01T12:00:00.000Z';

export const JOB_ID = 'job';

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
export function buildRotation({ daysOn = 28, daysOff = 14, ...fields } = {}) {
  const startDate = fields.startDate ?? '2027-01-01';
  return {
    id: `rotation-${startDate}`,
    jobId: JOB_ID,
    segments: [{ daysOn, daysOff }],
    startDate,
    crewChangeTime: null,
    effectiveFrom: startDate,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

/** Defaults to one day or, for an early departure, to the rest of the hitch. */
export function buildEvent(from, kind, fields = {}) {
  const to = kind === 'homeEarly' ? null : from;
  return { id: `event-${from}`, kind, from, to, createdAt: TIMESTAMP, ...fields };
}

export function buildShift(scheduledDate, actualDate, destination = 'home') {
  return { id: `shift-${scheduledDate}`, destination, scheduledDate, actualDate };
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

/** Defaults to biweekly pay, with 2027-01-01 to 2027-01-14 paid on 2027-01-22. */
export function buildPayCalendar(fields = {}) {
  return {
    id: 'paydays',
    jobId: JOB_ID,
    frequency: 'biweekly',
    periodAnchor: '2027-01-01',
    firstPayday: '2027-01-22',
    movesToBusinessDay: false,
    ...fields,
  };
}

/** Defaults to $100 a day and $150 for a ride-over, from the start of the job. */
export function buildPayTerms(fields = {}) {
  return {
    id: `terms-${fields.from ?? 'first'}`,
    jobId: JOB_ID,
    from: null,
    basis: 'dayRate',
    dayRate: '100.00',
    crewChangePay: 'boardingDay',
    rideOverRate: '150.00',
    sickRate: null,
    allowances: [],
    ...fields,
  };
}

/** Returns the record fields of one pay calendar and one set of terms. Each takes its own of `fields`. */
export function buildPayFields(fields = {}) {
  return { payCalendars: [buildPayCalendar(fields)], payTerms: [buildPayTerms(fields)] };
}

export function buildDeduction(priority, value, { mode = 'fixed', ...fields } = {}) {
  return {
    id: `deduction-${priority}`,
    jobId: JOB_ID,
    name: `Deduction ${priority}`,
    priority,
    taxTreatment: 'afterTax',
    amounts: [{ from: null, mode, value, active: true }],
    ...fields,
  };
}

export function buildWithholding(fields = {}) {
  return {
    id: 'withholding',
    jobId: JOB_ID,
    from: null,
    filingStatus: 'single',
    twoJobs: false,
    credits: '0.00',
    otherIncome: '0.00',
    deductions: '0.00',
    extra: '0.00',
    statePercent: '0',
    ...fields,
  };
}

/** Returns the record fields of assignments and their vessels. An entry is `[from, name, service?]`. */
export function buildVesselFields(...entries) {
  return {
    vessels: [...new Set(entries.map(([, name]) => name))].map((name) => ({ id: name, name })),
    assignments: entries.map(([from, name, service]) => ({
      id: `assignment-${from}`,
      from,
      service: { vesselId: name, twelveHourDays: false, ...service },
    })),
  };
}

/** Returns valid records that have one job and the default rotation, unless `fields` replaces them. */
export function buildRecords(fields = {}) {
  return readRecords(FORMATS.at(-1), {
    jobs: [{ id: JOB_ID }],
    rotations: [buildRotation()],
    ...fields,
  });
}

export function buildFigures(fields) {
  return deriveFigures(buildRecords(fields));
}

export function buildBackup(fields = {}) {
  return {
    format: 'hitchlight-backup',
    version: FORMAT_VERSION,
    exportedAt: TIMESTAMP,
    ...buildRecords(fields),
  };
}
