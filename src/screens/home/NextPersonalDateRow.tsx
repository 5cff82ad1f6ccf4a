import { router } from 'expo-router';

import { MARK_ICONS, LOCATION_BADGES } from '@/components/dayPresentation';
import { ListRow } from '@/components/ui/ListRow';
import { findNextPersonalDate, getDayLocation } from '@/domain/planning/occasions';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

export function NextPersonalDateRow() {
  const schedule = useAppState(selectSchedule);
  const personalDates = useAppState((state) => state.records.personalDates);
  const { formatNearDate } = useAppState(selectFormatters);
  const next = findNextPersonalDate(personalDates, useAppState(selectToday));
  if (!next) return null;
  return (
    <ListRow
      {...MARK_ICONS.personal}
      title={next.name}
      badge={LOCATION_BADGES[getDayLocation(schedule, next.day)]}
      subtitle={formatNearDate(next.day)}
      onPress={() => router.navigate('/personal-dates')}
    />
  );
}
