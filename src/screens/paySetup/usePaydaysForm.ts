import { useState } from 'react';

import { useFieldSchemas, useRecordForm } from '@/components/form/useRecordForm';
import {
  getUnitRange,
  toDayNumber,
  toIsoDate,
  type DayNumber,
  type DayRange,
  type IsoDate,
} from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import {
  countEarlierChecks,
  findCurrentCalendar,
  findUnscheduledDays,
  planCalendarChange,
  planCalendarCorrection,
  sortCalendars,
  type CalendarDraft,
} from '@/domain/pay/calendarChanges';
import { startCycleAt } from '@/domain/pay/calendarSetup';
import { toPaydayAnswers } from '@/domain/pay/paydayAnswers';
import { findNearestPeriodIndex, findPaydayIndex, getPayPeriod } from '@/domain/pay/periods';
import type { PayCalendar } from '@/domain/records/pay';
import type { Job } from '@/domain/records/schedule';
import { getJobRange } from '@/domain/schedule/jobs';
import { combineActions, saveItem, type RecordsAction } from '@/store/actions/action';
import { savePayCalendar } from '@/store/actions/pay';
import { extendRotationBack } from '@/store/actions/rotations';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { getHistoryHref, getSetupPath, type SetupStep } from './navigation';
import { createPaydaysSchema, toAnswerValues, type PaydaysOutput } from './paydaysFormSchema';
import { useTimingValues } from './TimingFields';
import { useIsUsPay, useJobRecords } from './useJobRecords';

export interface PaydaysFormProps {
  job: Job;
  record?: PayCalendar;
  step?: SetupStep;
  /** The last day of the check to show when set-up comes back to this step. */
  periodEnd?: DayNumber | null;
}

/** Returns the form that corrects `record` or, without one, changes the paydays from a check on. */
export function usePaydaysForm({ job, record, step, periodEnd }: PaydaysFormProps) {
  const today = useAppState(selectToday);
  const formatters = useAppState(selectFormatters);
  const figures = useAppState((state) => state.figures);
  const isUsPay = useIsUsPay();
  const fields = useFieldSchemas();
  const history = sortCalendars(useJobRecords('payCalendars', job.id));
  const [stored] = useState(() => record ?? findCurrentCalendar(history, today));
  const getTimingValues = useTimingValues(stored?.periodAnchor);
  const isEntry = !!record || !!step || !stored;

  const { cycles } = figures.schedule;
  const firstCycle = cycles.find(({ rotation }) => rotation.jobId === job.id);

  /** Returns the index of the check that the form opens with. */
  function getShownIndex(calendar: PayCalendar): number {
    if (periodEnd) return findNearestPeriodIndex(calendar, periodEnd + 1) - 1;
    return isEntry ? 0 : findPaydayIndex(calendar, Math.min(today, getJobRange(job).to));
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

  /** `extendRotationBack` moves only the first rotation of a career, so a later job's is saved directly. */
  function extendJobRotation(effectiveFrom: IsoDate): RecordsAction {
    return firstCycle && firstCycle !== cycles[0]
      ? saveItem('rotations', { ...firstCycle.rotation, effectiveFrom })
      : extendRotationBack(effectiveFrom);
  }

  function buildScheduleAction(output: PaydaysOutput, unscheduledDays: DayRange): RecordsAction {
    if (!output.earlierDays) throw new ValidationError('Choose one.', 'earlierDays');
    if (output.earlierDays === 'unknown') return () => ({});
    if (output.earlierDays === 'sameRotation') {
      return extendJobRotation(toIsoDate(unscheduledDays.from));
    }
    const { data: firstDay, error } = fields.date.safeParse(output.firstDay);
    if (error) throw new ValidationError(error.issues[0]!.message, 'firstDay');
    if (toDayNumber(firstDay) > unscheduledDays.to + 1) {
      throw new ValidationError('It can’t be after your schedule starts.', 'firstDay');
    }
    return combineActions(saveItem('jobs', { ...job, firstDay }), extendJobRotation(firstDay));
  }

  const shownIndex = stored ? getShownIndex(stored) : 0;
  const isNewJob = getJobRange(job).from >= getUnitRange('year', today).from;
  const form = useRecordForm({
    createSchema: createPaydaysSchema,
    defaultValues: {
      ...toAnswerValues(stored && toPaydayAnswers(stored, shownIndex), formatters),
      ...getTimingValues(isEntry),
      movesToBusinessDay: stored?.movesToBusinessDay ?? isUsPay,
      countsBack: stored ? !!step && shownIndex > 0 : isNewJob,
      earlierDays: null,
      firstDay: firstCycle ? formatters.formatDate(firstCycle.from) : '',
    },
    parentPath: getSetupPath(job.id),
    isLog: !stored,
    buildAction(output) {
      const { calendar, unscheduledDays } = planSave(output);
      return unscheduledDays
        ? combineActions(buildScheduleAction(output, unscheduledDays), savePayCalendar(calendar))
        : savePayCalendar(calendar);
    },
    onSaved: step && (({ cycle }) => step.onDone(toPaydayAnswers(cycle, 0).periodEnd)),
  });

  const hasStartField = !!stored && !step && form.values.isCorrection;
  return {
    form,
    /** Undefined while the typed dates are incomplete or invalid. */
    plan: form.parsedValues && planSave(form.parsedValues),
    hasHistory: history.length > 1,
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
