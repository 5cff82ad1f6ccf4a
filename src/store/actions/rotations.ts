import { addDaysToDate, toDayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { buildCycles } from '@/domain/schedule/cycles';
import { filterByJob } from '@/domain/schedule/jobs';
import type { RotationFields } from '@/domain/schedule/rotationChanges';
import { sortByText } from '@/lib/sorting';

import { upsertItem, type ActionContext, type RecordsAction } from './action';
import { runForJob } from './jobs';

function assertRotationDates(fields: RotationFields, { today }: ActionContext): void {
  assertDateAllowed(fields.startDate, today, 'startDate');
  assertDateAllowed(fields.effectiveFrom, today, 'effectiveFrom');
}

/** Adds a rotation to the job of its start date. It replaces only one that takes effect that day. */
export function changeRotation(fields: RotationFields): RecordsAction {
  return runForJob(
    (jobId) =>
      ({ rotations }, context) => {
        assertRotationDates(fields, context);
        const replaced = filterByJob(rotations, jobId).find(
          ({ effectiveFrom }) => effectiveFrom === fields.effectiveFrom,
        );
        const id = replaced?.id ?? context.createId();
        return {
          rotations: upsertItem(rotations, { ...fields, id, jobId, createdAt: context.timestamp }),
        };
      },
    toDayNumber(fields.startDate),
  );
}

/** Replaces the fields of rotation `id`, which must keep its position in its job's history. */
export function correctRotation(id: string, fields: RotationFields): RecordsAction {
  return ({ rotations }, context) => {
    assertRotationDates(fields, context);
    const rotation = rotations.find((candidate) => candidate.id === id);
    if (!rotation) throw new ValidationError('This rotation no longer exists.');

    const history = sortByText(
      filterByJob(rotations, rotation.jobId),
      (item) => item.effectiveFrom,
    );
    const index = history.indexOf(rotation);
    const [previous, next] = [history[index - 1], history[index + 1]];
    if (previous && fields.effectiveFrom <= previous.effectiveFrom) {
      throw new ValidationError('This rotation must begin after the one before it.', 'startDate');
    }
    if (next && fields.effectiveFrom >= next.effectiveFrom) {
      throw new ValidationError('This rotation must begin before the one after it.', 'startDate');
    }
    return { rotations: upsertItem(rotations, { ...rotation, ...fields, id }) };
  };
}

/** Makes the first rotation take effect on `date`, or after the latest letter that ends before it. */
export function extendRotationBack(date: IsoDate): RecordsAction {
  return (records) => {
    const first = buildCycles(records)[0]?.rotation;
    if (!first) throw new ValidationError('Set up your rotation first.');
    const effectiveFrom = records.letters
      .filter(({ from }) => from < first.effectiveFrom)
      .map(({ to }) => addDaysToDate(to, 1))
      .reduce((latest, candidate) => (candidate > latest ? candidate : latest), date);
    if (effectiveFrom >= first.effectiveFrom) return {};
    return { rotations: upsertItem(records.rotations, { ...first, effectiveFrom }) };
  };
}
