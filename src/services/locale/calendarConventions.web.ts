import type { Locale } from '@/domain/locale';

/** `firstDay` is 1 (Monday) to 7 (Sunday). Not every browser has `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Reads Intl directly, because expo-localization returns null for both values in a browser. */
export function getCalendarConventions(): Pick<Locale, 'firstWeekday' | 'uses24HourClock'> {
  const options = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  return {
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
    uses24HourClock: !options.hour12,
  };
}
