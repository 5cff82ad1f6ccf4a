import { countDays } from '../dates';
import { getPayPeriod, type PayCycle, type PayPeriod } from './periods';

const MAX_PAY_LAG_DAYS = 45;
/** A job can end on the first day of a monthly period. */
export const MAX_DAYS_TO_LAST_PAYDAY = MAX_PAY_LAG_DAYS + 30;
/** Month lengths differ by up to 3 days, so a smaller gap could merge two dates in February. */
const MIN_SERIES_GAP_DAYS = 4;

interface CalendarError {
  field: 'firstPayday' | 'secondPayday' | 'secondPeriodAnchor';
  message: string;
}

function findLagError({ from, to, payday }: PayPeriod): string | null {
  if (payday < from) return 'The payday can’t be before its pay period starts.';
  if (payday > to + MAX_PAY_LAG_DAYS) {
    return `The payday can’t be more than ${MAX_PAY_LAG_DAYS} days after its pay period ends.`;
  }
  return null;
}

function findSemimonthlyError(cycle: PayCycle): CalendarError | null {
  if (!cycle.secondPayday || !cycle.secondPeriodAnchor) {
    return {
      field: 'secondPayday',
      message: 'Twice-monthly pay needs a second payday and period.',
    };
  }
  const first = getPayPeriod(cycle, 0);
  const second = getPayPeriod(cycle, 1);
  if (Math.min(countDays(first), countDays(second)) < MIN_SERIES_GAP_DAYS) {
    return {
      field: 'secondPeriodAnchor',
      message: 'The second period must end about half a month after the first.',
    };
  }
  const thirdPayday = getPayPeriod(cycle, 2).payday;
  if (Math.min(second.payday - first.payday, thirdPayday - second.payday) < MIN_SERIES_GAP_DAYS) {
    return {
      field: 'secondPayday',
      message: 'The second payday must come about half a month after the first.',
    };
  }
  const message = findLagError(second);
  return message ? { field: 'secondPayday', message } : null;
}

/** Returns the first rule that `cycle` violates, or null. */
export function findPayCalendarError(cycle: PayCycle): CalendarError | null {
  const semimonthlyError = cycle.frequency === 'semimonthly' ? findSemimonthlyError(cycle) : null;
  if (semimonthlyError) return semimonthlyError;
  const message = findLagError(getPayPeriod(cycle, 0));
  return message ? { field: 'firstPayday', message } : null;
}
