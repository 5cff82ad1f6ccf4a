import { groupItems } from '@/lib/grouping';

import type { Version1Records } from './schema';
import { MAX_NOTE_LENGTH } from '../../records/primitives';

/** Returns, as text, the values that counted for nothing in version 1 and have no field in version 2. */
function listOrphanedValues({ overrides, payProfile, rateChanges }: Version1Records) {
  const returnDates = overrides
    .filter(
      ({ kind, date, returnDate }) => kind === 'homeEarly' && returnDate && returnDate <= date,
    )
    .map(({ date, returnDate }) => ({ date, text: `Back aboard on ${returnDate}` }));
  const raises = (payProfile ? [] : rateChanges).map(({ id: _id, effectiveFrom, ...rates }) => ({
    date: effectiveFrom,
    text: `Raise: ${Object.values(rates).filter(Boolean).join(', ')}`,
  }));
  return [...returnDates, ...raises];
}

/** Joins all the texts of a date into its one note. */
export function migrateNotes(records: Version1Records) {
  const texts = [
    ...records.overrides.map(({ date, note }) => ({ date, text: note })),
    ...records.notes,
    ...listOrphanedValues(records),
  ].filter(({ text }) => text);
  const idsByDate = new Map(records.notes.map(({ date, id }) => [date, id]));
  return [...groupItems(texts, ({ date }) => date)].map(([date, parts]) => {
    const [first = '', ...rest] = new Set(parts.map(({ text }) => text ?? ''));
    const joinedText = [first, ...rest].join('\n');
    const id = idsByDate.get(date) ?? `migrated-note-${date}`;
    if (joinedText.length <= MAX_NOTE_LENGTH) return { id, date, text: joinedText };
    return { id, date, text: first, overflowText: rest.join('\n').slice(0, MAX_NOTE_LENGTH) };
  });
}
