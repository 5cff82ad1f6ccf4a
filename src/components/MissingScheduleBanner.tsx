import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { DayNumber } from '@/domain/dates';
import { openRecord } from '@/hooks/navigation';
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

/** Appears if `firstDay` has no schedule, and offers to extend the next rotation back. */
export function MissingScheduleBanner({
  firstDay,
  consequence,
  otherActions = [],
}: MissingScheduleBannerProps) {
  const { cycles } = useAppState(selectSchedule);
  const { formatDate } = useAppState(selectFormatters);
  const extensionActions = useRotationExtension(firstDay);

  if (cycles.length === 0) {
    const setupAction = { label: 'Set up rotation', onPress: () => router.navigate('/onboarding') };
    return (
      <Banner
        message={`You have no rotation yet, so ${consequence}`}
        actions={[setupAction, ...otherActions]}
      />
    );
  }
  const nextCycle = cycles.find(({ to }) => to >= firstDay);
  if (!nextCycle || firstDay >= nextCycle.from) return null;

  const correctRotation = () => openRecord('rotation', nextCycle.rotation.id);
  const actions =
    nextCycle === cycles[0]
      ? extensionActions
      : [{ label: 'Correct rotation', onPress: correctRotation }];

  return (
    <Banner
      message={`Your schedule starts on ${formatDate(nextCycle.from)}, so ${consequence}`}
      actions={[...actions, ...otherActions]}
    />
  );
}
