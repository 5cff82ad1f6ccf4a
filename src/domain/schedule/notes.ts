import type { IsoDate } from '../dates';
import type { DayNote } from '../records/schedule';

/** Returns the note of `date`, or "". */
export function getDayNote(notes: readonly DayNote[], date: IsoDate): string {
  const note = notes.find((candidate) => candidate.date === date);
  return [note?.text, note?.overflowText].filter(Boolean).join('\n');
}
