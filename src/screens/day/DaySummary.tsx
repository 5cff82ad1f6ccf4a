import { router } from 'expo-router';
import { memo } from 'react';

import { MARK_ICONS, STATUS_ICONS, LOCATION_BADGES } from '@/components/dayPresentation';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { toIsoDate, type DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { joinDetails } from '@/domain/formatting';
import { listCalendarMarks } from '@/domain/planning/calendarMarks';
import { getDayLocation } from '@/domain/planning/occasions';
import { isAboard } from '@/domain/schedule/dayKinds';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { DAY_STATUS_LABELS, formatDayCount } from '@/domain/schedule/labels';
import { resolveDay } from '@/domain/schedule/schedule';
import { findVesselOn } from '@/domain/seaService/serviceLog';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectPayLedger, selectServiceLog, selectShowHolidays } from '@/store/selectors';

function getMarkHandler({ kind, day, recordId }: DayMark): (() => void) | undefined {
  if (kind === 'payday') return () => router.navigate(`/check/${toIsoDate(day)}`);
  if (kind === 'expiry') return () => openRecord('credential', recordId);
  if (kind === 'personal') return () => openRecord('personal-date', recordId);
  return undefined;
}

export const DaySummary = memo(function DaySummary({ day }: { day: DayNumber }) {
  const records = useAppState((state) => state.records);
  const log = useAppState(selectServiceLog);
  const marks = listCalendarMarks(
    records,
    useAppState(selectPayLedger),
    useAppState(selectShowHolidays),
    { from: day, to: day },
  );
  const { schedule } = log;
  const { status, scheduledStatus } = resolveDay(schedule, day);
  const hitchStatus = getHitchStatus(schedule, day);
  const details = [
    hitchStatus && hitchStatus.location !== 'waiting'
      ? formatDayCount(hitchStatus)
      : 'No rotation covers this day.',
    isAboard(status) && findVesselOn(log, day)?.name,
    status !== scheduledStatus && `Scheduled ${DAY_STATUS_LABELS[scheduledStatus].toLowerCase()}`,
  ];

  return (
    <RowGroup>
      <ListRow
        {...STATUS_ICONS[status]}

        title={DAY_STATUS_LABELS[status]}
        badge={
          getDayLocation(schedule, day) === 'crewChange' ? LOCATION_BADGES.crewChange : undefined
        }
        subtitle={joinDetails(details)}
      />
      {marks
        .filter((mark) => mark.kind !== 'note')
        .map((mark, index) => (
          <ListRow
            key={index}
            {...MARK_ICONS[mark.kind]}
            title={mark.label}
            onPress={getMarkHandler(mark)}
          />
        ))}
    </RowGroup>
  );
});
