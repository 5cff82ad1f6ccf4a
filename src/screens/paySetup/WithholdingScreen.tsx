import { FormSwitchRow } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import { findFlatStatePercent } from '@/domain/pay/flatTaxes';
import type { Withholding } from '@/domain/records/pay';
import type { Job } from '@/domain/records/schedule';
import { combineActions, type RecordsAction } from '@/store/actions/action';
import { updateSettings } from '@/store/actions/settings';
import {
  applyDeductionPresets,
  changeWithholding,
  removeWithholding,
  saveWithholding,
} from '@/store/actions/withholdings';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { ConversionFields } from './ConversionFields';
import { createJobRecordScreen } from './createJobRecordScreen';
import { getHistoryHref, getSetupPath, type SetupStep } from './navigation';
import { getPaydayDateField, TimingFields, useOpenedEntry, useTimingValues } from './TimingFields';
import { useJobName, useJobRecords } from './useJobRecords';
import { W4Fields } from './W4Fields';
import { createWithholdingSchema, toW4Values } from './withholdingFormSchema';

/** Removes `withholding`, if any, and keeps Pay from offering taxes again. */
function declineTaxes(withholding: Withholding | undefined): RecordsAction {
  const dismissOffer = updateSettings({ taxOfferDismissed: true });
  return withholding
    ? combineActions(removeWithholding(withholding.id), dismissOffer)
    : dismissOffer;
}

interface WithholdingFormProps {
  job: Job;
  record?: Withholding;
  step?: SetupStep;
}

export function WithholdingForm({ job, record, step }: WithholdingFormProps) {
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  const jobName = useJobName(job.id);
  const history = useJobRecords('withholdings', job.id);
  const deductions = useJobRecords('deductions', job.id);
  const { entry: stored, isPlanned } = useOpenedEntry(history, record);
  const getTimingValues = useTimingValues(stored?.from);
  const isEntry = !!record || !!step || isPlanned;

  const form = useRecordForm({
    createSchema: createWithholdingSchema,
    defaultValues: {
      ...toW4Values(
        stored ?? { statePercent: findFlatStatePercent(deductions, today) },
        formatters,
      ),
      ...getTimingValues(isEntry),
      hasTaxes: !step?.isRevisited || !!stored,
      otherTaxIds: [],
      appliesPresets: true,
    },
    parentPath: getSetupPath(job.id),
    isLog: step && (!stored || step.isRevisited),
    buildAction({ w4, from, isCorrection, otherTaxIds, appliesPresets }) {
      if (!w4) return declineTaxes(stored);
      const draft = { ...w4, jobId: job.id, from };
      if (stored) {
        return isCorrection
          ? saveWithholding({ ...draft, id: stored.id })
          : changeWithholding(draft);
      }
      return combineActions(
        saveWithholding(draft, otherTaxIds),
        ...(appliesPresets ? [applyDeductionPresets(job.id)] : []),
      );
    },
    onSaved: step && (() => step.onDone()),
  });
  const { control, values } = form;

  return (
    <FormScreen
      form={form}
      title={record ? 'Correct a W-4' : 'Taxes'}
      subtitle={step?.label ?? jobName}
      submitLabel={step && 'Next'}
      hasOwnPreview={!!step}
      deletion={
        stored && !step && (record || history.length === 1)
          ? {
              action: declineTaxes(stored),
              noun: 'W-4',
              message: 'Its checks will use the W-4 before it, or have no taxes worked out.',
            }
          : undefined
      }
    >
      {step ? (
        <FormSwitchRow
          control={control}
          name="hasTaxes"
          label="Work out my taxes"
          hint="Federal, Social Security and Medicare, check by check."
        />
      ) : (
        <TimingFields
          form={form}
          isEntry={isEntry}
          entryFrom={stored?.from}
          historyHref={history.some(({ from }) => from) ? getHistoryHref(job.id, 'taxes') : null}
          dateField={getPaydayDateField(isEntry, values.isCorrection)}
        />
      )}
      {values.hasTaxes && <W4Fields form={form} />}
      {values.hasTaxes && !stored && <ConversionFields form={form} deductions={deductions} />}
    </FormScreen>
  );
}

export const WithholdingScreen = createJobRecordScreen('withholdings', WithholdingForm);
