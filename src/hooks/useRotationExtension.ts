import { showErrorToast } from '@/components/ui/Toast';
import { isInRange, toIsoDate, type DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { formatRotation } from '@/domain/schedule/labels';
import { getFirstScheduledDay } from '@/domain/schedule/schedule';
import { combineActions, removeItem } from '@/store/actions/action';
import { extendRotationBack } from '@/store/actions/rotations';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

import { useEdit } from './useEdit';

/** Returns the banner action that extends the first rotation back to `firstDay`, if it can extend. */
export function useRotationExtension(firstDay: DayNumber) {
  const store = useAppStore();
  const { schedule, adjustments } = useAppState(selectServiceLog);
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
    const replaced = adjustments.filter(
      ({ day, adjustment }) => adjustment.days > 0 && isInRange(day, { from, to: cycle.from - 1 }),
    );
    const consequence =
      replaced.length > 0
        ? 'So that no day counts twice, it replaces the days that you added by hand.'
        : 'For another date, correct the rotation in Settings.';
    const confirmation = {
      title: 'Extend your rotation back?',
      message: `This counts you as working ${formatRotation(cycle.rotation)} since ${formatDate(from)}. ${consequence}`,
      details: replaced.map(
        ({ adjustment }) => `${formatCount(adjustment.days, 'day')}: ${adjustment.reason}`,
      ),
      confirmLabel: 'Extend',
    };
    const removals = replaced.map(({ adjustment }) => removeItem('adjustments', adjustment.id));
    void tryEdit(combineActions(extension, ...removals), { confirmation });
  };
  return [{ label: 'Extend rotation back', onPress: extendRotation }];
}
