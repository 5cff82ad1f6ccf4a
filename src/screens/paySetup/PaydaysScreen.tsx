import { FormChoiceField, FormDateField, FormSwitchRow } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ValueLine } from '@/components/ui/ValueLine';
import { getNextTwelveMonths, isInRange, toIsoDate, type DayRange } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { CalendarDraft } from '@/domain/pay/calendarChanges';
import { buildCalendarTimeline, getPaydayRange, listCheckPeriods } from '@/domain/pay/checkPeriods';
import { findEntryAt } from '@/domain/pay/history';
import type { Job } from '@/domain/records/schedule';
import { NEW_RECORD_ID } from '@/hooks/navigation';
import { removeItem } from '@/store/actions/action';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { createJobRecordScreen } from './createJobRecordScreen';
import { PaydayFields } from './PaydayFields';
import type { PaydaysFormState } from './paydaysFormSchema';
import { TimingFields } from './TimingFields';
import { useIsUsPay, useJobName, useJobRecords } from './useJobRecords';
import { usePaydaysForm, type PaydaysFormProps } from './usePaydaysForm';

const PREVIEW_CHECK_COUNT = 3;

const EARLIER_DAYS_OPTIONS = [
  { value: 'sameRotation', label: 'Same rotation' },
  { value: 'newJob', label: 'New to this job' },
  { value: 'unknown', label: 'Not sure' },
] as const;

function CheckPreview({ job, calendar }: { job: Job; calendar: CalendarDraft }) {
  const { formatNearDate, formatRange } = useAppState(selectFormatters);
  const today = useAppState(selectToday);
  const others = useJobRecords('payCalendars', job.id).filter(({ id }) => id !== calendar.id);
  const timeline = buildCalendarTimeline(job, [...others, { ...calendar, id: NEW_RECORD_ID }]);
  if (timeline.length === 0) return null;
  const paydayRange = getPaydayRange(timeline);
  const firstDay = isInRange(today, paydayRange) ? today : paydayRange.from;
  const periods = listCheckPeriods(timeline, getNextTwelveMonths(firstDay));
  return (
    <Card aria-live="polite">
      <Text size="overline" color="positive">
        {today > paydayRange.to ? 'The first checks' : 'Your next checks'}
      </Text>
      {periods.slice(0, PREVIEW_CHECK_COUNT).map((period) => (
        <ValueLine
          key={period.from}
          label={`For ${formatRange(period, 'short')}`}
          value={formatNearDate(period.payday)}
        />
      ))}
    </Card>
  );
}

/** Asks about the `days` that the checks count and the schedule lacks. */
function EarlierDaysFields({ form, days }: { form: PaydaysFormState; days: DayRange }) {
  const { formatDate } = useAppState(selectFormatters);
  const { control, values } = form;
  const hints = {
    sameRotation: `Counts you as working it since ${formatDate(days.from)}.`,
    newJob: undefined,
    unknown: 'Checks with those days are marked incomplete.',
  };
  return (
    <>
      <FormChoiceField
        control={control}
        name="earlierDays"
        label={`Your schedule starts on ${formatDate(days.to + 1, 'short')}. Before that?`}
        options={EARLIER_DAYS_OPTIONS}
        hint={values.earlierDays ? hints[values.earlierDays] : undefined}
      />
      {values.earlierDays === 'newJob' && (
        <FormDateField control={control} name="firstDay" label="The day this job began" />
      )}
    </>
  );
}

/** A fixed amount is per check, so another frequency changes what it takes in a year. */
function FixedDeductionsBanner({ jobId }: { jobId: string }) {
  const today = toIsoDate(useAppState(selectToday));
  const names = useJobRecords('deductions', jobId).flatMap(({ name, amounts }) => {
    const amount = findEntryAt(amounts, today);
    return amount?.active && amount.mode === 'fixed' ? name : [];
  });
  if (names.length === 0) return null;
  return (
    <Banner
      message={`These take the same amount from each check until you change them: ${names.join(', ')}.`}
    />
  );
}

export function PaydaysForm(props: PaydaysFormProps) {
  const { job, record, step } = props;
  const { form, plan, hasHistory, changesFrequency, timingProps } = usePaydaysForm(props);
  const { control } = form;
  const jobName = useJobName(job.id);
  const isUsPay = useIsUsPay();
  const deletion = record && {
    action: removeItem('payCalendars', record.id),
    noun: 'payday schedule',
    message: 'The paydays before it, if there are any, will go on instead.',
  };

  return (
    <FormScreen
      form={form}
      title={record ? 'Correct paydays' : 'Paydays'}
      subtitle={step?.label ?? jobName}
      submitLabel={step && 'Next'}
      hasOwnPreview={!!step}
      deletion={hasHistory ? deletion : undefined}
    >
      <TimingFields {...timingProps} />
      <PaydayFields form={form} />
      {changesFrequency && <FixedDeductionsBanner jobId={job.id} />}
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="movesToBusinessDay"
          label="Paid early if banks are closed"
          hint={`On weekends and ${isUsPay ? '' : 'US '}bank holidays.`}
        />
        {!!plan?.earlierCount && (
          <FormSwitchRow
            control={control}
            name="countsBack"
            label={`Count back to ${plan.reachesJobStart ? 'my first day' : 'January'}`}
            hint={`Adds ${formatCount(plan.earlierCount, 'earlier check')}, for the year’s totals and tax limits.`}
          />
        )}
      </RowGroup>
      {plan?.unscheduledDays && <EarlierDaysFields form={form} days={plan.unscheduledDays} />}
      {plan && <CheckPreview job={job} calendar={plan.calendar} />}
    </FormScreen>
  );
}

export const PaydaysScreen = createJobRecordScreen('payCalendars', PaydaysForm);
