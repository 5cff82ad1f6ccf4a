import CalendarMinusIcon from 'lucide-react-native/icons/calendar-minus';
import TrashIcon from 'lucide-react-native/icons/trash';

import { CREW_CHANGE_ICON, STATUS_ICONS } from '@/components/dayPresentation';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { countDays, toDayNumber, toIsoDate, type DayRange } from '@/domain/dates';
import { formatCount, joinDetails, type Formatters } from '@/domain/formatting';
import { toCents } from '@/domain/pay/money';
import type { DayEvent, Shift } from '@/domain/records/schedule';
import {
  canRemoveRecordDay,
  findRecordRange,
  listDayRecords,
  type ScheduleRecord,
} from '@/domain/schedule/dayRecords';
import { getEventName } from '@/domain/schedule/labels';
import { findVessel, type ServiceLog } from '@/domain/seaService/serviceLog';
import { openRecord } from '@/hooks/navigation';
import { removeRecordDay, removeScheduleRecord } from '@/store/actions/scheduleRecords';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectServiceLog } from '@/store/selectors';

import type { DaySectionProps } from './dayCommands';

function presentEvent(event: DayEvent, log: ServiceLog, { formatMoney }: Formatters) {
  return {
    route: 'event' as const,
    ...STATUS_ICONS[event.kind],
    title: getEventName(event),
    details: [
      event.rate && `${formatMoney(toCents(event.rate))} a day`,
      findVessel(log, event.service)?.name,
      event.service?.position,
    ],
  };
}

function presentShift(shift: Shift, rideOverRange: DayRange | null, { formatDate }: Formatters) {
  if (rideOverRange) {
    const title = getEventName({ kind: 'rideOver' });
    return {
      route: 'late-relief' as const,
      ...STATUS_ICONS.rideOver,
      title,
      details: ['Schedule shifted'],
    };
  }
  const dates = [shift.scheduledDate, shift.actualDate].map((date) =>
    formatDate(toDayNumber(date), 'short'),
  );
  const details = [dates.join(' to ')];
  return { route: 'shift' as const, ...CREW_CHANGE_ICON, title: 'Moved crew change', details };
}

interface RecordCardProps extends DaySectionProps {
  entry: ScheduleRecord;
  /** True for the record that decides the day, which can be removed without opening it. */
  isPrimary: boolean;
}

function RecordCard({ day, commands, entry, isPrimary }: RecordCardProps) {
  const log = useAppState(selectServiceLog);
  const formatters = useAppState(selectFormatters);
  const range = findRecordRange(log.schedule, entry);
  const dayCount = range ? countDays(range) : 0;
  const isConflicting = log.schedule.conflicts.some(
    ({ record, days }) => record === entry.record && days.includes(day),
  );
  const { route, details, ...row } =
    entry.key === 'events'
      ? presentEvent(entry.record, log, formatters)
      : presentShift(entry.record, range, formatters);
  const isTrade = entry.key === 'events' && entry.record.tradeId !== null;
  const rangeScope = dayCount > 1 ? 'Every day of it' : undefined;

  return (
    <RowGroup>
      <ListRow
        {...row}
        badge={isConflicting ? { label: 'Not counted', tone: 'warning' } : undefined}
        subtitle={joinDetails([
          range && formatters.formatRange(range, 'short'),
          dayCount > 1 && formatCount(dayCount, 'day'),
          ...details,
        ])}
        value="Edit"
        onPress={() =>
          commands.openScreen(() => openRecord(route, entry.record.id, { day: toIsoDate(day) }))
        }
      />
      {isPrimary && canRemoveRecordDay(log.schedule, entry, day) && (
        <ListRow
          icon={CalendarMinusIcon}
          title="Take out this day"
          onPress={() =>
            commands.saveChange(
              removeRecordDay(entry, day),
              `${formatters.formatDate(day, 'short')} taken out.`,
            )
          }
        />
      )}
      {isPrimary && (
        <ListRow
          isCommand
          icon={TrashIcon}
          title="Remove override"
          subtitle={isTrade ? 'Both sides of the trade' : rangeScope}
          onPress={() => commands.saveChange(removeScheduleRecord(entry), 'Override removed.')}
        />
      )}
    </RowGroup>
  );
}

/** One card for each logged change that applies to the day. */
export function DayRecordCards({ day, commands }: DaySectionProps) {
  const events = useAppState((state) => state.records.events);
  return listDayRecords(useAppState(selectSchedule), events, day).map((entry, index) => (
    <RecordCard
      key={`${entry.key} ${entry.record.id}`}
      day={day}
      commands={commands}
      entry={entry}
      isPrimary={index === 0}
    />
  ));
}
