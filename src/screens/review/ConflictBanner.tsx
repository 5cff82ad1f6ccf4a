import { Banner } from '@/components/ui/Banner';
import type { DayEvent, Shift } from '@/domain/records/schedule';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule } from '@/store/selectors';

import { describeConflicts } from './describeConflicts';

/** Names the days on which `records` do not count. It renders nothing if they count in full. */
export function ConflictBanner({ records }: { records: (DayEvent | Shift)[] }) {
  const formatters = useAppState(selectFormatters);
  const conflicts = useAppState(selectSchedule).conflicts.filter((conflict) =>
    records.some((record) => record === conflict.record),
  );
  return conflicts.length > 0 && <Banner message={describeConflicts(conflicts, formatters)} />;
}
