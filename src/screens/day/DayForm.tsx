import { router } from 'expo-router';
import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { countDays, toIsoDate, type DayNumber, type DayRange } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { DAY_STATUS_LABELS } from '@/domain/schedule/labels';
import { getDayNote } from '@/domain/schedule/notes';
import { findStatusRun, planScheduleShift } from '@/domain/schedule/rotationChanges';
import { openRecord } from '@/hooks/navigation';
import { useUndoableDispatch, useUndoToast } from '@/hooks/useDispatch';
import { usePreviewSchedule, useReplacementConfirmation } from '@/hooks/useScheduleChange';
import { useAppState, useServices } from '@/providers/AppProvider';
import { combineActions } from '@/store/actions/action';
import { logOverride, removeOverrides, setDayNote } from '@/store/actions/days';
import { shiftSchedule } from '@/store/actions/rotations';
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
  const { formatDate, formatIsoDate, formatRange } = useAppState(selectFormatters);
  const previewSchedule = usePreviewSchedule();
  const getReplacementConfirmation = useReplacementConfirmation();
  const dispatchWithUndo = useUndoableDispatch();
  const showUndoToast = useUndoToast();

  const records = useAppState((state) => state.records);
  const schedule = useAppState(selectSchedule);
  const date = toIsoDate(day);
  const calendarPath = `/calendar?month=${date.slice(0, 7)}`;
  const override = records.overrides.find((candidate) => candidate.date === date);
  const conflict = schedule.flagged.find((flagged) => flagged.override === override);
  const activeOverride = conflict ? undefined : override;
  const run = activeOverride && activeOverride.kind !== 'homeEarly' && findStatusRun(schedule, day);

  function planShift({ kind, lastDate, shiftsSchedule }: DayFormOutput) {
    const preview =
      kind && shiftsSchedule && previewSchedule(logOverride({ kind, date, lastDate }));
    return preview ? planScheduleShift(preview, day) : null;
  }

  function returnToCalendar() {
    haptics.signalSuccess();
    router.dismissTo(calendarPath);
  }

  const form = useRecordForm({
    createSchema: createDayFormSchema,
    defaultValues: {
      kind: activeOverride?.kind ?? null,
      lastDate: '',
      returnDate: formatIsoDate(activeOverride?.returnDate),
      shiftsSchedule: false,
      note: getDayNote(records, date),
    },
    parentPath: calendarPath,
    buildAction(values) {
      const { kind, lastDate, returnDate, note } = values;
      const actions = [setDayNote(date, note)];
      if (kind) actions.push(logOverride({ kind, date, lastDate, returnDate }));
      if (planShift(values)) actions.push(shiftSchedule(date));
      return combineActions(...actions);
    },
    getConfirmation(values) {
      const shift = planShift(values);
      return shift && getReplacementConfirmation(shift.effectiveFrom);
    },
    onSaved(_values, before) {
      showUndoToast(`${formatDate(day, 'short')} saved.`, before);
      returnToCalendar();
    },
  });

  function removeRange({ from, to }: DayRange) {
    const action = combineActions(
      setDayNote(date, form.values.note),
      removeOverrides(toIsoDate(from), toIsoDate(to)),
    );
    if (!dispatchWithUndo(action, 'Override removed.')) return;
    form.allowLeaving();
    returnToCalendar();
  }

  return (
    <FormScreen
      form={form}
      title={formatDate(day, 'weekdayYear')}
      subtitle={formatDistance(day - today)}
    >
      <DaySummary day={day} />
      {conflict && (
        <Banner
          message={`“${DAY_STATUS_LABELS[conflict.override.kind]}” is logged here but isn’t counted. ${conflict.reason}`}
        />
      )}
      {!conflict && <OverrideFields form={form} day={day} schedule={schedule} />}
      {override && (
        <Button label="Remove override" onPress={() => removeRange({ from: day, to: day })} />
      )}
      {run && countDays(run) > 1 && (
        <Button label={`Remove ${formatRange(run, 'short')}`} onPress={() => removeRange(run)} />
      )}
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
