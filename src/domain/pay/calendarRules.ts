import { countDays } from '../dates';
import { getPayPeriod, type PayCalendar, type PayPeriod } from './periods';

export const MAX_PAY_LAG_DAYS = 45;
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

function findSemimonthlyError(calendar: PayCalendar): CalendarError | null {
  if (!calendar.secondPayday || !calendar.secondPeriodAnchor) {
    return {
      field: 'secondPayday',
      message: 'Twice-monthly pay needs a second payday and period.',
    };
  }
  const first = getPayPeriod(calendar, 0);
  const second = getPayPeriod(calendar, 1);
  if (Math.min(countDays(first), countDays(second)) < MIN_SERIES_GAP_DAYS) {
    return {
      field: 'secondPeriodAnchor',
      message: 'The second period must end about half a month after the first.',
    };
  }
  const thirdPayday = getPayPeriod(calendar, 2).payday;
  if (Math.min(second.payday - first.payday, thirdPayday - second.payday) < MIN_SERIES_GAP_DAYS) {
    return {
      field: 'secondPayday',
      message: 'The second payday must come about half a month after the first.',
    };
  }
  const message = findLagError(second);
  return message ? { field: 'secondPayday', message } : null;
}

/** Returns the first rule that `calendar` violates, or null. */
export function findPayCalendarError(calendar: PayCalendar): CalendarError | null {
  const semimonthlyError =
    calendar.frequency === 'semimonthly' ? findSemimonthlyError(calendar) : null;
  if (semimonthlyError) return semimonthlyError;
  const message = findLagError(getPayPeriod(calendar, 0));
  return message ? { field: 'firstPayday', message } : null;
}
