import { getDateParts, toDayNumber, toIsoDate, type DayNumber } from '@/domain/dates';
import { joinDetails, type Formatters } from '@/domain/formatting';
import { findEntryAt, sortHistory, type HistoryEntry } from '@/domain/pay/history';
import { toCents } from '@/domain/pay/money';
import { listUsualDays } from '@/domain/pay/paydayAnswers';
import { LAST_DAY_OF_MONTH, type PayFrequency } from '@/domain/pay/periods';
import type {
  Allowance,
  DeductionAmount,
  FilingStatus,
  PayCalendar,
  PayTerms,
  TaxTreatment,
  Withholding,
} from '@/domain/records/pay';
import type { Job } from '@/domain/records/schedule';
import { WEEKDAY_NAMES } from '@/registry/calendarNames';

export const FREQUENCY_LABELS: Record<PayFrequency, string> = {
  weekly: 'Weekly',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
  monthly: 'Monthly',
};

export const CREW_CHANGE_PAY_LABELS = {
  boardingDay: 'Only the day I board',
  both: 'Both days in full',
  half: 'Half of each day',
};

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  married: 'Married',
  headOfHousehold: 'Head of household',
};

export const TAX_TREATMENT_LABELS: Record<TaxTreatment, string> = {
  afterTax: 'After tax',
  beforeIncomeTax: 'Before income tax',
  beforeAllTax: 'Before all tax',
};

export const ALLOWANCE_UNIT_LABELS: Record<Allowance['per'], string> = {
  dayAboard: 'Each day aboard',
  crewChange: 'Each crew change',
};

export const TAXED_OPTIONS = [
  { value: true, label: 'Taxed' },
  { value: false, label: 'Not taxed' },
];

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function toOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Returns "15th" or "last day". */
export function formatDayOfMonth(day: number): string {
  return day === LAST_DAY_OF_MONTH ? 'last day' : `${day}${ORDINAL_SUFFIXES[day % 20] ?? 'th'}`;
}

export function describeJob({ name, firstDay, lastDay }: Job, { formatIsoDate }: Formatters) {
  if (name) return name;
  return firstDay ? `Job from ${formatIsoDate(firstDay)}` : `Job until ${formatIsoDate(lastDay)}`;
}

/** Describes everything in `terms` but the main rate. */
export function describeTermsDetails(terms: PayTerms, formatters: Formatters): string {
  const { formatMoney } = formatters;
  return joinDetails([
    `Ride-over ${formatMoney(toCents(terms.rideOverRate))}`,
    terms.sickRate ? `Sick day ${formatMoney(toCents(terms.sickRate))}` : 'No sick pay',
    terms.basis === 'salary'
      ? `Missed day ${formatMoney(toCents(terms.absenceRate))}`
      : terms.crewChangePay !== 'boardingDay' &&
        `Crew change: ${CREW_CHANGE_PAY_LABELS[terms.crewChangePay].toLowerCase()}`,
    terms.allowances.length > 0 && describeAllowances(terms, formatters),
  ]);
}

export function describeCalendar(calendar: PayCalendar): string {
  const usualDays = listUsualDays(calendar).map(formatDayOfMonth).join(' and ');
  const { weekday } = getDateParts(toDayNumber(calendar.firstPayday));
  const days = usualDays ? `the ${usualDays}` : WEEKDAY_NAMES[weekday];
  return `${FREQUENCY_LABELS[calendar.frequency]}, on ${days}`;
}

export function describeWithholding(withholding: Withholding, formatters: Formatters): string {
  const { filingStatus, twoJobs, credits, extra, statePercent } = withholding;
  return joinDetails([
    FILING_STATUS_LABELS[filingStatus],
    twoJobs && 'Two jobs',
    toCents(credits) > 0 && `${formatters.formatMoney(toCents(credits))} for dependents`,
    toCents(extra) > 0 && `${formatters.formatMoney(toCents(extra))} extra`,
    Number(statePercent) > 0 && `State ${formatters.formatDecimal(statePercent)}%`,
  ]);
}

export function describeAmount(amount: DeductionAmount, formatters: Formatters): string {
  if (amount.replacedByWithholding) return 'Replaced by your W-4';
  if (!amount.active) return 'Not taken';
  return amount.mode === 'percent'
    ? `${formatters.formatDecimal(amount.value)}% of gross`
    : `${formatters.formatMoney(toCents(amount.value))} a check`;
}

export function describeAllowances({ allowances }: PayTerms, { formatMoney }: Formatters): string {
  const parts = allowances.map(({ name, amount }) => `${name} ${formatMoney(toCents(amount))}`);
  return parts.join(', ') || 'None';
}

/** Describes the entry in force on `today`, and the next one that reads differently. */
export function describeHistory<Entry extends HistoryEntry>(
  entries: readonly Entry[],
  describeEntry: (entry: Entry, formatters: Formatters) => string,
  today: DayNumber,
  formatters: Formatters,
): string {
  const date = toIsoDate(today);
  const current = findEntryAt(entries, date);
  const currentText = current && describeEntry(current, formatters);
  const next = sortHistory(entries).find(
    (entry) => entry.from && entry.from > date && describeEntry(entry, formatters) !== currentText,
  );
  return joinDetails([
    currentText,
    next && `From ${formatters.formatIsoDate(next.from)}: ${describeEntry(next, formatters)}`,
  ]);
}
