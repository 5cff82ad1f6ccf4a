import { format } from 'date-fns/format';

import {
  getDateParts,
  toDayNumber,
  toLocalDate,
  type DayNumber,
  type DayRange,
  type IsoDate,
} from './dates';
import type { Locale } from './locale';
import { toAmount, type Cents } from './pay/money';

const MONTH_FIRST_PATTERNS = {
  short: 'MMM d',
  medium: 'MMM d, yyyy',
  weekday: 'EEE, MMM d',
  weekdayYear: 'EEE, MMM d, yyyy',
  full: 'EEEE, MMMM d, yyyy',
  monthYear: 'MMMM yyyy',
  year: 'yyyy',
};

const DAY_FIRST_PATTERNS = {
  ...MONTH_FIRST_PATTERNS,
  short: 'd MMM',
  medium: 'd MMM yyyy',
  weekday: 'EEE, d MMM',
  weekdayYear: 'EEE, d MMM yyyy',
  full: 'EEEE, d MMMM yyyy',
};

export type DateStyle = keyof typeof MONTH_FIRST_PATTERNS;
export type Formatters = ReturnType<typeof createFormatters>;

/** Returns "1 day" or "3 days". `plural` defaults to `singular` plus "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${Math.abs(count) === 1 ? singular : plural}`;
}

/** Returns "+3", "−3" or "0". */
export function formatSigned(count: number): string {
  return count === 0 ? '0' : `${count < 0 ? '−' : '+'}${Math.abs(count)}`;
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Month and weekday names are English, like the rest of the UI; their order follows `locale`. */
export function createFormatters(locale: Locale, currency: string, today: DayNumber) {
  const patterns = locale.dateOrder === 'DMY' ? DAY_FIRST_PATTERNS : MONTH_FIRST_PATTERNS;
  let moneyFormat: Intl.NumberFormat | undefined;

  function formatDate(day: DayNumber, style: DateStyle = 'medium'): string {
    return format(toLocalDate(day), patterns[style]);
  }

  /** Formats a record's date so that `parseDate` reads it back. Returns "" for a missing date. */
  function formatIsoDate(date: IsoDate | null | undefined): string {
    return date ? formatDate(toDayNumber(date)) : '';
  }

  /** Includes the weekday, and the year only if it differs from the year of `today`. */
  function formatNearDate(day: DayNumber): string {
    const isCurrentYear = getDateParts(day).year === getDateParts(today).year;
    return formatDate(day, isCurrentYear ? 'weekday' : 'weekdayYear');
  }

  function formatRange({ from, to }: DayRange, style: 'short' | 'medium' = 'medium'): string {
    if (from === to) return formatDate(from, style);
    const isSameYear = getDateParts(from).year === getDateParts(to).year;
    return `${formatDate(from, isSameYear ? 'short' : style)} – ${formatDate(to, style)}`;
  }

  /** `time` is `HH:mm`. */
  function formatTime(time: string): string {
    if (locale.uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  /** Intl on Hermes takes only numbers. Every two-decimal value below 1e13 displays exactly. */
  function formatMoney(cents: Cents): string {
    moneyFormat ??= new Intl.NumberFormat(locale.languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    return moneyFormat.format(Number(toAmount(cents)));
  }

  /** Formats a decimal string with the locale's separator. Returns "" for a missing value. */
  function formatDecimal(value: string | null | undefined): string {
    return value?.replace('.', locale.decimalSeparator) ?? '';
  }

  return {
    formatDate,
    formatIsoDate,
    formatNearDate,
    formatRange,
    formatTime,
    formatMoney,
    formatDecimal,
  };
}
