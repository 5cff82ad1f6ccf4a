import { showErrorToast } from '@/components/ui/Toast';
import { toIsoDate, type DayNumber } from '@/domain/dates';
import { formatRotation } from '@/domain/schedule/labels';
import { getFirstScheduledDay } from '@/domain/schedule/schedule';
import { extendRotationBack } from '@/store/actions/rotations';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectFormatters, selectSchedule } from '@/store/selectors';

import { useEdit } from './useEdit';

/** Returns the banner action that extends the first rotation back to `firstDay`, if it can extend. */
export function useRotationExtension(firstDay: DayNumber) {
  const store = useAppStore();
  const schedule = useAppState(selectSchedule);
  const { formatDate } = useAppState(selectFormatters);
  const { tryEdit } = useEdit();
  const [cycle] = schedule.cycles;
  const startsWithJob = schedule.jobs.some(({ from }) => from === cycle?.from);
  if (!cycle || firstDay >= cycle.from || startsWithJob) return [];

  const extendRotation = () => {
    const extension = extendRotationBack(toIsoDate(firstDay));
    // A letter or the job's first day can stop the extension short of `firstDay`.
    const from = getFirstScheduledDay(store.previewAction(extension).after.schedule);
    if (from === null || from >= cycle.from) {
      return showErrorToast('A company letter already covers the days before your rotation.');
    }
    const confirmation = {
      title: 'Extend your rotation back?',
      message: `This counts you as working ${formatRotation(cycle.rotation)} since ${formatDate(from)}.`,
      confirmLabel: 'Extend',
    };
    void tryEdit(extension, { confirmation });
  };
  return [{ label: 'Extend rotation back', onPress: extendRotation }];
}
