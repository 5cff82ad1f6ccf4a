import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';

import { FormAmountField, FormChoiceField, FormTextField } from '@/components/form/fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MAX_ALLOWANCE_COUNT } from '@/domain/records/pay';

import { ALLOWANCE_UNIT_LABELS, TAXED_OPTIONS, toOptions } from './payLabels';
import type { TermsFormState } from './termsFormSchema';

const UNIT_OPTIONS = toOptions(ALLOWANCE_UNIT_LABELS);

export function AllowanceFields({ form: { control, values } }: { form: TermsFormState }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'allowances' });

  function addAllowance() {
    append({ name: '', amount: '', per: 'dayAboard', taxed: false }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Allowance ${index + 1}`}>
          <FormTextField
            control={control}
            name={`allowances.${index}.name`}
            label="Allowance"
            placeholder="Per diem, mileage…"
            accessory={
              <IconButton label="Remove allowance" icon={TrashIcon} onPress={() => remove(index)} />
            }
          />
          <FormAmountField
            control={control}
            name={`allowances.${index}.amount`}
            unit={values.allowances[index]?.per === 'dayAboard' ? 'day' : undefined}
            label="Amount"
          />
          <FormChoiceField
            control={control}
            name={`allowances.${index}.per`}
            label="Paid for"
            options={UNIT_OPTIONS}
            hint={
              values.allowances[index]?.per === 'crewChange'
                ? 'Both when you board and when you get off.'
                : undefined
            }
          />
          <FormChoiceField
            control={control}
            name={`allowances.${index}.taxed`}
            label="Tax"
            options={TAXED_OPTIONS}
          />
        </Card>
      ))}
      {fields.length < MAX_ALLOWANCE_COUNT && (
        <Button label="Add allowance" icon={PlusIcon} onPress={addAllowance} />
      )}
    </>
  );
}
