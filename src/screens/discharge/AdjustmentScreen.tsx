import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { adjustmentSchema, type Adjustment } from '@/domain/records/seaService';
import { useAppState } from '@/providers/AppProvider';
import { saveAdjustment } from '@/store/actions/seaService';
import { selectFormatters } from '@/store/selectors';

/** The plain number pad has no minus key. */
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

function createSchema(fields: FieldSchemas) {
  const { days, reason } = adjustmentSchema.shape;
  return z.object({ days: fields.integer.pipe(days), reason, date: fields.date });
}

function AdjustmentForm({ record }: { record?: Adjustment }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      days: String(record?.days ?? ''),
      reason: record?.reason ?? '',
      date: formatIsoDate(record?.date),
    },
    parentPath: '/discharge',
    buildAction: (values) => saveAdjustment({ ...values, id: record?.id }),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title="Adjustment"
      subtitle="Add or take off days by hand"
      deletion={
        record && {
          key: 'adjustments',
          id: record.id,
          noun: 'adjustment',
          message: 'Its days will leave your totals.',
        }
      }
    >
      <FormTextField
        control={control}
        name="days"
        label="Days"
        keyboardType={SIGNED_KEYBOARD}
        hint="From -365 to 365. A minus takes days off."
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Such as shipyard time or an earlier employer."
      />
      <FormDateField
        control={control}
        name="date"
        label="Date"
        hint="It counts in any range that includes this day."
      />
    </FormScreen>
  );
}

export function AdjustmentScreen() {
  return <RecordRoute collection="adjustments" form={AdjustmentForm} />;
}
