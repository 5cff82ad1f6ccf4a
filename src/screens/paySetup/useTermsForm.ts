import { useRecordForm } from '@/components/form/useRecordForm';
import type { PayTerms } from '@/domain/records/pay';
import { combineActions } from '@/store/actions/action';
import { runForJob } from '@/store/actions/jobs';
import { changePayTerms, savePayTerms } from '@/store/actions/payTerms';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency, selectFormatters } from '@/store/selectors';

import { getHistoryHref, getSetupPath, useRouteJob, type SetupStep } from './navigation';
import { createTermsSchema, toTermsValues } from './termsFormSchema';
import { useOpenedEntry, useTimingValues } from './TimingFields';
import { useJobRecords } from './useJobRecords';

/** Returns the form that corrects `record` or, without one, changes the terms in force today. */
export function useTermsForm(record?: PayTerms, step?: SetupStep) {
  const currency = useAppState(selectCurrency);
  const formatters = useAppState(selectFormatters);
  const job = useRouteJob(record);
  const history = useJobRecords('payTerms', job?.id);
  const { entry: terms } = useOpenedEntry(history, record);
  const getTimingValues = useTimingValues(terms?.from);
  const isEntry = !!record || !!step || !terms;

  const form = useRecordForm({
    createSchema: createTermsSchema,
    defaultValues: { ...toTermsValues(terms, formatters), ...getTimingValues(isEntry) },
    parentPath: step ? '/pay' : getSetupPath(job?.id),
    isLog: !terms || step?.isRevisited,
    buildAction({ rates, allowances, from, isCorrection }) {
      const fields = { ...rates, allowances, from };
      if (terms) {
        const edited = { ...fields, id: terms.id, jobId: terms.jobId };
        return isCorrection ? savePayTerms(edited) : changePayTerms(terms, edited);
      }
      // The currency is pinned, so that a change of the phone's region cannot relabel the amounts.
      const addFirstTerms = (jobId: string) =>
        combineActions(savePayTerms({ ...fields, jobId }), updateSettings({ currency }));
      return job ? addFirstTerms(job.id) : runForJob(addFirstTerms);
    },
    onSaved: step && (() => step.onDone()),
  });

  const hasDate = !form.values.isCorrection || !!terms?.from;
  return {
    form,
    job,
    hasHistory: history.length > 1,
    timingProps: {
      form,
      isEntry,
      entryFrom: terms?.from,
      historyHref: job && history.length > 1 ? getHistoryHref(job.id, 'rates') : null,
      dateField: hasDate
        ? { label: 'Starting', hint: 'Days before this one keep their pay.' }
        : null,
    },
  };
}
