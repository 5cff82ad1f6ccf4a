import { useFieldSchemas } from '@/components/form/useRecordForm';
import { toDayNumber, toIsoDate, type DayRange, type IsoDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import type { Figures } from '@/domain/figures';
import type { Job } from '@/domain/records/schedule';
import { combineActions, saveItem, type RecordsAction } from '@/store/actions/action';
import { extendRotationBack } from '@/store/actions/rotations';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import type { PaydaysOutput } from './paydaysFormSchema';

type EarlierDaysValues = Pick<PaydaysOutput, 'earlierDays' | 'firstDay'>;

/** A saved answer, with the job and the figures as they were before it. */
export interface EarlierDaysAnswer extends EarlierDaysValues {
  job: Job;
  figures: Figures;
}

/**
 * Handles the question about the days that checks count before the schedule of `storedJob` starts.
 * A new answer takes the place of `savedAnswer`.
 */
export function useEarlierDays(storedJob: Job, savedAnswer: EarlierDaysAnswer | undefined) {
  const fields = useFieldSchemas();
  const { formatDate } = useAppState(selectFormatters);
  const storedFigures = useAppState((state) => state.figures);
  const { job, figures } = savedAnswer ?? { job: storedJob, figures: storedFigures };
  const { cycles } = figures.schedule;
  const firstCycle = cycles.find(({ rotation }) => rotation.jobId === job.id);

  /** `extendRotationBack` moves only the first rotation of a career, so a later job's is saved directly. */
  function extendJobRotation(effectiveFrom: IsoDate): RecordsAction {
    return firstCycle && firstCycle !== cycles[0]
      ? saveItem('rotations', { ...firstCycle.rotation, effectiveFrom })
      : extendRotationBack(effectiveFrom);
  }

  function applyAnswer(values: EarlierDaysValues, unscheduledDays: DayRange): RecordsAction {
    if (!values.earlierDays) throw new ValidationError('Choose one.', 'earlierDays');
    if (values.earlierDays === 'unknown') return () => ({});
    if (values.earlierDays === 'sameRotation') {
      return extendJobRotation(toIsoDate(unscheduledDays.from));
    }
    const { data: firstDay, error } = fields.date.safeParse(values.firstDay);
    if (error) throw new ValidationError(error.issues[0]!.message, 'firstDay');
    if (toDayNumber(firstDay) > unscheduledDays.to + 1) {
      throw new ValidationError('It can’t be after your schedule starts.', 'firstDay');
    }
    return combineActions(saveItem('jobs', { ...job, firstDay }), extendJobRotation(firstDay));
  }

  const revertSavedAnswer: RecordsAction = () => {
    if (!savedAnswer || savedAnswer.earlierDays === 'unknown') return {};
    const { jobs, rotations, adjustments } = figures.records;
    return { jobs, rotations, adjustments };
  };

  const defaultValues: EarlierDaysValues = {
    earlierDays: savedAnswer?.earlierDays ?? null,
    firstDay: savedAnswer?.firstDay ?? (firstCycle ? formatDate(firstCycle.from) : ''),
  };
  return { job, figures, defaultValues, applyAnswer, revertSavedAnswer };
}
