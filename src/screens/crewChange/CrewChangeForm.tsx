import { z } from 'zod/v3';

import { DayGrid } from '@/components/calendar/DayGrid';
import { FormDateField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ShiftChoiceField } from '@/components/form/ShiftChoiceField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { DAYS_PER_WEEK, getDateParts, toDayNumber, type DayNumber } from '@/domain/dates';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import type { MonthGrid } from '@/domain/monthGrid';
import { canShift, type MovableCrewChange } from '@/domain/schedule/crewChangeMoves';
import { useChangeCompletion } from '@/hooks/scheduleNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { moveCrewChange, removeCrewChangeMove } from '@/store/actions/crewChanges';
import { useAppState } from '@/store/AppProvider';
import { selectFirstWeekday, selectFormatters, selectSchedule } from '@/store/selectors';

const WEEK_COUNT = 3;
const LABELS = {
  home: { title: 'Move relief', date: 'Relief date' },
  aboard: { title: 'Move next day on', date: 'Back aboard on' },
};

function createSchema(fields: FieldSchemas) {
  return z.object({ actualDate: fields.date, shiftsSchedule: z.boolean() });
}

/** Lays out the week of `day` between its neighbors, so that a near date is one tap in any month. */
function buildWeeksGrid(day: DayNumber, firstWeekday: number): MonthGrid {
  const column = (getDateParts(day).weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const from = day - column - DAYS_PER_WEEK;
  const range = { from, to: from + WEEK_COUNT * DAYS_PER_WEEK - 1 };
  return { range, leadingCellCount: 0, rowCount: WEEK_COUNT };
}

export function CrewChangeForm({ crewChange }: { crewChange: MovableCrewChange }) {
  const { day, destination, origin, move } = crewChange;
  const schedule = useAppState(selectSchedule);
  const firstWeekday = useAppState(selectFirstWeekday);
  const { formatDate, formatNearDate } = useAppState(selectFormatters);
  const { columnWidth } = useScreenLayout();
  const form = useRecordForm({
    createSchema,
    defaultValues: { actualDate: formatDate(day), shiftsSchedule: move?.shiftsSchedule ?? false },
    parentPath: '/',
    isLog: true,
    savedMessage: 'Crew change saved.',
    buildAction: (values) => moveCrewChange(day, values),
    onSaved: useChangeCompletion(null),
  });
  const { parsedValues, impact } = form;
  const scheduledDate = formatNearDate(move?.scheduledDay ?? day);

  return (
    <FormScreen
      form={form}
      title={LABELS[destination].title}
      subtitle={`${origin ? 'Scheduled' : 'Now set'} for ${scheduledDate}`}
      deletion={
        move
          ? {
              action: removeCrewChangeMove(day),
              verb: 'Remove',
              noun: 'move',
              message: 'The crew change goes back to your schedule.',
            }
          : undefined
      }
    >
      <FormDateField
        control={form.control}
        name="actualDate"
        label={LABELS[destination].date}
        initialDay={day}
      />
      <DayGrid
        grid={buildWeeksGrid(day, firstWeekday)}
        schedule={impact?.after.schedule ?? schedule}
        width={columnWidth}
        highlightedDay={parsedValues ? toDayNumber(parsedValues.actualDate) : day}
        testIdPrefix="move-to"
        onSelectDay={(selectedDay) => form.setField('actualDate', formatDate(selectedDay))}
      />
      {canShift(crewChange) && (
        <ShiftChoiceField
          shiftsSchedule={form.values.shiftsSchedule}
          onChange={(shiftsSchedule) => form.setField('shiftsSchedule', shiftsSchedule)}
        />
      )}
    </FormScreen>
  );
}
