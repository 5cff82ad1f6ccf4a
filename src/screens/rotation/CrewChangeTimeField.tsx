import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

export function CrewChangeTimeField<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}) {
  const { formatTime } = useAppState(selectFormatters);
  const time = useFieldSchemas().time.safeParse(useWatch(props)).data;
  return (
    <FormTextField
      {...props}
      label="Crew-change time (optional)"
      autoCorrect={false}
      hint={time ? formatTime(time) : 'Such as 0600 or 6 PM.'}
    />
  );
}
