import countryToCurrency from 'country-to-currency';
import { z } from 'zod/v3';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency } from '@/store/selectors';

const COMMON_CURRENCIES = ['USD', 'CAD', 'EUR', 'GBP', 'AUD', 'MXN'];

function createSchema() {
  const knownCodes: string[] = Object.values(countryToCurrency);
  return z.object({
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine((code) => knownCodes.includes(code), 'Enter a currency code, such as USD.'),
  });
}

export function CurrencyScreen() {
  const deviceCurrency = useAppState((state) => state.locale.currencyCode);
  const form = useRecordForm({
    createSchema,
    defaultValues: { currency: useAppState(selectCurrency) },
    parentPath: '/settings',
    buildAction: updateSettings,
  });
  const options = [...new Set([deviceCurrency, ...COMMON_CURRENCIES])].map((code) => ({
    value: code,
    label: code,
  }));
  return (
    <FormScreen form={form} title="Currency" subtitle="Amounts are not converted">
      <ChoiceField
        label="Common currencies"
        options={options}
        value={form.values.currency}
        onChange={(code) => form.setField('currency', code)}
      />
      <FormTextField
        control={form.control}
        name="currency"
        label="Currency code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
