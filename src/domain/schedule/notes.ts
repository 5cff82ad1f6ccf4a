import type { IsoDate } from '../dates';
import type { Records } from '../records';

/** Returns the note of `date` from its override or from the `notes` collection, or "". */
export function getDayNote(records: Pick<Records, 'overrides' | 'notes'>, date: IsoDate): string {
  return (
    records.overrides.find((override) => override.date === date)?.note ??
    records.notes.find((note) => note.date === date)?.text ??
    ''
  );
}
