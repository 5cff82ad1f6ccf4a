import { router } from 'expo-router';

import { formatCount } from '@/domain/formatting';
import { groupConflicts } from '@/domain/schedule/conflictGroups';
import { useAppState } from '@/store/AppProvider';
import { selectConflicts } from '@/store/selectors';

import { Banner } from './ui/Banner';

export function ReviewBanner() {
  const conflictCount = groupConflicts(useAppState(selectConflicts)).size;
  if (conflictCount === 0) return null;
  return (
    <Banner
      message={formatCount(
        conflictCount,
        'record no longer fits and isn’t fully counted.',
        'records no longer fit and aren’t fully counted.',
      )}
      actions={[{ label: 'Review', onPress: () => router.navigate('/review') }]}
    />
  );
}
