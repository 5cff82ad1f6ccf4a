import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';

import type { DateOrder } from '@/domain/locale';

import { getCalendarConventions } from './calendarConventions';
import type { LocaleSource } from './localeSource';

const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** Formats a date with a distinct year, month and day, and compares their positions. */
function detectDateOrder(languageTag: string): DateOrder {
  const sample = new Date(Date.UTC(2033, 10, 22)).toLocaleDateString(languageTag, {
    timeZone: 'UTC',
    calendar: 'gregory',
    numberingSystem: 'latn',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  if (sample.indexOf('33') < sample.indexOf('11')) return 'YMD';
  return sample.indexOf('11') < sample.indexOf('22') ? 'MDY' : 'DMY';
}

export const deviceLocaleSource: LocaleSource = {
  getLocale() {
    const [locale] = getLocales();
    return {
      languageTag: locale.languageTag,
      regionCode: locale.regionCode,
      // `currencyCode` is always null in a browser and can be null on Android.
      currencyCode: locale.currencyCode ?? CURRENCY_BY_REGION[locale.regionCode ?? ''] ?? 'USD',
      decimalSeparator: locale.decimalSeparator ?? '.',
      groupSeparator: locale.digitGroupingSeparator ?? ',',
      dateOrder: detectDateOrder(locale.languageTag),
      ...getCalendarConventions(),
    };
  },
};
