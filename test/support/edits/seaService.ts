import { addDaysToDate } from '@/domain/dates';
import { removeItem } from '@/store/actions/action';
import { removeLetter, saveLetter } from '@/store/actions/letters';
import { removeAssignment, saveAdjustment, saveAssignment } from '@/store/actions/seaService';

function buildService(size) {
  return { newVessel: { name: 'M/V First', isDistinct: false }, twelveHourDays: size % 2 === 0 };
}

export const SEA_SERVICE_EDITS = [
  {
    name: 'adjustment',
    key: 'adjustments',
    buildSave: ({ id, date, size }) =>
      saveAdjustment({ id, date, days: size - 10, reason: 'Shipyard', service: null }),
    buildRemoval: (id) => removeItem('adjustments', id),
  },
  {
    name: 'assignment',
    key: 'assignments',
    buildSave: ({ id, date, size }) =>
      saveAssignment({ id, from: date, service: buildService(size) }),
    buildRemoval: removeAssignment,
  },
  {
    name: 'letter',
    key: 'letters',
    buildSave({ id, date, size }) {
      const range = { from: date, to: addDaysToDate(date, 40) };
      const rows = [{ ...range, days: size, service: buildService(size) }];
      return saveLetter({ id, company: 'First company', ...range, rows });
    },
    buildRemoval: removeLetter,
  },
];
