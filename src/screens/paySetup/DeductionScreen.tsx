import { FormSwitchRow } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import type { IsoDate } from '@/domain/dates';
import { sortHistory } from '@/domain/pay/history';
import type { Deduction, DeductionAmount } from '@/domain/records/pay';
import type { Job } from '@/domain/records/schedule';
import { useRouteParam } from '@/hooks/navigation';
import { removeItem } from '@/store/actions/action';
import { changeDeduction, removeDeductionAmount, saveDeduction } from '@/store/actions/pay';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { createJobRecordScreen } from './createJobRecordScreen';
import { DeductionFields } from './DeductionFields';
import { createDeductionSchema, toDeductionValues } from './deductionFormSchema';
import { getHistoryHref, getSetupPath, UNDATED_AMOUNT } from './navigation';
import { getPaydayDateField, TimingFields, useOpenedEntry, useTimingValues } from './TimingFields';
import { useJobName, useJobRecords } from './useJobRecords';

function getDeletion({ id, amounts }: Deduction, entry: DeductionAmount | undefined) {
  if (entry && amounts.length > 1 && !entry.replacedByWithholding) {
    return {
      action: removeDeductionAmount(id, entry.from),
      noun: 'entry',
      message: 'What applied before it will go on instead.',
    };
  }
  return {
    action: removeItem('deductions', id),
    noun: 'deduction',
    message: 'It will leave past checks too. To end it, switch off “Take this deduction” instead.',
  };
}

/**
 * The route's `amount` parameter picks one entry of the history to correct. With `setup`, the
 * deduction applies to every check without a question.
 */
function DeductionForm({ job, record }: { job: Job; record?: Deduction }) {
  const formatters = useAppState(selectFormatters);
  const jobName = useJobName(job.id);
  const hasTaxes = useJobRecords('withholdings', job.id).length > 0;
  const isSetup = useRouteParam('setup') !== undefined;
  const entryKey = useRouteParam('amount');
  const history = record?.amounts ?? [];
  const entry = history.find(({ from }) => (from ?? UNDATED_AMOUNT) === entryKey);
  const { entry: shownAmount, isPlanned } = useOpenedEntry(history, entry);
  const getTimingValues = useTimingValues(shownAmount?.from);
  const isEntry = !!entry || isSetup || isPlanned;

  /** Returns the later amount that would restart a deduction that is being ended on `from`. */
  function findRestart(isActive: boolean, from: IsoDate | null) {
    if (isActive || !shownAmount?.active || !from) return undefined;
    return sortHistory(history).find((later) => later.active && (later.from ?? '') > from);
  }

  const form = useRecordForm({
    createSchema: createDeductionSchema,
    defaultValues: {
      ...toDeductionValues(record, shownAmount, formatters),
      ...getTimingValues(isEntry),
      endsLaterAmounts: true,
    },
    parentPath: getSetupPath(job.id),
    isLog: isSetup,
    buildAction({ details, amount, from, isCorrection, endsLaterAmounts }) {
      const draft = { ...details, id: record?.id, jobId: job.id };
      if (isCorrection) return saveDeduction(draft, { ...amount, from }, shownAmount?.from);
      const removesLater = endsLaterAmounts && !!findRestart(amount.active, from);
      return changeDeduction(draft, { ...amount, from }, removesLater);
    },
  });

  const { control, values, parsedValues } = form;
  const restart = !values.isCorrection && findRestart(values.active, parsedValues?.from ?? null);
  const timingFields = !isSetup && (
    <TimingFields
      form={form}
      isEntry={isEntry}
      entryFrom={shownAmount?.from}
      historyHref={history.some(({ from }) => from) ? getHistoryHref(job.id, record?.id) : null}
      dateField={getPaydayDateField(isEntry, values.isCorrection)}
    />
  );
  return (
    <FormScreen
      form={form}
      title={record ? 'Edit deduction' : 'New deduction'}
      subtitle={jobName}
      hasOwnPreview={isSetup}
      deletion={record && getDeletion(record, entry)}
    >
      {record && timingFields}
      <DeductionFields form={form} isNew={!record} hasTaxes={hasTaxes} />
      {restart && (
        <FormSwitchRow
          control={control}
          name="endsLaterAmounts"
          label="Drop its later amounts"
          hint={`Otherwise it starts again on ${formatters.formatIsoDate(restart.from)}.`}
        />
      )}
      {!record && timingFields}
    </FormScreen>
  );
}

export const DeductionScreen = createJobRecordScreen('deductions', DeductionForm);
