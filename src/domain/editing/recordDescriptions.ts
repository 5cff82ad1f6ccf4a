import { toDayRange } from '../dates';
import { formatCount, type Formatters } from '../formatting';
import { toCents } from '../pay/money';
import {
  COLLECTIONS,
  USER_COLLECTION_KEYS,
  type CollectionItem,
  type CollectionKey,
  type Records,
} from '../records';
import type { PayTerms } from '../records/pay';
import { DAY_STATUS_LABELS, formatRotation } from '../schedule/labels';

type Describers = {
  [Key in CollectionKey]: (record: CollectionItem<Key>, formatters: Formatters) => string;
};

function appendStart(text: string, from: string | null, { formatIsoDate }: Formatters): string {
  return from ? `${text} from ${formatIsoDate(from)}` : text;
}

export function describeRate(terms: PayTerms, { formatMoney }: Formatters): string {
  return terms.basis === 'salary'
    ? `${formatMoney(toCents(terms.annualSalary))} a year`
    : `${formatMoney(toCents(terms.dayRate))} a day`;
}

const DESCRIBERS: Describers = {
  jobs: ({ name, firstDay }, formatters) => appendStart(name ?? 'Job', firstDay, formatters),
  rotations: (rotation, formatters) =>
    appendStart(formatRotation(rotation), rotation.startDate, formatters),
  shifts: ({ actualDate }, { formatIsoDate }) =>
    `Crew change moved to ${formatIsoDate(actualDate)}`,
  events: ({ kind, from, to }, { formatRange }) =>
    `${DAY_STATUS_LABELS[kind]}, ${formatRange(toDayRange(from, to ?? from))}`,
  payCalendars: ({ firstPayday }, formatters) => appendStart('Paydays', firstPayday, formatters),
  payTerms: (terms, formatters) =>
    appendStart(describeRate(terms, formatters), terms.from, formatters),
  deductions: ({ name }) => `Deduction “${name}”`,
  withholdings: ({ from }, formatters) => appendStart('W-4', from, formatters),
  extraPay: ({ label, date, amount }, { formatIsoDate, formatMoney }) =>
    `${label}, ${formatMoney(toCents(amount))} on ${formatIsoDate(date)}`,
  stubs: ({ periodEnd }, { formatIsoDate }) => `Pay stub through ${formatIsoDate(periodEnd)}`,
  vessels: ({ name }) => name,
  assignments: ({ from }, formatters) => appendStart('Boat', from, formatters),
  adjustments: ({ days, date }, { formatIsoDate }) =>
    `Adjustment of ${formatCount(days, 'day')} on ${formatIsoDate(date)}`,
  letters: ({ company, days }) => `Letter from ${company}, ${formatCount(days, 'day')}`,
  credentials: ({ name, expiryDate }, { formatIsoDate }) =>
    expiryDate ? `${name}, expires ${formatIsoDate(expiryDate)}` : name,
  goals: ({ name }) => `Goal “${name}”`,
  notes: ({ date }, { formatIsoDate }) => `Note on ${formatIsoDate(date)}`,
  personalDates: ({ name }) => name,
  sentEvents: ({ from }, formatters) => appendStart('Sent calendar event', from, formatters),
};

/** Returns a short, user-facing name of `record`, such as "TWIC card, expires Sep 1, 2027". */
export function describeRecord<Key extends CollectionKey>(
  key: Key,
  record: CollectionItem<Key>,
  formatters: Formatters,
): string {
  return DESCRIBERS[key](record, formatters);
}

/** Returns a summary such as "2 rotations, 14 logged changes", or "no records". */
export function describeRecordCounts(records: Records): string {
  const parts = USER_COLLECTION_KEYS.filter(
    (key) => records[key].length > (key === 'jobs' ? 1 : 0),
  ).map((key) => formatCount(records[key].length, COLLECTIONS[key].noun));
  return parts.join(', ') || 'no records';
}
