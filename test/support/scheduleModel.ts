import { toDayNumber, toIsoDate } from '@/domain/dates';

const ALLOWED_STATUSES = {
  rideOver: ['off'],
  sick: ['on'],
  tradeOn: ['off'],
  tradeOff: ['on'],
  otherWork: ['on'],
  paidAshore: ['on', 'off'],
};
const MARGIN_DAYS = 1500;

function sortByField(items, field) {
  return items.toSorted((left, right) => left[field].localeCompare(right[field]));
}

function listUnshiftedCrewChanges({ segments, startDate }) {
  const length = segments.reduce((sum, { daysOn, daysOff }) => sum + daysOn + daysOff, 0);
  const startDay = toDayNumber(startDate);
  const crewChanges = [];
  for (
    let day = startDay - Math.ceil(MARGIN_DAYS / length) * length;
    day < startDay + MARGIN_DAYS;
  ) {
    for (const { daysOn, daysOff } of segments) {
      crewChanges.push({ day, destination: 'aboard' }, { day: day + daysOn, destination: 'home' });
      day += daysOn + daysOff;
    }
  }
  return crewChanges;
}

function applyShift(crewChanges, rotation, shift) {
  const [scheduledDay, actualDay] = [shift.scheduledDate, shift.actualDate].map(toDayNumber);
  const getDistance = ({ day }) => Math.abs(day - scheduledDay);
  const [target] = crewChanges
    .filter(({ destination }) => destination === shift.destination)
    .sort((left, right) => getDistance(left) - getDistance(right));
  const index = crewChanges.indexOf(target);
  const laterChanges = crewChanges.slice(index);
  if (getDistance(target) > 7 || shift.actualDate < rotation.effectiveFrom) return;
  if (actualDay <= crewChanges[index - 1].day || laterChanges.some(({ isMoved }) => isMoved))
    return;

  const offset = actualDay - target.day;
  for (const crewChange of laterChanges) crewChange.day += offset;
  target.isMoved = true;
  if (shift.destination === 'home') crewChanges[index - 1].rideOverFrom = scheduledDay;
}

function applyEvent(days, { kind, from, to }) {
  const covered = days.filter(({ date }) => date >= from && (!to || date <= to));
  const [first] = covered;
  if (kind !== 'homeEarly') {
    for (const day of covered) if (ALLOWED_STATUSES[kind].includes(day.status)) day.status = kind;
  } else if (first.status === 'on') {
    for (const day of covered.filter(({ job, hitch }) =>
      to ? job === first.job : hitch === first.hitch,
    )) {
      if (day.status === 'on' || day.status === 'lateRelief') day.status = 'off';
    }
    first.status = kind;
  }
}

/** A reference model of the schedule rules that keeps an explicit list of crew changes and days. */
export function simulateStatuses({ jobs, rotations, shifts, events }, range) {
  const findJob = (date) =>
    jobs.find(({ firstDay, lastDay }) => (firstDay ?? date) <= date && date <= (lastDay ?? date));
  const findRotation = (date) =>
    sortByField(rotations, 'effectiveFrom').findLast(
      ({ jobId, effectiveFrom }) => jobId === findJob(date)?.id && effectiveFrom <= date,
    );
  const crewChangesByRotation = new Map(
    rotations.map((item) => [item, listUnshiftedCrewChanges(item)]),
  );
  for (const shift of sortByField(shifts, 'scheduledDate')) {
    const rotation = findRotation(shift.scheduledDate);
    if (rotation) applyShift(crewChangesByRotation.get(rotation), rotation, shift);
  }

  const days = [];
  let hasStarted = false;
  for (let day = range.from; day <= range.to; day++) {
    const date = toIsoDate(day);
    const job = findJob(date);
    const hitch = crewChangesByRotation
      .get(findRotation(date))
      ?.findLast((change) => change.day <= day);
    hasStarted ||= !!hitch;
    let status = hasStarted && !job ? 'betweenJobs' : 'none';
    if (hitch) status = hitch.destination === 'aboard' ? 'on' : 'off';
    if (day >= hitch?.rideOverFrom) status = 'lateRelief';
    days.push({ date, job, hitch, status });
  }
  for (const event of sortByField(events, 'from')) applyEvent(days, event);
  return days.map(({ status }) => (status === 'lateRelief' ? 'rideOver' : status));
}
