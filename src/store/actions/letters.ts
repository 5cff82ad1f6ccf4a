import {
  countDays,
  intersectRanges,
  toDayRange,
  type DayRange,
  type IsoDate,
} from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { Letter } from '@/domain/records/seaService';
import { getLetterGroupId, toLetterInterval } from '@/domain/seaService/letters';
import type { ServiceDraft } from '@/domain/seaService/serviceInput';

import { upsertItem, type RecordsAction } from './action';
import { resolveService } from './seaService';

export interface LetterDraft {
  /** The id of the group. It is absent for a new letter. */
  id?: string;
  company: string;
  from: IsoDate;
  to: IsoDate;
  rows: (Pick<Letter, 'from' | 'to' | 'days'> & { service: ServiceDraft })[];
}

/** Throws if the rows inside `range`, or inside a row that overlaps it, exceed one day a date. */
function assertOneDayPerDate(letters: readonly Letter[], range: DayRange): void {
  const rows = letters.map(toLetterInterval);
  for (const window of [range, ...rows.filter((row) => intersectRanges(row, range))]) {
    const dayCount = rows
      .filter(({ from, to }) => from >= window.from && to <= window.to)
      .reduce((sum, { letter }) => sum + letter.days, 0);
    if (dayCount > countDays(window)) {
      throw new ValidationError(
        `Your letters would put ${dayCount} days into dates that hold only ${countDays(window)}.`,
        'to',
      );
    }
  }
}

/** Adds a company letter, or replaces all rows of the one with `draft.id`. */
export function saveLetter(draft: LetterDraft): RecordsAction {
  return (records, { today, createId }) => {
    assertDateAllowed(draft.from, today, 'from');
    assertDateAllowed(draft.to, today, 'to');
    const groupId = draft.id ?? createId();
    const group = { groupId, groupFrom: draft.from, groupTo: draft.to, company: draft.company };
    const previousRows = records.letters.filter((row) => getLetterGroupId(row) === groupId);
    const removedRows = new Set(previousRows.slice(draft.rows.length));

    let letters = records.letters.filter((row) => !removedRows.has(row));
    let { vessels } = records;
    draft.rows.forEach((row, index) => {
      const resolved = resolveService(row.service, vessels, createId);
      const id = previousRows[index]?.id ?? (index === 0 ? groupId : createId());
      vessels = resolved.vessels;
      letters = upsertItem(letters, { ...row, ...group, id, service: resolved.service });
    });
    assertOneDayPerDate(letters, toDayRange(draft.from, draft.to));
    return { letters, vessels };
  };
}

export function removeLetter(groupId: string): RecordsAction {
  return ({ letters }) => ({ letters: letters.filter((row) => getLetterGroupId(row) !== groupId) });
}
