import { getNextTwelveMonths, type DayNumber } from '../dates';
import type { Formatters } from '../formatting';
import { listCrewChanges } from '../schedule/crewChanges';
import type { Schedule } from '../schedule/schedule';

/** One SMS segment holds 160 characters of the GSM 7-bit alphabet. */
const MAX_MESSAGE_LENGTH = 160;

/** Returns as many of the next crew changes as fit in one SMS segment. */
export function buildScheduleText(
  schedule: Schedule,
  today: DayNumber,
  { formatDate, formatTime }: Formatters,
): string {
  let message = 'My crew changes:';
  for (const { day, destination, time } of listCrewChanges(schedule, getNextTwelveMonths(today))) {
    const words = [destination === 'home' ? 'Home' : 'Aboard', formatDate(day, 'weekday')];
    if (time) words.push(formatTime(time));
    const extended = `${message}\n${words.join(' ')}`;
    if (extended.length > MAX_MESSAGE_LENGTH) break;
    message = extended;
  }
  return message;
}
