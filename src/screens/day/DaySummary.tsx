import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { MARK_ICONS, STATUS_ICONS } from '@/components/dayPresentation';
import { IconTile } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { toIsoDate, type DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { joinDetails } from '@/domain/formatting';
import { listCalendarMarks } from '@/domain/planning/calendarMarks';
import { isAboard } from '@/domain/schedule/dayKinds';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { DAY_STATUS_LABELS, formatDayCount } from '@/domain/schedule/labels';
import { isCrewChangeDay, resolveDay } from '@/domain/schedule/schedule';
import { findVesselOn } from '@/domain/seaService/serviceLog';
import { openRecord } from '@/hooks/navigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/store/AppProvider';
import { selectPayLedger, selectServiceLog, selectShowHolidays } from '@/store/selectors';

import type { DaySectionProps } from './dayCommands';

function getMarkNavigation({ kind, day, recordId }: DayMark): (() => void) | undefined {
  if (kind === 'payday') return () => router.navigate(`/check/${toIsoDate(day)}`);
  if (kind === 'expiry') return () => openRecord('credential', recordId);
  if (kind === 'personal') return () => openRecord('personal-date', recordId);
  return undefined;
}

function DayHeading({ day }: { day: DayNumber }) {
  const log = useAppState(selectServiceLog);
  const { isStacked } = useScreenLayout();
  const { status, scheduledStatus } = resolveDay(log.schedule, day);
  const hitchStatus = getHitchStatus(log.schedule, day);
  const details = joinDetails([
    hitchStatus && hitchStatus.location !== 'waiting' && formatDayCount(hitchStatus),
    isCrewChangeDay(log.schedule, day) && 'Crew-change day',
    status === 'none' && 'No rotation covers this day.',
    isAboard(status) && findVesselOn(log, day)?.name,
    status !== scheduledStatus && `Scheduled ${DAY_STATUS_LABELS[scheduledStatus].toLowerCase()}`,
  ]);
  return (
    <View accessible className="flex-row items-center gap-3 p-4">
      {!isStacked && <IconTile {...STATUS_ICONS[status]} size="large" />}
      <View className="flex-1">
        <Text size="title">{DAY_STATUS_LABELS[status]}</Text>
        {!!details && (
          <Text size="small" color="secondary">
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}

export function DaySummary({ day, commands }: DaySectionProps) {
  const records = useAppState((state) => state.records);
  const ledger = useAppState(selectPayLedger);
  const showHolidays = useAppState(selectShowHolidays);
  const marks = useMemo(
    () => listCalendarMarks(records, ledger, showHolidays, { from: day, to: day }),
    [records, ledger, showHolidays, day],
  );

  function renderMark(mark: DayMark, index: number) {
    const navigate = getMarkNavigation(mark);
    return (
      <ListRow
        key={index}
        {...MARK_ICONS[mark.kind]}
        title={mark.label}
        onPress={navigate && (() => commands.openScreen(navigate))}
      />
    );
  }

  return (
    <RowGroup>
      <DayHeading day={day} />
      {marks.filter(({ kind }) => kind !== 'note').map(renderMark)}
    </RowGroup>
  );
}
