import { removeItem } from '@/store/actions/action';
import { saveAdjustment, saveAssignment } from '@/store/actions/seaService';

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
      saveAssignment(
        { id, from: date, service: { twelveHourDays: size % 2 === 0 } },
        { id: 'vessel', name: 'M/V First' },
      ),
    buildRemoval: (id) => removeItem('assignments', id),
  },
];
