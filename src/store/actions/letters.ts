import {
  countDays,
  intersectRanges,
  toDayRange,
  type DayRange,
  type IsoDate,
} from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { Letter } from '@/domain/records/seaService';
import {
  areRowsConflicting,
  getLetterGroupId,
  toLetterInterval,
} from '@/domain/seaService/letters';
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

/** Throws if the rows that overlap `range` cannot all be served at one day a date. */
function assertOneDayPerDate(letters: readonly Letter[], range: DayRange): void {
  const rows = letters
    .map(toLetterInterval)
    .filter((row) => intersectRanges(row, range))
    .sort((left, right) => left.to - right.to);
  for (const from of new Set(rows.map((row) => row.from))) {
    let dayCount = 0;
    for (const { to, letter } of rows.filter((row) => row.from >= from)) {
      dayCount += letter.days;
      const dateCount = countDays({ from, to });
      if (dayCount > dateCount) {
        throw new ValidationError(
          `Your letters would put ${dayCount} days into dates that hold only ${dateCount}.`,
          'to',
        );
      }
    }
  }
}

/** Throws if two of one letter's `rows` conflict, and names them as its form numbers them. */
function assertDistinctRows(rows: readonly Letter[]): void {
  rows.forEach((row, index) => {
    const otherIndex = rows.slice(0, index).findIndex((other) => areRowsConflicting(row, other));
    if (otherIndex >= 0) {
      throw new ValidationError(
        `Rows ${otherIndex + 1} and ${index + 1} have the same boat and position. Give each its own “Dates on this boat”.`,
      );
    }
  });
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
    assertDistinctRows(letters.filter((row) => row.groupId === groupId));
    assertOneDayPerDate(letters, toDayRange(draft.from, draft.to));
    return { letters, vessels };
  };
}

export function removeLetter(groupId: string): RecordsAction {
  return ({ letters }) => ({ letters: letters.filter((row) => getLetterGroupId(row) !== groupId) });
}
