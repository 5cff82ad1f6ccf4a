import { addDaysToDate, getNextTwelveMonths, toDayNumber, toIsoDate } from '@/domain/dates';
import { eventKindSchema } from '@/domain/records/schedule';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { removeItem } from '@/store/actions/action';
import { removeEvent, saveEvent, saveShift } from '@/store/actions/events';
import { removeJob, saveJobChange } from '@/store/actions/jobChanges';
import { changeRotation, correctRotation } from '@/store/actions/rotations';
import { saveTrade } from '@/store/actions/trades';

import { buildRotation } from '../builders';

/** Returns the first crew change at least 3 days after `date`, or undefined. */
function findLaterCrewChange(schedule, date) {
  return listCrewChanges(schedule, getNextTwelveMonths(toDayNumber(date) + 3))[0];
}

export const SCHEDULE_EDITS = [
  ...eventKindSchema.options.map((kind) => ({
    name: kind,
    key: 'events',
    buildSave: ({ id, date, size }) =>
      saveEvent({ id, kind, from: date, to: addDaysToDate(date, size % 4) }),
    buildRemoval: removeEvent,
  })),
  {
    name: 'shift',
    key: 'shifts',
    buildSave({ id, date, size }, { schedule }) {
      const crewChange = findLaterCrewChange(schedule, date);
      if (!crewChange) return null;
      const { day, destination } = crewChange;
      return saveShift({
        id,
        destination,
        scheduledDate: toIsoDate(day),
        actualDate: toIsoDate(day + (size % 8) - 3),
      });
    },
    buildRemoval: (id) => removeItem('shifts', id),
  },
  {
    name: 'trade',
    key: 'events',
    buildSave({ id, date, size }, { schedule }) {
      const crewChange = findLaterCrewChange(schedule, date);
      if (!crewChange) return null;
      const onFrom = toIsoDate(crewChange.day);
      const [offTo, onTo] = [date, onFrom].map((from) => addDaysToDate(from, size % 3));
      return saveTrade({ offFrom: date, offTo, onFrom, onTo }, id);
    },
    buildRemoval: removeEvent,
  },
  {
    name: 'job',
    key: 'jobs',
    buildSave({ id, date, size }, { records }) {
      // Taking a job back also removes what was entered for its days, so nothing may precede it there.
      const { shifts, assignments, events, jobs } = records;
      const dates = [
        ...shifts.map(({ scheduledDate }) => scheduledDate),
        ...[...assignments, ...events].map(({ from, to }) => to ?? from),
      ];
      if (jobs.length > 1 || dates.some((other) => other >= date)) return null;
      return saveJobChange({
        id,
        previousLastDay: addDaysToDate(date, size % 5),
        firstDay: addDaysToDate(date, size + 5),
        name: null,
        rotation: { segments: [{ daysOn: size, daysOff: 10 }], crewChangeTime: null },
      });
    },
    buildRemoval: removeJob,
  },
  {
    name: 'rotation',
    key: 'rotations',
    buildSave({ id, date, size }) {
      const { segments, startDate, effectiveFrom, crewChangeTime } = buildRotation({
        startDate: date,
        daysOn: size + 5,
      });
      const fields = { segments, startDate, effectiveFrom, crewChangeTime };
      return id ? correctRotation(id, fields) : changeRotation(fields);
    },
    buildRemoval: (id) => removeItem('rotations', id),
  },
];
