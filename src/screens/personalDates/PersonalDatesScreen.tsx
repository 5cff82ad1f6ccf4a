import PlusIcon from 'lucide-react-native/icons/plus';

import { LOCATION_BADGES, MARK_ICONS } from '@/components/dayPresentation';
import type { BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/domain/formatting';
import { getDayLocation } from '@/domain/planning/occasions';
import { sortPersonalDates, type PersonalDateOccurrence } from '@/domain/planning/personalDates';
import { goBack, openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

const PASSED_BADGE: BadgeProps = { label: 'Passed', tone: 'neutral' };

function addPersonalDate() {
  openRecord('personal-date');
}

function PersonalDateRow({ personalDate, day }: PersonalDateOccurrence) {
  const schedule = useAppState(selectSchedule);
  const { formatNearDate } = useAppState(selectFormatters);
  const hasPassed = day < useAppState(selectToday);
  return (
    <ListRow
      icon={MARK_ICONS.personal.icon}
      tone={hasPassed ? 'neutral' : MARK_ICONS.personal.tone}
      title={personalDate.name}
      badge={hasPassed ? PASSED_BADGE : LOCATION_BADGES[getDayLocation(schedule, day)]}
      subtitle={joinDetails([formatNearDate(day), personalDate.year === null && 'Every year'])}
      onPress={() => openRecord('personal-date', personalDate.id)}
    />
  );
}

export function PersonalDatesScreen() {
  const personalDates = useAppState((state) => state.records.personalDates);
  const today = useAppState(selectToday);
  const isEmpty = personalDates.length === 0;
  return (
    <Screen
      isList={!isEmpty}
      title="Personal dates"
      onBack={() => goBack('/settings')}
      headerActions={
        !isEmpty && (
          <Button
            label="Add"
            aria-label="Add a personal date"
            icon={PlusIcon}
            variant="primary"
            onPress={addPersonalDate}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={MARK_ICONS.personal.icon}
          title="No personal dates yet"
          message="Add birthdays, anniversaries and appointments to see whether you’ll be home for them."
        >
          <Button label="Add a personal date" variant="primary" onPress={addPersonalDate} />
        </EmptyState>
      ) : (
        <CardList
          items={sortPersonalDates(personalDates, today)}
          getKey={({ personalDate }) => personalDate.id}
          renderItem={(occurrence) => <PersonalDateRow {...occurrence} />}
        />
      )}
    </Screen>
  );
}
