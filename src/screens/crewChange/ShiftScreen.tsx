import { z } from 'zod/v3';

import { FormDateField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import type { Shift } from '@/domain/records/schedule';
import { DESTINATION_LABELS } from '@/domain/schedule/labels';
import { useChangeCompletion, useDetailDay } from '@/hooks/scheduleNavigation';
import { saveOrRemoveShift } from '@/store/actions/events';
import { runAndUpdateJobEnds } from '@/store/actions/jobEnds';
import { removeScheduleRecord } from '@/store/actions/scheduleRecords';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { ConflictBanner } from '../review/ConflictBanner';

function createSchema(fields: FieldSchemas) {
  return z.object({ scheduledDate: fields.date, actualDate: fields.date });
}

function ShiftForm({ shift }: { shift: Shift }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      scheduledDate: formatIsoDate(shift.scheduledDate),
      actualDate: formatIsoDate(shift.actualDate),
    },
    parentPath: '/review',
    isLog: true,
    buildAction: (dates) => runAndUpdateJobEnds(saveOrRemoveShift({ ...shift, ...dates })),
    onSaved: useChangeCompletion(useDetailDay()),
  });
  return (
    <FormScreen
      form={form}
      title="Moved crew change"
      subtitle={DESTINATION_LABELS[shift.destination]}
      deletion={{
        action: removeScheduleRecord({ key: 'shifts', record: shift }),
        verb: 'Remove',
        noun: 'move',
        message: 'This crew change and later ones go back to your schedule.',
      }}
    >
      <ConflictBanner records={[shift]} />
      <FormDateField control={form.control} name="scheduledDate" label="Was scheduled for" />
      <FormDateField control={form.control} name="actualDate" label="Moved to" />
    </FormScreen>
  );
}

function ShiftEditor({ record }: { record?: Shift }) {
  return record ? <ShiftForm shift={record} /> : <NotFoundScreen />;
}

/** Corrects both dates of a shift that has no crew change to open, as when it needs review. */
export function ShiftScreen() {
  return <RecordRoute collection="shifts" form={ShiftEditor} />;
}
