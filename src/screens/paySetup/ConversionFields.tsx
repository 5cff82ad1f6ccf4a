import { FormSwitchRow } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { findPresetUpdate } from '@/domain/pay/deductionPresets';
import { isChargedFrom } from '@/domain/pay/deductions';
import { isFlatTax, isStateTax, mayBeFlatTax } from '@/domain/pay/flatTaxes';
import type { Deduction } from '@/domain/records/pay';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import type { WithholdingFormState } from './withholdingFormSchema';

function joinNames(deductions: Deduction[]): string {
  return deductions.map(({ name }) => name).join(', ');
}

interface ConversionFieldsProps {
  form: WithholdingFormState;
  deductions: Deduction[];
}

/** Says what a job's first W-4 does to the `deductions` that it already has. */
export function ConversionFields({ form, deductions }: ConversionFieldsProps) {
  const today = useAppState(selectToday);
  const { otherTaxIds, statePercent } = form.values;
  const charged = deductions.filter((deduction) => isChargedFrom(deduction, today));
  const hasStateTax = /[1-9]/.test(statePercent);
  const replaced = charged.filter((item) => isFlatTax(item) && (hasStateTax || !isStateTax(item)));
  const beforeTax = deductions.filter(findPresetUpdate);

  function setIsTax(id: string, isTax: boolean) {
    const otherIds = otherTaxIds.filter((otherId) => otherId !== id);
    form.setField('otherTaxIds', isTax ? [...otherIds, id] : otherIds);
  }

  return (
    <>
      {replaced.length > 0 && (
        <Banner
          tone="info"
          message={`So that nothing is taxed twice, this replaces: ${joinNames(replaced)}.`}
        />
      )}
      {charged.filter(mayBeFlatTax).map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={`Replace “${name}” too`}
          hint="Only if it stands for your taxes."
          value={otherTaxIds.includes(id)}
          onChange={(isTax) => setIsTax(id, isTax)}
        />
      ))}
      {beforeTax.length > 0 && (
        <FormSwitchRow
          control={form.control}
          name="appliesPresets"
          label="Take benefits before tax"
          hint={joinNames(beforeTax)}
        />
      )}
    </>
  );
}
