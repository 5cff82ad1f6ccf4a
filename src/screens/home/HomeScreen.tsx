import { Redirect, router } from 'expo-router';
import AnchorIcon from 'lucide-react-native/icons/anchor';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { memo } from 'react';

import { ReviewBanner } from '@/components/ReviewBanner';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Columns } from '@/components/ui/Section';
import { hasUserRecords } from '@/domain/records';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

import { HitchCard } from './HitchCard';
import { HomeRows } from './HomeRows';
import { HomeTiles } from './HomeTiles';
import { BackToWorkButton, CrewChangeToday } from './TodayActions';

export const HomeScreen = memo(function HomeScreen() {
  const today = useAppState(selectToday);
  const hasRecords = useAppState((state) => hasUserRecords(state.records));
  const status = getHitchStatus(useAppState(selectSchedule), today);
  const { formatDate } = useAppState(selectFormatters);
  if (!hasRecords) return <Redirect href="/onboarding" />;

  const headerActions = (
    <>
      <IconButton
        label="Discharge calculator"
        icon={AnchorIcon}
        onPress={() => router.navigate('/discharge')}
      />
      <IconButton
        label="Settings"
        icon={SettingsIcon}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  const hitch = status ? (
    <>
      <CrewChangeToday />
      <HitchCard status={status} />
      <HomeTiles nextCrewChangeDay={status.crewChangeDay} />
      <BackToWorkButton />
    </>
  ) : (
    <EmptyState
      icon={RepeatIcon}
      title="No rotation yet"
      message="Set your days on and off to see when relief comes."
    >
      <Button
        label="Set up rotation"
        variant="primary"
        onPress={() => router.navigate('/onboarding')}
      />
    </EmptyState>
  );

  return (
    <Screen
      isTab
      allowsTwoColumns
      title="Hitchlight"
      subtitle={formatDate(today, 'weekdayYear')}
      headerActions={headerActions}
    >
      <ReviewBanner />
      <Columns left={hitch} right={<HomeRows />} />
    </Screen>
  );
});
