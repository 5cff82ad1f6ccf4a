import { router } from 'expo-router';
import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ImpactPreview } from '@/components/form/ImpactPreview';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { addDaysToDate, toDayNumber, toIsoDate, type DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { getDayNote } from '@/domain/schedule/notes';
import { resolveDay } from '@/domain/schedule/schedule';
import { openRecord } from '@/hooks/navigation';
import { useEdit } from '@/hooks/useEdit';
import { combineActions, removeItem, type RecordsAction } from '@/store/actions/action';
import { removeEvent, saveEvent, saveShift } from '@/store/actions/events';
import { setDayNote } from '@/store/actions/notes';
import { useAppState, useServices } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

import { createDayFormSchema, type DayFormOutput } from './dayFormSchema';
import { DaySummary } from './DaySummary';
import { OverrideFields } from './OverrideFields';

function formatDistance(dayOffset: number): string {
  if (dayOffset === 0) return 'Today';
  const distance = formatCount(Math.abs(dayOffset), 'day');
  return dayOffset > 0 ? `In ${distance}` : `${distance} ago`;
}

export function DayForm({ day }: { day: DayNumber }) {
  const { haptics } = useServices();
  const today = useAppState(selectToday);
  const { formatDate, formatIsoDate } = useAppState(selectFormatters);
  const { tryEdit } = useEdit();

  const notes = useAppState((state) => state.records.notes);
  const schedule = useAppState(selectSchedule);
  const date = toIsoDate(day);
  const calendarPath = `/calendar?month=${date.slice(0, 7)}`;
  const { status, event, ...resolved } = resolveDay(schedule, day);
  const shift = event || resolved.absence ? null : resolved.shift;
  const conflict = schedule.conflicts.find(({ days }) => days.includes(day));
  const from = event?.from ?? shift?.scheduledDate ?? date;
  const to = shift ? addDaysToDate(shift.actualDate, -1) : event?.to;
  const canShift =
    resolveDay(schedule, toDayNumber(from) - 1).scheduledStatus === 'on' &&
    resolveDay(schedule, toDayNumber(from)).scheduledStatus === 'off';
  const eventRemovals = event ? [removeEvent(event.id)] : [];
  const shiftRemovals = shift ? [removeItem('shifts', shift.id)] : [];

  function listChangeActions({
    kind,
    lastDate,
    returnDate,
    shiftsSchedule,
  }: DayFormOutput): RecordsAction[] {
    if (!kind) return [];
    if (kind === 'rideOver' && shiftsSchedule) {
      const actualDate = addDaysToDate(lastDate ?? from, 1);
      return [
        ...eventRemovals,
        saveShift({ id: shift?.id, destination: 'home', scheduledDate: from, actualDate }),
      ];
    }
    const to =
      kind === 'homeEarly' ? returnDate && addDaysToDate(returnDate, -1) : (lastDate ?? from);
    return [...shiftRemovals, saveEvent({ id: event?.id, kind, from, to })];
  }

  function returnToCalendar() {
    haptics.signalSuccess();
    router.dismissTo(calendarPath);
  }

  const form = useRecordForm({
    createSchema: createDayFormSchema,
    defaultValues: {
      kind: shift ? 'rideOver' : (event?.kind ?? null),
      lastDate: to === from ? '' : formatIsoDate(to),
      returnDate: formatIsoDate(to && addDaysToDate(to, 1)),
      shiftsSchedule: shift !== null,
      note: getDayNote(notes, date),
    },
    parentPath: calendarPath,
    isLog: true,
    savedMessage: `${formatDate(day, 'short')} saved.`,
    buildAction: (values) =>
      combineActions(setDayNote(date, values.note), ...listChangeActions(values)),
    onSaved: returnToCalendar,
  });

  async function removeChange() {
    const action = combineActions(
      setDayNote(date, form.values.note),
      ...eventRemovals,
      ...shiftRemovals,
    );
    if (!(await tryEdit(action, { isLog: true, message: 'Override removed.' }))) return;
    form.allowLeaving();
    returnToCalendar();
  }

  return (
    <FormScreen
      form={form}
      hasOwnPreview
      title={formatDate(day, 'weekdayYear')}
      subtitle={formatDistance(day - today)}
    >
      <DaySummary day={day} />
      {conflict && <Banner message={`A change logged here isn’t counted. ${conflict.reason}`} />}
      <OverrideFields form={form} day={day} status={status} canShift={canShift} />
      {form.impact && <ImpactPreview impact={form.impact} />}
      {(event || shift) && <Button label="Remove override" onPress={removeChange} />}
      <FormTextField control={form.control} name="note" label="Note" multiline />
      <Button
        label="Add a personal date"
        icon={CalendarHeartIcon}
        variant="plain"
        onPress={() => openRecord('personal-date', undefined, { date })}
      />
    </FormScreen>
  );
}
