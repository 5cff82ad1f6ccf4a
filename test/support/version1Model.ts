import { toDayNumber } from '@/domain/dates';

/** A day-by-day reference model of the schedule rules of version 1. */
export function simulateVersion1Statuses({ rotations, overrides }, range) {
  const latestFirst = rotations.toSorted((left, right) =>
    right.effectiveFrom.localeCompare(left.effectiveFrom),
  );
  function getHitchId(day) {
    const rotation = latestFirst.find(({ effectiveFrom }) => toDayNumber(effectiveFrom) <= day);
    if (!rotation) return 'none';
    const cycleLength = rotation.daysOn + rotation.daysOff;
    const offset = day - toDayNumber(rotation.startDate);
    const cycleNumber = Math.floor(offset / cycleLength);
    return offset - cycleNumber * cycleLength < rotation.daysOn
      ? `${rotation.id}/${cycleNumber}`
      : 'off';
  }

  const overridesByDay = new Map(
    overrides.map((override) => [toDayNumber(override.date), override]),
  );
  const statuses = [];
  let absence = null;
  for (let day = range.from; day <= range.to; day++) {
    const hitchId = getHitchId(day);
    if (absence?.hitchId !== hitchId || absence.returnDay === day) absence = null;
    let status = ['none', 'off'].includes(hitchId) ? hitchId : 'on';
    if (absence) status = 'off';

    const { kind, returnDate } = overridesByDay.get(day) ?? {};
    const returnDay = returnDate && toDayNumber(returnDate);
    if (kind === 'rideOver' && status === 'off') status = kind;
    if (kind === 'sick' && status === 'on') status = kind;
    if (
      kind === 'homeEarly' &&
      status === 'on' &&
      (!returnDay || getHitchId(returnDay) === hitchId)
    ) {
      status = kind;
      absence = { hitchId, returnDay };
    }
    statuses.push(status);
  }
  return statuses;
}
