import { router } from 'expo-router';

import { formatCount } from '@/domain/formatting';
import { useAppState } from '@/providers/AppProvider';
import { selectSchedule } from '@/store/selectors';

import { Banner } from './ui/Banner';

export function ReviewBanner() {
  const flaggedCount = useAppState((state) => selectSchedule(state).flagged.length);
  if (flaggedCount === 0) return null;
  return (
    <Banner
      message={formatCount(
        flaggedCount,
        'logged day no longer fits your schedule and isn’t counted.',
        'logged days no longer fit your schedule and aren’t counted.',
      )}
      actions={[{ label: 'Review', onPress: () => router.navigate('/review') }]}
    />
  );
}
