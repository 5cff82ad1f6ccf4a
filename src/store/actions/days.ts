import { countDays, toDayNumber, toIsoDate, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { MAX_ROTATION_DAYS, type DayOverride, type OverrideKind } from '@/domain/records/schedule';
import { buildSchedule } from '@/domain/schedule/schedule';

import { upsertItem, type RecordsAction } from './action';

export interface OverrideRequest {
  kind: OverrideKind;
  date: IsoDate;
  /** The last day of a run of ride-over or sick days. Defaults to `date`. */
  lastDate?: IsoDate | null;
  /** Only for `homeEarly`. */
  returnDate?: IsoDate | null;
}

/** Logs one override per day. If any day conflicts with the schedule, it logs none. */
export function logOverride({ kind, date, ...options }: OverrideRequest): RecordsAction {
  const lastDate = (kind === 'homeEarly' ? null : options.lastDate) ?? date;
  const returnDate = (kind === 'homeEarly' ? options.returnDate : null) ?? null;
  const field = kind === 'homeEarly' ? 'returnDate' : 'lastDate';
  const isInRun = (item: { date: IsoDate }) => item.date >= date && item.date <= lastDate;

  return (records, { today, timestamp, createId }) => {
    assertDateAllowed(date, today);
    assertDateAllowed(returnDate ?? lastDate, today, field);
    const firstDay = toDayNumber(date);
    const dayCount = countDays({ from: firstDay, to: toDayNumber(lastDate) });
    if (dayCount < 1) throw new ValidationError('The last day can’t be before the first.', field);
    if (dayCount > MAX_ROTATION_DAYS) {
      throw new ValidationError(`Log at most ${MAX_ROTATION_DAYS} days at a time.`, field);
    }

    const existing = records.overrides.filter(isInRun);
    if (existing.some((override) => override.kind !== kind)) {
      throw new ValidationError(
        'Another change is logged on one of these days. Remove it first.',
        field,
      );
    }
    const logged = Array.from({ length: dayCount }, (_, index): DayOverride => {
      const runDate = toIsoDate(firstDay + index);
      const previous = existing.find((override) => override.date === runDate);
      if (previous) return { ...previous, returnDate };
      const note = records.notes.find((dayNote) => dayNote.date === runDate)?.text ?? null;
      return { id: createId(), date: runDate, kind, note, returnDate, createdAt: timestamp };
    });

    const overrides = [...records.overrides.filter((override) => !isInRun(override)), ...logged];
    // An override affects only its own hitch, so older ones cannot conflict with this run.
    const earliestDate = toIsoDate(firstDay - MAX_ROTATION_DAYS);
    const conflict = buildSchedule({
      rotations: records.rotations,
      overrides: overrides.filter(
        (override) => override.date >= earliestDate && override.date <= lastDate,
      ),
    }).flagged.find(({ override }) => isInRun(override));
    if (conflict) throw new ValidationError(conflict.reason, field);
    return { overrides, notes: records.notes.filter((note) => !isInRun(note)) };
  };
}

/** Removes the overrides from `firstDate` to `lastDate` and keeps their notes. */
export function removeOverrides(firstDate: IsoDate, lastDate = firstDate): RecordsAction {
  const isRemoved = ({ date }: DayOverride) => date >= firstDate && date <= lastDate;
  return ({ overrides, notes }, { createId }) => {
    const keptNotes = overrides
      .filter(isRemoved)
      .flatMap(({ date, note }) => (note ? [{ id: createId(), date, text: note }] : []));
    const otherNotes = notes.filter(({ date }) => !keptNotes.some((note) => note.date === date));
    return {
      overrides: overrides.filter((override) => !isRemoved(override)),
      notes: [...otherNotes, ...keptNotes],
    };
  };
}

/** Blank `noteText` removes the note. */
export function setDayNote(date: IsoDate, noteText: string): RecordsAction {
  const text = noteText.trim();
  return ({ overrides, notes }, { today, createId }) => {
    assertDateAllowed(date, today);
    const otherNotes = notes.filter((note) => note.date !== date);
    const override = overrides.find((candidate) => candidate.date === date);
    if (override) {
      return {
        overrides: upsertItem(overrides, { ...override, note: text || null }),
        notes: otherNotes,
      };
    }
    return { notes: text ? [...otherNotes, { id: createId(), date, text }] : otherNotes };
  };
}
