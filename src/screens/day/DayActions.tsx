import CarIcon from 'lucide-react-native/icons/car';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import SunIcon from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CREW_CHANGE_ICON, STATUS_ICONS } from '@/components/dayPresentation';
import type { IconComponent } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { toIsoDate } from '@/domain/dates';
import { joinDetails } from '@/domain/formatting';
import type { EventKind } from '@/domain/records/schedule';
import { findCrewChange } from '@/domain/schedule/crewChangeMoves';
import { canEndAbsence, listLoggableKinds } from '@/domain/schedule/dayRecords';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import { isCrewChangeDay } from '@/domain/schedule/schedule';
import { openRecord } from '@/hooks/navigation';
import { openCrewChange } from '@/hooks/scheduleNavigation';
import { endAbsence } from '@/store/actions/events';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

import type { DaySectionProps } from './dayCommands';

interface EventOption {
  kind: EventKind;
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** The initial `label` of the event. */
  label?: string;
}

const MAIN_OPTIONS: EventOption[] = [
  { kind: 'rideOver', title: 'Log ride-over' },
  { kind: 'homeEarly', title: 'Go home early' },
  { kind: 'sick', title: 'Sick day' },
];

const OTHER_OPTIONS: EventOption[] = [
  { kind: 'tradeOff', title: 'Trade days', subtitle: 'Take these off and work others' },
  { kind: 'tradeOn', title: 'Trade days', subtitle: 'Work these and take others off' },
  { kind: 'otherWork', title: 'Other work', subtitle: 'Another rate, position or boat' },
  { kind: 'paidAshore', title: 'School', label: 'School' },
  { kind: 'paidAshore', title: 'Travel', label: 'Travel', icon: CarIcon },
  { kind: 'paidAshore', title: 'Vacation', label: 'Vacation', icon: SunIcon },
];

function CrewChangeRow({ day, commands }: DaySectionProps) {
  const { formatDate, formatTime } = useAppState(selectFormatters);
  const crewChange = findCrewChange(useAppState(selectSchedule), day);
  if (!crewChange) return null;
  const { destination, time, move } = crewChange;
  return (
    <ListRow
      isCommand
      {...CREW_CHANGE_ICON}
      title="Move crew change"
      subtitle={joinDetails([
        DESTINATION_LABELS[destination],
        time && formatTime(time),
        move && `Moved from ${formatDate(move.scheduledDay, 'short')}`,
      ])}
      onPress={() => commands.openScreen(() => openCrewChange(day))}
    />
  );
}

/** The changes that the rules allow on the day. */
export function DayActions({ day, commands }: DaySectionProps) {
  const schedule = useAppState(selectSchedule);
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kinds = listLoggableKinds(schedule, day);
  if (kinds.length === 0 && !isCrewChangeDay(schedule, day)) return null;

  function openEventForm({ kind, label }: EventOption) {
    const date = toIsoDate(day);
    setIsSheetOpen(false);
    return commands.openScreen(() =>
      openRecord('event', undefined, { kind, from: date, day: date, ...(label && { label }) }),
    );
  }

  function renderOptions(options: EventOption[]) {
    return options
      .filter(({ kind }) => kinds.includes(kind))
      .map((option) => (
        <ListRow
          key={option.title}
          isCommand
          icon={option.icon ?? STATUS_ICONS[option.kind].icon}
          tone={STATUS_ICONS[option.kind].tone}
          title={option.title}
          subtitle={option.subtitle}
          onPress={() => openEventForm(option)}
        />
      ));
  }
  const otherRows = renderOptions(OTHER_OPTIONS);

  return (
    <>
      <RowGroup>
        {renderOptions(MAIN_OPTIONS)}
        {canEndAbsence(schedule, day) && (
          <ListRow
            isCommand
            {...STATUS_ICONS.on}
            title={day === today ? 'Back aboard today' : 'Back aboard this day'}
            subtitle="For the rest of the hitch"
            onPress={() =>
              commands.saveChange(endAbsence(day), `Back aboard on ${formatDate(day, 'short')}.`)
            }
          />
        )}
        <CrewChangeRow day={day} commands={commands} />
        {otherRows.length > 0 && (
          <ListRow
            icon={EllipsisIcon}
            title="Something else"
            onPress={() => {
              Keyboard.dismiss();
              setIsSheetOpen(true);
            }}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="Something else" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>{otherRows}</RowGroup>
        </Sheet>
      )}
    </>
  );
}
