import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { FormAmountField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { derivePercent, toCents } from '@/domain/pay/money';

function createSchema(fields: FieldSchemas) {
  const cents = fields.amount.transform(toCents);
  return z
    .object({
      gross: cents.refine((gross) => gross > 0, 'Enter a gross above zero.'),
      taken: cents,
    })
    .refine(({ gross, taken }) => taken <= gross, {
      path: ['taken'],
      message: 'This can’t be more than the gross.',
    });
}

export function StubPercentSheet({
  onResult,
  onClose,
}: {
  onResult(percent: string): void;
  onClose(): void;
}) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSchema(useFieldSchemas())),
    defaultValues: { gross: '', taken: '' },
  });
  const submitForm = handleSubmit(({ gross, taken }) => {
    onResult(derivePercent(taken, gross));
    onClose();
  });
  return (
    <Sheet title="Work it out from a stub" onClose={onClose}>
      <FormAmountField control={control} name="gross" label="Gross on the stub" />
      <FormAmountField control={control} name="taken" label="Amount taken out" />
      <Button label="Use this percentage" variant="primary" onPress={() => submitForm()} />
    </Sheet>
  );
}
