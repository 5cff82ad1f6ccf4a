import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { toDayNumber } from '@/domain/dates';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { adjustmentSchema, type Adjustment } from '@/domain/records/seaService';
import { findService } from '@/domain/seaService/serviceLog';
import { removeItem } from '@/store/actions/action';
import { saveAdjustment } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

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
  const log = useAppState(selectServiceLog);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      days: String(record?.days ?? ''),
      reason: record?.reason ?? '',
      date: formatIsoDate(record?.date),
    },
    parentPath: '/discharge',
    isLog: !record,
    buildAction(values) {
      // Days that are taken off come off the vessel of their date.
      const defaultService = values.days < 0 ? findService(log, toDayNumber(values.date)) : null;
      return saveAdjustment({
        ...values,
        id: record?.id,
        service: record?.service ?? defaultService,
      });
    },
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title="Adjustment"
      subtitle="Add or take off days by hand"
      deletion={
        record && {
          action: removeItem('adjustments', record.id),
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
