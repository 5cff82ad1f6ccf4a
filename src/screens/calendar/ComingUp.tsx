import { router } from 'expo-router';
import { useState } from 'react';

import { MARK_ICONS, STATUS_ICONS, LOCATION_BADGES } from '@/components/dayPresentation';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { listExpiries } from '@/domain/credentials';
import { getNextTwelveMonths, toIsoDate } from '@/domain/dates';
import { getDayLocation, listOccasions } from '@/domain/planning/occasions';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import { openCrewChange } from '@/hooks/scheduleNavigation';
import { useOccasionSources } from '@/hooks/useOccasionSources';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

const COLLAPSED_ROW_COUNT = 6;
const CREW_CHANGE_ROWS = {
  home: { title: DESTINATION_LABELS.home, ...STATUS_ICONS.off },
  aboard: { title: DESTINATION_LABELS.aboard, ...STATUS_ICONS.on },
};

export function ComingUp() {
  const schedule = useAppState(selectSchedule);
  const range = getNextTwelveMonths(useAppState(selectToday));
  const sources = useOccasionSources();
  const credentials = useAppState((state) => state.records.credentials);
  const { formatNearDate } = useAppState(selectFormatters);
  const [isExpanded, setIsExpanded] = useState(false);

  const events = [
    ...listCrewChanges(schedule, range).map(({ day, destination }) => ({
      day,
      ...CREW_CHANGE_ROWS[destination],
      onPress: () => openCrewChange(day),
    })),
    ...listOccasions(sources, range).map(({ day, kind, label }) => ({
      day,
      title: label,
      ...MARK_ICONS[kind],
    })),
    ...listExpiries(credentials, range).map(({ day, credential }) => ({
      day,
      title: `${credential.name} expires`,
      ...MARK_ICONS.expiry,
    })),
  ].sort((left, right) => left.day - right.day);
  if (events.length === 0) return null;

  return (
    <Section title="Coming up">
      <RowGroup>
        {events
          .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
          .map(({ day, ...row }, index) => (
            <ListRow
              key={index}
              subtitle={formatNearDate(day)}
              badge={LOCATION_BADGES[getDayLocation(schedule, day)]}
              onPress={() => router.navigate(`/day/${toIsoDate(day)}`)}
              {...row}
            />
          ))}
      </RowGroup>
      {events.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : 'Show all 12 months'}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
