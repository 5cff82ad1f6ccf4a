import { addDaysToDate, getNextTwelveMonths, toDayNumber, toIsoDate } from '@/domain/dates';
import { eventKindSchema } from '@/domain/records/schedule';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { removeItem } from '@/store/actions/action';
import { removeEvent, saveEvent, saveShift } from '@/store/actions/events';
import { changeRotation, correctRotation } from '@/store/actions/rotations';

import { buildRotation } from '../builders';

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
      const [crewChange] = listCrewChanges(schedule, getNextTwelveMonths(toDayNumber(date) + 3));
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
