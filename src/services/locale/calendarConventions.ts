import { getCalendars, Weekday } from 'expo-localization';

import type { Locale } from '@/domain/locale';

export function getCalendarConventions(): Pick<Locale, 'firstWeekday' | 'uses24HourClock'> {
  const [calendar] = getCalendars();
  return {
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
