import { useRecordForm } from '@/components/form/useRecordForm';
import type { ConfirmationRequest } from '@/components/ui/ConfirmationProvider';
import { toDayNumber } from '@/domain/dates';
import type { Rotation } from '@/domain/records/schedule';
import { formatRotation } from '@/domain/schedule/labels';
import { getDefaultEffectiveDate, type RotationFields } from '@/domain/schedule/rotationChanges';
import { findInterval } from '@/domain/timeline';
import { getLocalDay } from '@/domain/timeZones';
import { runAndUpdateJobEnds } from '@/store/actions/jobEnds';
import { changeRotation, correctRotation } from '@/store/actions/rotations';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

import {
  createRotationFormSchema,
  getSegmentValues,
  type RotationFormOutput,
} from './rotationFormSchema';

/** The form that corrects `record` or, without one, adds a rotation. */
export function useRotationForm(record: Rotation | undefined, onSaved?: () => void) {
  const today = useAppState(selectToday);
  const timeZone = useAppState((state) => state.timeZone);
  const rotations = useAppState((state) => state.records.rotations);
  const { cycles } = useAppState(selectSchedule);
  const { formatIsoDate, formatTime } = useAppState(selectFormatters);
  const template = record ?? cycles.at(-1)?.rotation;
  const otherRotations = rotations.filter(({ id }) => id !== record?.id);
  // A correction takes the default that it would have had on the day the rotation was entered.
  const entryDay = record ? getLocalDay(Date.parse(record.createdAt), timeZone) : today;
  const getDefaultDate = (fields: Pick<Rotation, 'startDate' | 'segments'>) =>
    getDefaultEffectiveDate(fields, otherRotations, entryDay);

  function toRotationFields(values: RotationFormOutput): RotationFields {
    return { ...values, effectiveFrom: values.effectiveFrom ?? getDefaultDate(values) };
  }

  /** Asks before a new rotation replaces another, or ends before the current one begins. */
  function getConfirmation(values: RotationFormOutput): ConfirmationRequest | null {
    if (record) return null;
    const { effectiveFrom } = toRotationFields(values);
    const date = formatIsoDate(effectiveFrom);
    const replaced = findInterval(cycles, toDayNumber(effectiveFrom))?.rotation;
    if (replaced?.effectiveFrom === effectiveFrom) {
      return {
        title: 'Replace your rotation?',
        message: `${formatRotation(replaced)} also begins on ${date}.`,
        confirmLabel: 'Replace',
      };
    }
    const current = findInterval(cycles, today)?.rotation;
    if (!current || current.effectiveFrom < effectiveFrom) return null;
    return {
      title: 'Add an earlier rotation?',
      message: `${date} is before your current rotation began. You stay on ${formatRotation(current)}.`,
      confirmLabel: 'Add',
    };
  }

  const hasOwnEffectiveDate = record && record.effectiveFrom !== getDefaultDate(record);
  return useRecordForm({
    createSchema: createRotationFormSchema,
    defaultValues: {
      segments: getSegmentValues(template),
      startDate: formatIsoDate(record?.startDate),
      crewChangeTime: template?.crewChangeTime ? formatTime(template.crewChangeTime) : '',
      effectiveFrom: hasOwnEffectiveDate ? formatIsoDate(record.effectiveFrom) : '',
    },
    parentPath: '/rotations',
    buildAction(values) {
      const fields = toRotationFields(values);
      return runAndUpdateJobEnds(
        record ? correctRotation(record.id, fields) : changeRotation(fields),
      );
    },
    getConfirmation,
    onSaved,
  });
}
