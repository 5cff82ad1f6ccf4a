import { useParsedDate } from '@/components/form/DateField';
import { FormDateField } from '@/components/form/fields';
import type { FormOf } from '@/components/form/useRecordForm';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { formatCount } from '@/domain/formatting';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import type { createEventFormSchema } from './eventFormSchema';

const COMMON_DAY_COUNTS = [1, 2, 3, 5, 7];

interface EventDateFieldsProps {
  form: FormOf<typeof createEventFormSchema>;
  asksFirstDay: boolean;
}

export function EventDateFields({ form, asksFirstDay }: EventDateFieldsProps) {
  const { formatDate } = useAppState(selectFormatters);
  const { control, values } = form;
  const from = useParsedDate(values.from);
  const firstDay = from.ok ? from.value : undefined;
  const to = useParsedDate(values.to || values.from, firstDay);
  const isAbsence = values.kind === 'homeEarly';

  return (
    <>
      {asksFirstDay && (
        <FormDateField
          control={control}
          name="from"
          label={isAbsence ? 'First day home' : 'First day'}
        />
      )}
      <FormDateField
        control={control}
        name="to"
        label={isAbsence ? 'Back aboard on (optional)' : 'Through (optional)'}
        hint={isAbsence ? 'Leave empty if you’re home for the rest of this hitch.' : undefined}
        rangeStart={firstDay}
      />
      {!isAbsence && firstDay !== undefined && (
        <ChipRow groupLabel="Number of days">
          {COMMON_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={formatCount(dayCount, 'day')}
              isSelected={to.ok && to.value === firstDay + dayCount - 1}
              onPress={() => form.setField('to', formatDate(firstDay + dayCount - 1))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
