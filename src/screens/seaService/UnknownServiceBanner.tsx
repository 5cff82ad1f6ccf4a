import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import type { DayRange } from '@/domain/dates';
import { describeUnknownRanges } from '@/domain/seaService/coverage';
import { openRecord } from '@/hooks/navigation';
import { useRotationExtension } from '@/hooks/useRotationExtension';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule } from '@/store/selectors';

const ADD_LETTER_ACTION = { label: 'Add those days', onPress: () => openRecord('letter') };
const SETUP_ACTION = { label: 'Set up rotation', onPress: () => router.navigate('/onboarding') };

/** Asks about dates that have no schedule and no letter. */
export function UnknownServiceBanner({ unknownRanges }: { unknownRanges: DayRange[] }) {
  const [firstCycle] = useAppState(selectSchedule).cycles;
  const notice = describeUnknownRanges(unknownRanges, useAppState(selectFormatters));
  const adjacentRange = unknownRanges.find(({ to }) => to + 1 === firstCycle?.from);
  const extensionActions = useRotationExtension(adjacentRange?.from ?? Infinity);
  if (!notice) return null;
  return (
    <Banner
      message={`${notice} Were you at sea then?`}
      actions={[ADD_LETTER_ACTION, ...(firstCycle ? extensionActions : [SETUP_ACTION])]}
    />
  );
}
