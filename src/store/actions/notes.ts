import type { IsoDate } from '@/domain/dates';
import { assertDateAllowed } from '@/domain/errors';
import { getDayNote } from '@/domain/schedule/notes';

import { removeItem, saveItem, type RecordsAction } from './action';

/** Blank `noteText` removes the note. */
export function setDayNote(date: IsoDate, noteText: string): RecordsAction {
  const text = noteText.trim();
  return (records, context) => {
    assertDateAllowed(date, context.today);
    if (text === getDayNote(records.notes, date)) return {};
    const id = records.notes.find((note) => note.date === date)?.id;
    const action = text
      ? saveItem('notes', { id, date, text, overflowText: null })
      : removeItem('notes', id!);
    return action(records, context);
  };
}
