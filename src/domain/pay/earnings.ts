import type { DayNumber } from '../dates';
import type { Allowance, ExtraPay } from '../records/pay';
import type { DayEvent } from '../records/schedule';
import { DAY_KINDS, isAboard, type DayStatus } from '../schedule/dayKinds';
import {
  isCrewChangeDay,
  resolveDays,
  type ResolvedDay,
  type Schedule,
} from '../schedule/schedule';
import { findInterval, type Interval } from '../timeline';
import type { CheckPeriod } from './checkPeriods';
import { divideCents, sumCents, toCents, type Cents } from './money';
import type { TermsInCents } from './terms';

export interface DayEarning {
  day: DayNumber;
  status: DayStatus;
  event: DayEvent | null;
  isSalaried: boolean;
  /** Under a salary, the difference from it: negative for a docked day. */
  amount: Cents;
  /** The rule, if any, that makes `amount` differ from the rate of `status`. */
  rule: 'halfDay' | 'crewChangeDay' | 'docked' | null;
}

export interface AllowanceLine extends Omit<Allowance, 'amount'> {
  rate: Cents;
  count: number;
  amount: Cents;
}

export interface ExtraPayLine extends Pick<ExtraPay, 'id' | 'label' | 'taxed'> {
  day: DayNumber;
  amount: Cents;
}

/** The lines of a check. The taxed ones add up to `gross`, and the others to `untaxed`. */
export interface Earnings {
  days: DayEarning[];
  /** Null if no counted day is under a salary. */
  salary: Cents | null;
  /** The amount that raises a salary docked below zero back to zero. */
  floorCorrection: Cents;
  allowances: AllowanceLine[];
  extras: ExtraPayLine[];
  gross: Cents;
  untaxed: Cents;
  /** True if a counted day under a day rate has no schedule. */
  isIncomplete: boolean;
}

type DayPay = Pick<DayEarning, 'amount' | 'rule'>;

function getEventRate({ event }: ResolvedDay): Cents | null {
  return event?.rate ? toCents(event.rate) : null;
}

function getSalaryPay(resolved: ResolvedDay, rates: TermsInCents): DayPay {
  const amount = DAY_KINDS[resolved.status].getSalaryPay(rates, getEventRate(resolved));
  const docked = resolved.absence && resolved.scheduledStatus === 'on' ? rates.absenceRate : 0;
  return { amount: amount - docked, rule: docked > 0 || amount < 0 ? 'docked' : null };
}

function getDayPay(resolved: ResolvedDay, isCrewChange: boolean, rates: TermsInCents): DayPay {
  const { terms, dayRate } = rates;
  if (terms.basis === 'salary') return getSalaryPay(resolved, rates);

  const amount = DAY_KINDS[resolved.status].getDayRatePay(rates, getEventRate(resolved));
  if (!isCrewChange || terms.crewChangePay === 'boardingDay') return { amount, rule: null };
  const isHalf = terms.crewChangePay === 'half';
  if (isAboard(resolved.status)) {
    return isHalf ? { amount: divideCents(amount, 2), rule: 'halfDay' } : { amount, rule: null };
  }
  const minimum = isHalf ? divideCents(dayRate, 2) : dayRate;
  if (amount >= minimum) return { amount, rule: null };
  return { amount: minimum, rule: isHalf ? 'halfDay' : 'crewChangeDay' };
}

function addAllowance(lines: AllowanceLine[], { name, per, taxed }: Allowance, rate: Cents): void {
  const line = lines.find(
    (other) =>
      other.name === name && other.per === per && other.taxed === taxed && other.rate === rate,
  );
  if (line) {
    line.count++;
    line.amount += rate;
  } else {
    lines.push({ name, per, taxed, rate, count: 1, amount: rate });
  }
}

/** `extras` must be the extra pay that is dated in `period`. */
export function calculateEarnings(
  period: Pick<CheckPeriod, 'from' | 'to' | 'periodLength' | 'checksPerYear'>,
  schedule: Schedule,
  termsTimeline: Interval<TermsInCents>[],
  extras: ExtraPayLine[],
): Earnings {
  const resolvedDays = resolveDays(schedule, { from: period.from - 1, to: period.to });
  const days: DayEarning[] = [];
  const allowances: AllowanceLine[] = [];
  let rates = findInterval(termsTimeline, period.from)!;
  let annualSalarySum: Cents | null = null;
  let daySum = 0;
  let isIncomplete = false;

  for (let day = period.from; day <= period.to; day++) {
    if (day > rates.to) rates = findInterval(termsTimeline, day)!;
    const previous = resolvedDays[day - period.from]!;
    const resolved = resolvedDays[day - period.from + 1]!;
    const { status, event } = resolved;
    const isCrewChange = status !== previous.status && isCrewChangeDay(schedule, day);
    const isSalaried = rates.terms.basis === 'salary';
    const { amount, rule } = getDayPay(resolved, isCrewChange, rates);

    days.push({ day, status, event, isSalaried, amount, rule });
    daySum += amount;
    if (isSalaried) annualSalarySum = (annualSalarySum ?? 0) + rates.annualSalary;
    else if (status === 'none') isIncomplete = true;
    for (const { allowance, rate } of rates.allowances) {
      const isDue = allowance.per === 'crewChange' ? isCrewChange : isAboard(status);
      if (isDue) addAllowance(allowances, allowance, rate);
    }
  }

  const salary =
    annualSalarySum === null
      ? null
      : divideCents(annualSalarySum, period.periodLength * period.checksPerYear);
  const subtotal = (salary ?? 0) + daySum;
  const floorCorrection = Math.max(0, -subtotal);
  const otherLines = [...allowances, ...extras];
  const gross =
    subtotal + floorCorrection + sumCents(otherLines, (line) => (line.taxed ? line.amount : 0));
  const untaxed = sumCents(otherLines, (line) => (line.taxed ? 0 : line.amount));
  return { days, salary, floorCorrection, allowances, extras, gross, untaxed, isIncomplete };
}
