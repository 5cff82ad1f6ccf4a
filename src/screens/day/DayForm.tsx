import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import { z } from 'zod/v3';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Button } from '@/components/ui/Button';
import { toIsoDate, type DayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { noteSchema } from '@/domain/records/primitives';
import { getDayNote } from '@/domain/schedule/notes';
import { openRecord } from '@/hooks/navigation';
import { getCalendarPath, useChangeCompletion } from '@/hooks/scheduleNavigation';
import { useEdit } from '@/hooks/useEdit';
import { combineActions } from '@/store/actions/action';
import { setDayNote } from '@/store/actions/notes';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { DayActions } from './DayActions';
import type { DayCommands } from './dayCommands';
import { DayRecordCards } from './DayRecordCards';
import { DaySummary } from './DaySummary';

function createSchema() {
  return z.object({ note: noteSchema });
}

function formatDistance(dayOffset: number): string {
  if (dayOffset === 0) return 'Today';
  const distance = formatCount(Math.abs(dayOffset), 'day');
  return dayOffset > 0 ? `In ${distance}` : `${distance} ago`;
}

export function DayForm({ day }: { day: DayNumber }) {
  const today = useAppState(selectToday);
  const notes = useAppState((state) => state.records.notes);
  const { formatDate } = useAppState(selectFormatters);
  const { tryEdit } = useEdit();
  const completeChange = useChangeCompletion(day);
  const date = toIsoDate(day);

  const form = useRecordForm({
    createSchema,
    defaultValues: { note: getDayNote(notes, date) },
    parentPath: getCalendarPath(day),
    isLog: true,
    savedMessage: 'Note saved.',
    buildAction: ({ note }) => setDayNote(date, note),
    onSaved: completeChange,
  });
  const noteAction = form.isDirty ? setDayNote(date, form.values.note) : null;

  const commands: DayCommands = {
    async openScreen(navigate) {
      if (noteAction) {
        if (!(await tryEdit(noteAction, { isLog: true, message: 'Note saved.' }))) return;
        form.markSaved();
      }
      navigate();
    },
    async saveChange(action, message) {
      const combined = noteAction ? combineActions(noteAction, action) : action;
      if (!(await tryEdit(combined, { isLog: true, message }))) return;
      form.allowLeaving();
      completeChange();
    },
  };

  return (
    <FormScreen
      form={form}
      title={formatDate(day, 'weekdayYear')}
      subtitle={formatDistance(day - today)}
      hasSubmitButton={form.isDirty}
    >
      <DaySummary day={day} commands={commands} />
      <DayRecordCards day={day} commands={commands} />
      <DayActions day={day} commands={commands} />
      <FormTextField control={form.control} name="note" label="Note" multiline />
      <Button
        label="Add a personal date"
        icon={CalendarHeartIcon}
        variant="plain"
        onPress={() => commands.openScreen(() => openRecord('personal-date', undefined, { date }))}
      />
    </FormScreen>
  );
}
