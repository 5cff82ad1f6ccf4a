import { z } from 'zod/v3';

import { FormAmountField, FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { toDayNumber } from '@/domain/dates';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { extraPaySchema, type ExtraPay } from '@/domain/records/pay';
import { removeItem } from '@/store/actions/action';
import { runForJob } from '@/store/actions/jobs';
import { saveExtraPay } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

function createSchema(fields: FieldSchemas) {
  return z.object({ label: extraPaySchema.shape.label, amount: fields.amount, date: fields.date });
}

function ExtraPayForm({ record }: { record?: ExtraPay }) {
  const { formatDecimal, formatIsoDate } = useAppState(selectFormatters);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      label: record?.label ?? '',
      amount: formatDecimal(record?.amount),
      date: formatIsoDate(record?.date),
    },
    parentPath: '/pay-setup',
    isLog: !record,
    buildAction: (values) =>
      runForJob(
        (jobId) => saveExtraPay({ taxed: true, ...record, ...values, jobId }),
        toDayNumber(values.date),
      ),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title="Extra pay"
      deletion={
        record && {
          action: removeItem('extraPay', record.id),
          noun: 'extra pay',
          message: `“${record.label}” will leave its check.`,
        }
      }
    >
      <FormTextField
        control={control}
        name="label"
        label="What it’s for"
        hint="Such as travel or a bonus."
      />
      <FormAmountField control={control} name="amount" label="Amount" />
      <FormDateField
        control={control}
        name="date"
        label="Date earned"
        hint="It goes on the check that covers this day."
      />
    </FormScreen>
  );
}

export function ExtraPayScreen() {
  return <RecordRoute collection="extraPay" form={ExtraPayForm} />;
}
