import { useParsedDate } from '@/components/form/DateField';
import { FormDateField, FormTextField } from '@/components/form/fields';
import { ServiceFields } from '@/components/form/ServiceFields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatting';

import type { LetterFormState } from './letterFormSchema';

interface LetterRowFieldsProps {
  form: LetterFormState;
  index: number;
  /** Absent for a letter's only row. */
  onRemove?(): void;
}

export function LetterRowFields({ form, index, onRemove }: LetterRowFieldsProps) {
  const { control, values } = form;
  // The watched values follow an added or removed row one render later.
  const row = values.rows[index];
  const days = useFieldSchemas().wholeDays.safeParse(row?.days).data;
  const from = useParsedDate(row?.from || values.from);
  const firstDay = from.ok ? from.value : undefined;
  return (
    <Card testID={`letter-row-${index + 1}`}>
      {onRemove && (
        <Text role="heading" aria-level={2} size="overline" color="secondary">
          Row {index + 1}
        </Text>
      )}
      <ServiceFields control={control} name={`rows.${index}.service`} />
      <FormTextField
        control={control}
        name={`rows.${index}.days`}
        label="Days"
        inputMode="decimal"
        hint={
          days?.isRounded
            ? `Saved as ${formatCount(days.dayCount, 'day')}: only whole days count.`
            : 'Days worked, before any twelve-hour credit.'
        }
      />
      <Disclosure label="Dates on this boat" shouldExpand={!!(row?.from || row?.to)}>
        <FormDateField
          control={control}
          name={`rows.${index}.from`}
          label="First day"
          placeholder="Same as the letter"
          initialDay={firstDay}
        />
        <FormDateField
          control={control}
          name={`rows.${index}.to`}
          label="Last day"
          placeholder="Same as the letter"
          rangeStart={firstDay}
        />
      </Disclosure>
      {onRemove && <Button label={`Remove row ${index + 1}`} onPress={onRemove} />}
    </Card>
  );
}
