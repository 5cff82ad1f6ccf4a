import { acceptValue, normalizeInput, rejectInput, type ParseResult } from './parseResult';

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?(\d\d))?\s*(?:([ap])\.?\s*m?\.?|h|hrs?\.?|hours?)?$/;

/** Parses a typed time such as `0600`, `6:30 pm` or `noon` into `HH:mm`. */
export function parseTime(text: string): ParseResult<string> {
  const input = normalizeInput(text).toLowerCase();
  if (/^(12(:?00)?\s*)?noon$/.test(input)) return acceptValue('12:00');
  if (/^(12(:?00)?\s*)?midnight$/.test(input)) return acceptValue('00:00');

  const match = TIME_PATTERN.exec(input);
  if (!match) return rejectInput('Enter a time such as 0600 or 6:00 AM.');
  const [, hourToken, minute = '00', meridiem] = match;
  const typedHour = Number(hourToken);
  if (typedHour === 24 && match[2] === '00' && !meridiem) return acceptValue('00:00');
  const isValidHour = meridiem ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!isValidHour || Number(minute) > 59) return rejectInput('That time doesn’t exist.');

  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  return acceptValue(`${String(hour).padStart(2, '0')}:${minute}`);
}
