import { zodResolver } from '@hookform/resolvers/zod';
import CalculatorIcon from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { FormAmountField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { Button, IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { derivePercent, toCents } from '@/domain/pay/money';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

const TITLE = 'Work it out from a stub';

function createSchema(fields: FieldSchemas) {
  const cents = fields.amount.transform(toCents);
  return z
    .object({
      wages: cents.refine((wages) => wages > 0, 'Enter an amount above zero.'),
      taken: cents,
    })
    .refine(({ wages, taken }) => taken <= wages, {
      path: ['taken'],
      message: 'This can’t be more than the amount above.',
    });
}

interface StubPercentProps {
  wagesLabel: string;
  wagesHint?: string;
  /** Receives the percentage as the user would type it. */
  onResult(percent: string): void;
}

function StubPercentForm({ wagesLabel, wagesHint, onResult }: StubPercentProps) {
  const { formatDecimal } = useAppState(selectFormatters);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSchema(useFieldSchemas())),
    defaultValues: { wages: '', taken: '' },
  });
  const submitForm = handleSubmit(({ wages, taken }) =>
    onResult(formatDecimal(derivePercent(taken, wages))),
  );
  return (
    <>
      <FormAmountField control={control} name="wages" label={wagesLabel} hint={wagesHint} />
      <FormAmountField control={control} name="taken" label="Amount taken out" />
      <Button label="Use this percentage" variant="primary" onPress={() => submitForm()} />
    </>
  );
}

/** Opens a sheet that derives a percentage from two figures of a pay stub. */
export function StubPercentButton(props: StubPercentProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton label={TITLE} icon={CalculatorIcon} onPress={openSheet} />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          {(closeSheet) => (
            <StubPercentForm
              {...props}
              onResult={(percent) => {
                props.onResult(percent);
                closeSheet();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
