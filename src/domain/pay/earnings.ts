import { countDays, isInRange, toDayNumber, type DayNumber, type DayRange } from '../dates';
import type { ExtraPay, PayProfile, RateChange } from '../records/pay';
import {
  isCrewChange,
  getScheduledStatus,
  isAboard,
  listDayStatuses,
  type DayStatus,
  type Schedule,
} from '../schedule/schedule';
import { findInterval } from '../timeline';
import { scaleCents, sumCents, toCents, type Cents } from './money';
import { CHECKS_PER_YEAR } from './periods';
import { buildRateTimeline, type RatesInCents } from './rates';

export interface EarningRecords {
  payProfile: PayProfile;
  rateChanges: RateChange[];
  extraPay: ExtraPay[];
}

export interface DayEarning {
  day: DayNumber;
  status: DayStatus;
  /** Negative for a docked day under a salary. */
  amount: Cents;
  /** The rule, if any, that makes `amount` differ from the rate of `status`. */
  rule: 'halfDay' | 'crewChangeDay' | 'docked' | null;
}

/** The lines of a period. Their amounts add up to `gross`. */
export interface Earnings {
  days: DayEarning[];
  /** Null under a day rate. */
  salary: Cents | null;
  /** The amount that raises a salary docked below zero back to zero. */
  floorCorrection: Cents;
  extras: { id: string; label: string; day: DayNumber; amount: Cents }[];
  gross: Cents;
  /** True under a day rate if the period has days without a schedule. */
  isIncomplete: boolean;
}

type DayPay = Pick<DayEarning, 'amount' | 'rule'>;

function getStatusRate(status: DayStatus, rates: RatesInCents, profile: PayProfile): Cents {
  if (status === 'on') return rates.dayRate;
  if (status === 'rideOver') return rates.rideOverRate;
  return status === 'sick' && profile.sickPaid ? rates.sickRate : 0;
}

function getDayRatePay(
  status: DayStatus,
  previousStatus: DayStatus,
  rates: RatesInCents,
  profile: PayProfile,
): DayPay {
  const amount = getStatusRate(status, rates, profile);
  const { crewChangePay } = profile;
  if (crewChangePay === 'boardingDay' || !isCrewChange(previousStatus, status)) {
    return { amount, rule: null };
  }
  if (crewChangePay === 'half') {
    return { amount: scaleCents(isAboard(status) ? amount : rates.dayRate, 1, 2), rule: 'halfDay' };
  }
  return isAboard(status)
    ? { amount, rule: null }
    : { amount: rates.dayRate, rule: 'crewChangeDay' };
}

/** Returns the day's difference from the salary. Here `dayRate` is the amount docked per missed day. */
function getSalaryPay(
  status: DayStatus,
  isScheduledOn: boolean,
  rates: RatesInCents,
  profile: PayProfile,
): DayPay {
  if (status === 'on') return { amount: 0, rule: null };
  const docked = isScheduledOn ? rates.dayRate : 0;
  const statusRate = getStatusRate(status, rates, profile);
  const earned = status === 'sick' ? Math.min(statusRate, docked) : statusRate;
  return { amount: earned - docked, rule: docked > 0 ? 'docked' : null };
}

/** Returns a function that computes the earnings of a pay period. */
export function createEarningsCalculator(
  { payProfile, rateChanges, extraPay }: EarningRecords,
  schedule: Schedule,
) {
  const rateTimeline = buildRateTimeline(payProfile, rateChanges);
  const isSalary = payProfile.basis === 'salary';
  const allExtras = extraPay.map(({ id, label, date, amount }) => ({
    id,
    label,
    day: toDayNumber(date),
    amount: toCents(amount),
  }));

  return function calculateEarnings(period: DayRange): Earnings {
    const [statusBefore = 'none', ...statuses] = listDayStatuses(schedule, {
      from: period.from - 1,
      to: period.to,
    });
    let annualSalarySum = 0;
    const days = statuses.map((status, index): DayEarning => {
      const day = period.from + index;
      const rates = findInterval(rateTimeline, day)!;
      annualSalarySum += rates.annualSalary;
      const { amount, rule } = isSalary
        ? getSalaryPay(status, getScheduledStatus(schedule, day) === 'on', rates, payProfile)
        : getDayRatePay(
            status,
            index === 0 ? statusBefore : statuses[index - 1]!,
            rates,
            payProfile,
          );
      return { day, status, amount, rule };
    });

    const salary = isSalary
      ? scaleCents(annualSalarySum, 1, countDays(period) * CHECKS_PER_YEAR[payProfile.frequency])
      : null;
    const subtotal = (salary ?? 0) + sumCents(days, (line) => line.amount);
    const floorCorrection = Math.max(0, -subtotal);
    const extras = allExtras.filter((extra) => isInRange(extra.day, period));
    return {
      days,
      salary,
      floorCorrection,
      extras,
      gross: subtotal + floorCorrection + sumCents(extras, (line) => line.amount),
      isIncomplete: !isSalary && statuses[0] === 'none',
    };
  };
}
