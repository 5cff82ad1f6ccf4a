import { FormAmountField, FormTextField } from '@/components/form/fields';
import { ServiceFields } from '@/components/form/ServiceFields';
import type { FormOf } from '@/components/form/useRecordForm';
import type { DayNumber } from '@/domain/dates';
import { findTermsOn } from '@/domain/pay/terms';
import { isServed } from '@/domain/schedule/dayKinds';
import { filterByJob, findCurrentJob } from '@/domain/schedule/jobs';
import { useAppState } from '@/store/AppProvider';

import type { createEventFormSchema } from './eventFormSchema';

const RATE_HINTS = {
  rideOver: 'Leave empty for your ride-over rate.',
  dayRate: 'Leave empty for your day rate.',
  salary: 'Paid on top of your salary.',
};

interface EventDetailFieldsProps {
  form: FormOf<typeof createEventFormSchema>;
  firstDay: DayNumber;
}

/** The label, rate and vessel of a ride-over, other work or a paid day ashore. */
export function EventDetailFields({ form: { control, values }, firstDay }: EventDetailFieldsProps) {
  const { jobs, payTerms } = useAppState((state) => state.records);
  const terms = findTermsOn(filterByJob(payTerms, findCurrentJob(jobs, firstDay)?.id), firstDay);
  const isRideOver = values.kind === 'rideOver';
  return (
    <>
      <FormAmountField
        control={control}
        name="rate"
        unit="day"
        label="Rate a day (optional)"
        hint={RATE_HINTS[isRideOver ? 'rideOver' : (terms?.basis ?? 'dayRate')]}
      />
      {!isRideOver && <FormTextField control={control} name="label" label="What for (optional)" />}
      {isServed(values.kind) && (
        <ServiceFields
          control={control}
          name="service"
          noneLabel={isRideOver ? 'My usual boat' : 'My usual boat and position'}
        />
      )}
    </>
  );
}
