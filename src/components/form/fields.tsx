import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
} from 'react-hook-form';

import { ChoiceField, type ChoiceFieldProps } from '@/components/ui/ChoiceField';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { joinDetails } from '@/domain/formatting';
import type { AmountUnit } from '@/domain/input/parseNumber';
import { toCents } from '@/domain/pay/money';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { DateField, type DateFieldProps } from './DateField';
import { useFieldSchemas } from './useRecordForm';

export const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface Binding<Values extends FieldValues, Output, Name> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps &
  Binding<Values, Output, FieldPathByValue<Values, string>>;

/** Converts bound props to TextField props. An `onChangeText` prop runs before the value changes. */
function useTextBinding<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  return {
    ...props,
    ref,
    value: String(value),
    error: fieldState.error?.message,
    onBlur,
    onChangeText(text: string) {
      props.onChangeText?.(text);
      onChange(text);
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <TextField {...useTextBinding(props)} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  initialDay,
  rangeStart,
  ...props
}: FormTextFieldProps<Values, Output> & Pick<DateFieldProps, 'initialDay' | 'rangeStart'>) {
  return <DateField initialDay={initialDay} rangeStart={rangeStart} {...useTextBinding(props)} />;
}

/** Shows the amount that it understood in front of `hint`, unless the text is a plain number. */
export function FormAmountField<Values extends FieldValues, Output>({
  unit,
  ...props
}: FormTextFieldProps<Values, Output> & { unit?: AmountUnit }) {
  const binding = useTextBinding(props);
  const { formatMoney, formatDecimal } = useAppState(selectFormatters);
  const fields = useFieldSchemas();
  const amount = (unit ? fields.amountPer[unit] : fields.amount).safeParse(binding.value).data;
  const isPlain = /^\d+$/.test(binding.value) || binding.value === formatDecimal(amount);
  const hint = joinDetails([amount && !isPlain && formatMoney(toCents(amount)), props.hint]);
  return <TextField inputMode="decimal" {...binding} hint={hint} />;
}

export function FormChoiceField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  ...props
}: Omit<ChoiceFieldProps<PathValue<Values, Name>>, 'value' | 'onChange'> &
  Binding<Values, Output, Name>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Omit<SwitchRowProps, 'value' | 'onChange'> &
  Binding<Values, Output, FieldPathByValue<Values, boolean>>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
