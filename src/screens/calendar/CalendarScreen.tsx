import ShareIcon from 'lucide-react-native/icons/share-2';
import { memo, useState } from 'react';

import { MissingScheduleBanner } from '@/components/MissingScheduleBanner';
import { ReviewBanner } from '@/components/ReviewBanner';
import { RotationLink } from '@/components/RotationLink';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Columns } from '@/components/ui/Section';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import { CalendarPanel } from './CalendarPanel';
import { CalendarPeriodProvider } from './CalendarPeriodProvider';
import { ComingUp } from './ComingUp';
import { ShareScheduleSheet } from './ShareScheduleSheet';
import { ViewSwitch } from './ViewSwitch';

export const CalendarScreen = memo(function CalendarScreen() {
  const today = useAppState(selectToday);
  const hasRotation = useAppState((state) => state.records.rotations.length > 0);
  const [isShareOpen, setIsShareOpen] = useState(false);
  return (
    <CalendarPeriodProvider>
      <Screen
        isTab
        allowsTwoColumns
        title="Calendar"
        headerActions={
          <>
            <ViewSwitch />
            {hasRotation && (
              <IconButton
                label="Share schedule"
                icon={ShareIcon}
                onPress={() => setIsShareOpen(true)}
              />
            )}
          </>
        }
      >
        <ReviewBanner />
        {!hasRotation && (
          <MissingScheduleBanner firstDay={today} consequence="no days are marked." />
        )}
        <Columns
          left={<CalendarPanel />}
          right={
            <>
              {hasRotation && <RotationLink />}
              <ComingUp />
            </>
          }
        />
        {isShareOpen && <ShareScheduleSheet onClose={() => setIsShareOpen(false)} />}
      </Screen>
    </CalendarPeriodProvider>
  );
});
