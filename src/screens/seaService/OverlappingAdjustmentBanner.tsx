import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/domain/formatting';
import { findOverlappingAdjustment } from '@/domain/seaService/coverage';
import type { LetterGroup } from '@/domain/seaService/letters';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectServiceLog } from '@/store/selectors';

/** Warns that a letter and an adjustment may count the same days. Only the user can tell. */
export function OverlappingAdjustmentBanner({ group }: { group: LetterGroup }) {
  const adjustment = findOverlappingAdjustment(useAppState(selectServiceLog), group);
  if (!adjustment) return null;
  const { id, reason, days } = adjustment;
  return (
    <Banner
      message={`“${reason}” also adds ${formatCount(days, 'day')} in these dates. If it’s the same time, delete that adjustment.`}
      actions={[{ label: 'Open adjustment', onPress: () => openRecord('adjustment', id) }]}
    />
  );
}
