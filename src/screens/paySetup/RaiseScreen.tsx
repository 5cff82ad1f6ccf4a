import { z } from 'zod/v3';

import { FormAmountField, FormDateField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { allowBlank, type FieldSchemas } from '@/domain/input/fieldSchemas';
import type { RateChange, RateField } from '@/domain/records/pay';
import { useAppState } from '@/providers/AppProvider';
import { saveRateChange } from '@/store/actions/pay';
import { selectFormatters } from '@/store/selectors';

import { getRateLabel } from './payLabels';

const FIELDS_BY_BASIS = {
  dayRate: ['dayRate', 'rideOverRate', 'sickRate'],
  salary: ['annualSalary', 'rideOverRate', 'dayRate', 'sickRate'],
} satisfies Record<string, RateField[]>;

function createSchema(fields: FieldSchemas) {
  const rate = allowBlank(fields.amount);
  return z.object({
    effectiveFrom: fields.date,
    dayRate: rate,
    annualSalary: rate,
    rideOverRate: rate,
    sickRate: rate,
  });
}

function RaiseForm({ record }: { record?: RateChange }) {
  const basis = useAppState((state) => state.records.payProfile?.basis ?? 'dayRate');
  const { formatDecimal, formatIsoDate } = useAppState(selectFormatters);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      effectiveFrom: formatIsoDate(record?.effectiveFrom),
      dayRate: formatDecimal(record?.dayRate),
      annualSalary: formatDecimal(record?.annualSalary),
      rideOverRate: formatDecimal(record?.rideOverRate),
      sickRate: formatDecimal(record?.sickRate),
    },
    parentPath: '/pay-setup',
    buildAction: (values) => saveRateChange({ ...values, id: record?.id }),
  });
  return (
    <FormScreen
      form={form}
      title="Raise"
      subtitle="A rate left empty stays as it was"
      deletion={
        record && {
          key: 'rateChanges',
          id: record.id,
          noun: 'raise',
          message: 'The earlier rates will apply again.',
        }
      }
    >
      <FormDateField
        control={form.control}
        name="effectiveFrom"
        label="First day at the new rate"
      />
      {FIELDS_BY_BASIS[basis].map((field) => (
        <FormAmountField
          key={field}
          control={form.control}
          name={field}
          label={getRateLabel(field, basis)}
        />
      ))}
    </FormScreen>
  );
}

export function RaiseScreen() {
  return <RecordRoute collection="rateChanges" form={RaiseForm} />;
}
