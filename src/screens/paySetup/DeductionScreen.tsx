import { useState } from 'react';
import { z } from 'zod/v3';

import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormSwitchRow,
  FormTextField,
} from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Disclosure } from '@/components/ui/Disclosure';
import { allowBlank, createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { findCurrentAmount } from '@/domain/pay/deductions';
import { deductionSchema, type Deduction } from '@/domain/records/pay';
import { DEDUCTION_PRESETS } from '@/registry/deductions';
import { removeItem } from '@/store/actions/action';
import { runForJob } from '@/store/actions/jobs';
import { saveDeduction } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { StubPercentSheet } from './StubPercentSheet';

const PRESET_OPTIONS = DEDUCTION_PRESETS.map((preset) => ({ value: preset, label: preset.name }));
const MODE_OPTIONS = [
  { value: 'percent', label: 'A share of gross' },
  { value: 'fixed', label: 'A fixed amount' },
] as const;

function createSchema(fields: FieldSchemas) {
  return z
    .object({
      name: z.string(),
      mode: z.enum(['percent', 'fixed']),
      value: z.string(),
      active: z.boolean(),
      from: allowBlank(fields.date),
      yearlyCap: allowBlank(fields.amount),
    })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      return {
        ...values,
        name: readField('name', deductionSchema.shape.name),
        value: readField('value', values.mode === 'percent' ? fields.percent : fields.amount),
      };
    });
}

function DeductionForm({ record }: { record?: Deduction }) {
  const { formatDecimal, formatIsoDate } = useAppState(selectFormatters);
  const [isStubSheetOpen, setIsStubSheetOpen] = useState(false);
  const today = useAppState(selectToday);
  const amount = record && findCurrentAmount(record, today);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      name: record?.name ?? '',
      mode: amount?.mode ?? 'percent',
      value: formatDecimal(amount?.value),
      active: amount?.active ?? true,
      from: formatIsoDate(amount?.from),
      yearlyCap: formatDecimal(record?.yearlyCap),
    },
    parentPath: '/pay-setup',
    buildAction: ({ name, yearlyCap, ...typedAmount }) =>
      runForJob((jobId) =>
        saveDeduction({ jobId, taxTreatment: 'afterTax', ...record, name, yearlyCap }, typedAmount),
      ),
  });
  const { control, values } = form;

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit deduction' : 'New deduction'}
      deletion={
        record && {
          action: removeItem('deductions', record.id),
          noun: 'deduction',
          message:
            'It will leave past checks too. To stop it from a date, switch it off and give a first payday under More options.',
        }
      }
    >
      {!record && (
        <ChoiceField
          label="Common deductions"
          options={PRESET_OPTIONS}
          value={DEDUCTION_PRESETS.find(({ name }) => name === values.name)}
          onChange={(preset) => {
            form.setField('name', preset.name);
            form.setField('mode', preset.mode);
            form.setField('value', formatDecimal(preset.value));
          }}
        />
      )}
      <FormTextField control={control} name="name" label="Name" />
      <FormChoiceField
        control={control}
        name="mode"
        label="Each check, it takes"
        options={MODE_OPTIONS}
      />
      {values.mode === 'percent' ? (
        <>
          <FormTextField control={control} name="value" label="Percentage" inputMode="decimal" />
          <Button label="Work it out from a stub" onPress={() => setIsStubSheetOpen(true)} />
        </>
      ) : (
        <FormAmountField control={control} name="value" label="Amount" />
      )}
      {record && (
        <FormSwitchRow
          control={control}
          name="active"
          label="Take this deduction"
          hint="Off leaves it out from its first payday on."
        />
      )}
      <Disclosure shouldExpand={!!(values.from || values.yearlyCap)}>
        <FormDateField control={control} name="from" label="First payday (optional)" />
        <FormAmountField
          control={control}
          name="yearlyCap"
          label="Yearly cap (optional)"
          hint="It stops for the year at this total."
        />
      </Disclosure>
      {isStubSheetOpen && (
        <StubPercentSheet
          onResult={(percent) => form.setField('value', formatDecimal(percent))}
          onClose={() => setIsStubSheetOpen(false)}
        />
      )}
    </FormScreen>
  );
}

export function DeductionScreen() {
  return <RecordRoute collection="deductions" form={DeductionForm} />;
}
