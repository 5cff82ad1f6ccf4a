import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { DayNumber } from '@/domain/dates';
import { useRotationExtension } from '@/hooks/useRotationExtension';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule } from '@/store/selectors';

import { Banner } from './ui/Banner';

interface MissingScheduleBannerProps {
  /** The first day that the screen's figures cover. */
  firstDay: DayNumber;
  /** Completes "…, so". */
  consequence: string;
  otherActions?: ComponentProps<typeof Banner>['actions'];
}

/** Appears if `firstDay` is before the first rotation, and offers to extend that rotation back. */
export function MissingScheduleBanner({
  firstDay,
  consequence,
  otherActions = [],
}: MissingScheduleBannerProps) {
  const [firstCycle] = useAppState(selectSchedule).cycles;
  const { formatDate } = useAppState(selectFormatters);
  const extensionActions = useRotationExtension(firstDay);

  if (!firstCycle) {
    const setupAction = { label: 'Set up rotation', onPress: () => router.navigate('/onboarding') };
    return (
      <Banner
        message={`You have no rotation yet, so ${consequence}`}
        actions={[setupAction, ...otherActions]}
      />
    );
  }
  if (firstDay >= firstCycle.from) return null;

  return (
    <Banner
      message={`Your schedule starts on ${formatDate(firstCycle.from)}, so ${consequence}`}
      actions={[...extensionActions, ...otherActions]}
    />
  );
}
