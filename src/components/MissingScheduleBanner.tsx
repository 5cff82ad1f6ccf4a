import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { toIsoDate, type DayNumber } from '@/domain/dates';
import { formatRotation } from '@/domain/schedule/labels';
import { useEdit } from '@/hooks/useEdit';
import { extendRotationBack } from '@/store/actions/rotations';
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
  const { tryEdit } = useEdit();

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

  const extendRotation = () => {
    const confirmation = {
      title: 'Extend your rotation back?',
      message: `This counts you as working ${formatRotation(firstCycle.rotation)} since ${formatDate(firstDay)}. For another date, correct the rotation in Settings.`,
      confirmLabel: 'Extend',
    };
    return tryEdit(extendRotationBack(toIsoDate(firstDay)), { confirmation });
  };
  return (
    <Banner
      message={`Your schedule starts on ${formatDate(firstCycle.from)}, so ${consequence}`}
      actions={[{ label: 'Extend rotation back', onPress: extendRotation }, ...otherActions]}
    />
  );
}
