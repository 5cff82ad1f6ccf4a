import type { Locale } from '../locale';
import { acceptValue, normalizeInput, rejectInput, type ParseResult } from './parseResult';

type Separators = Pick<Locale, 'decimalSeparator' | 'groupSeparator'>;

/** A currency symbol with an optional country prefix (`CA$`), or a common currency code. */
const CURRENCY = '(?:(?:us|ca?|au?|nz|mx|r)?\\$|[€£¥₹₱]|usd|cad|eur|gbp|aud|nzd|mxn|chf|kr\\.?)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'gi');
/** Digits in groups of three (or the Indian groups of two), with one consistent separator. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,\s'’])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d\d,)+\d{3}$/;
const UNIT_SUFFIX = /(?:\s?\/\s?|\s(?:per|an?)\s)([a-z]+)\.?$/i;
const UNIT_WORDS = { day: ['day', 'd'], year: ['year', 'yr', 'y'], check: ['check', 'paycheck'] };
const DAY_FRACTION = /(?:[.,]\d{1,2}|\s+[1-3][/⁄][2-4])(?=\s*(?:days?)?$)/i;
const UNREADABLE_AMOUNT = rejectInput('That can’t be read as an amount. Use digits, such as 325.');

function stripLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '') || '0';
}

export type AmountUnit = keyof typeof UNIT_WORDS;

/**
 * Parses a typed amount into a decimal string with two decimal places. A suffix such as `/day` is
 * accepted only if it names `unit`.
 */
export function parseAmount(
  text: string,
  separators: Separators,
  unit?: AmountUnit,
): ParseResult<string> {
  const normalized = normalizeInput(text);
  const unitWord = UNIT_SUFFIX.exec(normalized)?.[1]?.toLowerCase();
  if (unitWord && !(unit && UNIT_WORDS[unit].includes(unitWord))) {
    return rejectInput(
      unit
        ? `Enter the amount for one ${unit}.`
        : `Enter one amount, not an amount per ${unitWord}.`,
    );
  }
  const input = normalized.replace(UNIT_SUFFIX, '').replace(CURRENCY_AFFIX, '');
  if (input === '') return rejectInput('Enter an amount.');
  if (/^-|^\(.*\)$/.test(input)) return rejectInput('The amount can’t be negative.');

  // In `1.250` the separator marks thousands only if it does so in the locale.
  const loneSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(input)?.[1];
  if (loneSeparator && loneSeparator !== separators.groupSeparator) {
    const digits = input.replace(loneSeparator, '');
    return rejectInput(
      `${input} could mean thousands or decimals. Enter ${digits}, or use two decimal places.`,
    );
  }

  const [, whole = input, decimalSeparator, fraction = ''] =
    /^(.*)([.,])(\d{0,2})$/.exec(input) ?? [];
  if (!/^\d*$/.test(whole) && !GROUPED_DIGITS.test(whole)) {
    const hasExtraDecimals =
      /^\d*[.,]\d+$/.test(input) && input.includes(separators.decimalSeparator);
    return hasExtraDecimals ? rejectInput('Use at most two decimal places.') : UNREADABLE_AMOUNT;
  }
  const reusesSeparator = decimalSeparator !== undefined && whole.includes(decimalSeparator);
  if (reusesSeparator || whole + fraction === '') return UNREADABLE_AMOUNT;
  return acceptValue(`${stripLeadingZeros(whole.replace(/\D/g, ''))}.${fraction.padEnd(2, '0')}`);
}

/** Parses a typed percentage into a decimal string. It has no thousands, so `.` and `,` are equal. */
export function parsePercent(text: string): ParseResult<string> {
  const match = /^(\d*)(?:[.,](\d*))?\s*%?$/.exec(normalizeInput(text));
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole + fraction === '') return rejectInput('Enter a percentage from 0 to 100.');
  if (fraction.length > 6) return rejectInput('Use at most six decimal places.');
  return acceptValue(stripLeadingZeros(whole) + (fraction ? `.${fraction}` : ''));
}

/** Parses a typed whole number, with an optional sign, thousands separators and "days" suffix. */
export function parseInteger(text: string, separators: Separators): ParseResult<number> {
  const [, sign, digits = ''] = /^([+-]?)\s*(.*?)\s*(?:days?)?$/i.exec(normalizeInput(text)) ?? [];
  if (digits === '') return rejectInput('Enter a number.');
  const groupSeparator = separators.groupSeparator.normalize('NFKC');
  const isGrouped = GROUPED_DIGITS.test(digits) && digits.includes(groupSeparator);
  if (!/^\d+$/.test(digits) && !isGrouped) return rejectInput('Enter a whole number.');
  const magnitude = Number(digits.replace(/\D/g, ''));
  return acceptValue(sign === '-' && magnitude !== 0 ? -magnitude : magnitude);
}

/** Parses a typed count of days that may have a fraction, as in `62.5` or `62 1/2`, and rounds it down. */
export function parseWholeDays(
  text: string,
  separators: Separators,
): ParseResult<{ dayCount: number; isRounded: boolean }> {
  // Normalizing `62½` without a space would join the numerator to the whole number.
  const input = normalizeInput(text.replace(/[¼½¾]/, ' $&'));
  const fraction = DAY_FRACTION.exec(input)?.[0] ?? '';
  const result = parseInteger(input.replace(DAY_FRACTION, ''), separators);
  if (!result.ok) return result;
  return acceptValue({ dayCount: result.value, isRounded: /[1-9]/.test(fraction) });
}
