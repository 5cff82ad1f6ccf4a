import { toDayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { buildCycles } from '@/domain/schedule/cycles';
import { planScheduleShift, type RotationFields } from '@/domain/schedule/rotationChanges';
import { buildSchedule } from '@/domain/schedule/schedule';

import { upsertItem, type ActionContext, type RecordsAction } from './action';

function assertRotationDates(fields: RotationFields, { today }: ActionContext): void {
  assertDateAllowed(fields.startDate, today, 'startDate');
  assertDateAllowed(fields.effectiveFrom, today, 'effectiveFrom');
}

/** Adds a rotation, and removes every rotation that takes effect on or after its date. */
export function changeRotation(fields: RotationFields): RecordsAction {
  return ({ rotations }, context) => {
    assertRotationDates(fields, context);
    const earlier = rotations.filter(({ effectiveFrom }) => effectiveFrom < fields.effectiveFrom);
    return {
      rotations: [...earlier, { id: context.createId(), ...fields, createdAt: context.timestamp }],
    };
  };
}

/** Replaces the fields of rotation `id`, which must keep its position in the history. */
export function correctRotation(id: string, fields: RotationFields): RecordsAction {
  return ({ rotations }, context) => {
    assertRotationDates(fields, context);
    const cycles = buildCycles(rotations);
    const index = cycles.findIndex((cycle) => cycle.rotation.id === id);
    const rotation = cycles[index]?.rotation;
    if (!rotation) throw new ValidationError('This rotation no longer exists.');

    const from = toDayNumber(fields.effectiveFrom);
    if (from <= (cycles[index - 1]?.from ?? -Infinity)) {
      throw new ValidationError('This rotation must begin after the one before it.', 'startDate');
    }
    if (from >= (cycles[index + 1]?.from ?? Infinity)) {
      throw new ValidationError('This rotation must begin before the one after it.', 'startDate');
    }
    return { rotations: upsertItem(rotations, { ...rotation, ...fields }) };
  };
}

/** Makes the first rotation take effect on the earlier date `effectiveFrom`. */
export function extendRotationBack(effectiveFrom: IsoDate): RecordsAction {
  return ({ rotations }) => {
    const first = buildCycles(rotations)[0]?.rotation;
    if (!first) throw new ValidationError('Set up your rotation first.');
    if (effectiveFrom >= first.effectiveFrom) return {};
    return { rotations: upsertItem(rotations, { ...first, effectiveFrom }) };
  };
}

/** Starts the full time off after the ride-over run that contains `date`. */
export function shiftSchedule(date: IsoDate): RecordsAction {
  return (records, context) => {
    const fields = planScheduleShift(buildSchedule(records), toDayNumber(date));
    if (!fields) throw new ValidationError('The schedule can only be shifted after a late relief.');
    return changeRotation(fields)(records, context);
  };
}
