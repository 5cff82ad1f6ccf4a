import { useState } from 'react';

import { useRecordForm } from '@/components/form/useRecordForm';
import { getUnitRange, type DayNumber } from '@/domain/dates';
import {
  countEarlierChecks,
  findCurrentCalendar,
  findNextCheckIndex,
  findUnscheduledDays,
  inferStubIndex,
  planCalendarChange,
  planCalendarCorrection,
  sortCalendars,
  toStubAnswers,
  type CalendarDraft,
} from '@/domain/pay/calendarChanges';
import { startCycleAt } from '@/domain/pay/calendarSetup';
import { toPaydayAnswers } from '@/domain/pay/paydayAnswers';
import { findNearestPeriodIndex, getPayPeriod } from '@/domain/pay/periods';
import type { PayCalendar } from '@/domain/records/pay';
import type { Job } from '@/domain/records/schedule';
import { getJobRange } from '@/domain/schedule/jobs';
import { combineActions } from '@/store/actions/action';
import { savePayCalendar } from '@/store/actions/pay';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { getHistoryHref, getSetupPath, type SetupStep } from './navigation';
import { createPaydaysSchema, toAnswerValues, type PaydaysOutput } from './paydaysFormSchema';
import { useTimingValues } from './TimingFields';
import { useEarlierDays, type EarlierDaysAnswer } from './useEarlierDays';
import { useIsUsPay, useJobRecords } from './useJobRecords';

/** Asked even in set-up if a longer rotation removes sea-service adjustments, which it then lists. */
const EXTENSION_CONFIRMATION = {
  title: 'Extend your rotation back?',
  message: '',
  confirmLabel: 'Extend',
};

export interface PaydaysFormProps {
  job: Job;
  record?: PayCalendar;
  step?: SetupStep;
  /** The last day of the check to show when set-up comes back to this step. */
  periodEnd?: DayNumber | null;
  /** What `onAnswer` last received, when set-up comes back to this step. */
  savedAnswer?: EarlierDaysAnswer;
  onAnswer?(answer: EarlierDaysAnswer | undefined): void;
}

/** Returns the form that corrects `record` or, without one, changes the paydays from a check on. */
export function usePaydaysForm(props: PaydaysFormProps) {
  const { record, step, periodEnd } = props;
  const { job, figures, ...question } = useEarlierDays(props.job, props.savedAnswer);
  const store = useAppStore();
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  const isUsPay = useIsUsPay();
  const history = sortCalendars(useJobRecords('payCalendars', job.id));
  const [stored] = useState(() => record ?? findCurrentCalendar(history, today));
  const getTimingValues = useTimingValues(stored?.periodAnchor);
  const isEntry = !!record || !!step || !stored;

  /** Returns the index of the check that the form opens with. */
  function getShownIndex(calendar: PayCalendar): number {
    if (periodEnd) return findNearestPeriodIndex(calendar, periodEnd + 1) - 1;
    if (step) return inferStubIndex(calendar, job, today);
    return isEntry ? 0 : findNextCheckIndex(calendar, Math.min(today, getJobRange(job).to));
  }

  function planCalendar({ cycle, movesToBusinessDay, isCorrection, from }: PaydaysOutput) {
    const typed: CalendarDraft = { ...cycle, jobId: job.id, movesToBusinessDay };
    if (!stored || step) return { ...typed, id: stored?.id };
    return isCorrection
      ? planCalendarCorrection(stored, typed, from ?? typed.periodAnchor)
      : planCalendarChange(history, typed);
  }

  function planSave(output: PaydaysOutput) {
    const planned = planCalendar(output);
    const isFirst = planned.id === history[0]?.id;
    const earlierCount = isFirst ? countEarlierChecks(planned, job, today) : 0;
    const calendar =
      output.countsBack && earlierCount > 0
        ? { ...planned, ...startCycleAt(planned, -earlierCount) }
        : planned;
    return {
      calendar,
      earlierCount,
      reachesJobStart: getPayPeriod(planned, -earlierCount).from <= getJobRange(job).from,
      unscheduledDays: findUnscheduledDays(figures, calendar),
    };
  }

  function buildAction(output: PaydaysOutput) {
    const { calendar, unscheduledDays } = planSave(output);
    return combineActions(
      question.revertSavedAnswer,
      ...(unscheduledDays ? [question.applyAnswer(output, unscheduledDays)] : []),
      savePayCalendar(calendar),
    );
  }

  function finishStep(output: PaydaysOutput) {
    const { cycle, earlierDays, firstDay } = output;
    const wasAsked = !!planSave(output).unscheduledDays;
    props.onAnswer?.(wasAsked ? { earlierDays, firstDay, job, figures } : undefined);
    step?.onDone(toPaydayAnswers(cycle, 0).periodEnd);
  }

  const shownIndex = stored ? getShownIndex(stored) : 0;
  const isNewJob = getJobRange(job).from >= getUnitRange('year', today).from;
  const form = useRecordForm({
    createSchema: createPaydaysSchema,
    defaultValues: {
      ...toAnswerValues(stored && toStubAnswers(stored, shownIndex), formatters),
      ...getTimingValues(isEntry),
      movesToBusinessDay: stored?.movesToBusinessDay ?? isUsPay,
      countsBack: stored ? !!step && shownIndex > 0 : isNewJob,
      ...question.defaultValues,
    },
    parentPath: getSetupPath(job.id),
    isLog: !stored || step?.isRevisited,
    buildAction,
    getConfirmation: (output) =>
      store.previewAction(buildAction(output)).replacedAdjustments.length > 0
        ? EXTENSION_CONFIRMATION
        : null,
    onSaved: step && finishStep,
  });

  const hasStartField = !!stored && !step && form.values.isCorrection;
  return {
    form,
    /** Undefined while the typed dates are incomplete or invalid. */
    plan: form.parsedValues && planSave(form.parsedValues),
    hasHistory: history.length > 1,
    changesFrequency: !!stored && stored.frequency !== form.values.frequency,
    timingProps: {
      form,
      isEntry,
      entryFrom: stored?.periodAnchor,
      historyHref: history.length > 1 ? getHistoryHref(job.id, 'paydays') : null,
      dateField: hasStartField
        ? { label: 'Count pay from', hint: 'It starts with the nearest pay period.' }
        : null,
    },
  };
}
