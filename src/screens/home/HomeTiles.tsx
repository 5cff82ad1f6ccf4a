import { router } from 'expo-router';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';

import { STATUS_ICONS } from '@/components/dayPresentation';
import { EqualRow } from '@/components/ui/EqualRow';
import { StatTile } from '@/components/ui/StatTile';
import { getDateParts, getYearRange, type DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import { countDaysByLocation } from '@/domain/schedule/locationIntervals';
import { openCrewChange } from '@/hooks/scheduleNavigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

/** The crew change after `nextCrewChangeDay`, which the hitch card shows, and the year's days. */
export function HomeTiles({ nextCrewChangeDay }: { nextCrewChangeDay: DayNumber | null }) {
  const today = useAppState(selectToday);
  const schedule = useAppState(selectSchedule);
  const { formatDate } = useAppState(selectFormatters);
  const { year } = getDateParts(today);
  const yearRange = getYearRange(year);
  const pastCount = countDaysByLocation(schedule, { ...yearRange, to: today }).aboard;
  const futureCount = countDaysByLocation(schedule, { ...yearRange, from: today + 1 }).aboard;

  function renderFollowingCrewChange(fromDay: DayNumber) {
    const status = getHitchStatus(schedule, fromDay);
    if (!status || status.crewChangeDay === null) return null;
    const day = status.crewChangeDay;
    const isRelief = status.location === 'aboard';
    return (
      <StatTile
        {...STATUS_ICONS[isRelief ? 'off' : 'on']}
        label={DESTINATION_LABELS[isRelief ? 'home' : 'aboard']}
        value={formatDate(day, 'short')}
        detail={`After ${formatCount(day - fromDay, 'day')} ${isRelief ? 'on' : 'off'}`}
        onPress={() => openCrewChange(day)}
      />
    );
  }

  return (
    <EqualRow>
      {nextCrewChangeDay !== null && renderFollowingCrewChange(nextCrewChangeDay)}
      <StatTile
        icon={CalendarDaysIcon}
        label="This year"
        value={`${formatCount(pastCount, 'day')} on`}
        detail={`${futureCount} more scheduled`}
        onPress={() => router.navigate(`/calendar?year=${year}`)}
      />
    </EqualRow>
  );
}
