import { z } from 'zod/v3';

import { useParsedDate } from '@/components/form/DateField';
import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormTextField,
} from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Banner } from '@/components/ui/Banner';
import { toDayNumber } from '@/domain/dates';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { extraPaySchema, type ExtraPay } from '@/domain/records/pay';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { removeItem } from '@/store/actions/action';
import { runForJob } from '@/store/actions/jobs';
import { saveExtraPay } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

import { TAXED_OPTIONS } from './payLabels';

function createSchema(fields: FieldSchemas) {
  return z.object({
    label: extraPaySchema.shape.label,
    amount: fields.amount,
    date: fields.date,
    taxed: z.boolean(),
  });
}

function CheckBanner({ dateText }: { dateText: string }) {
  const { formatNearDate, formatRange } = useAppState(selectFormatters);
  const ledger = useAppState(selectPayLedger);
  const date = useParsedDate(dateText);
  if (!date.ok) return null;
  const period = ledger.findPeriod(date.value);
  if (!period) return <Banner message="No check covers this day." />;
  return (
    <Banner
      tone="info"
      message={`Goes on the ${formatNearDate(period.payday)} check, for ${formatRange(period, 'short')}.`}
    />
  );
}

function ExtraPayForm({ record }: { record?: ExtraPay }) {
  const { formatDecimal, formatDate, formatIsoDate } = useAppState(selectFormatters);
  const today = useAppState(selectToday);
  const defaultDay = parseDayParam(useRouteParam('date'), today) ?? today;
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      label: record?.label ?? '',
      amount: formatDecimal(record?.amount),
      date: record ? formatIsoDate(record.date) : formatDate(defaultDay),
      taxed: record?.taxed ?? true,
    },
    parentPath: '/pay-setup',
    isLog: !record,
    buildAction: (values) =>
      runForJob((jobId) => saveExtraPay({ ...record, ...values, jobId }), toDayNumber(values.date)),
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
      <FormChoiceField control={control} name="taxed" label="Tax" options={TAXED_OPTIONS} />
      <FormDateField control={control} name="date" label="Date earned" />
      <CheckBanner dateText={form.values.date} />
    </FormScreen>
  );
}

export function ExtraPayScreen() {
  return <RecordRoute collection="extraPay" form={ExtraPayForm} />;
}
