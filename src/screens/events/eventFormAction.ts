import {
  addDaysToDate,
  toDayNumber,
  toDayRange,
  type DayNumber,
  type IsoDate,
} from '@/domain/dates';
import type { DayEvent, Shift } from '@/domain/records/schedule';
import { canShift, findCrewChange } from '@/domain/schedule/crewChangeMoves';
import { isAboard } from '@/domain/schedule/dayKinds';
import type { Schedule } from '@/domain/schedule/schedule';
import { removeItem, type RecordsAction } from '@/store/actions/action';
import { moveCrewChange } from '@/store/actions/crewChanges';
import { logEvent, saveEvent, saveShift } from '@/store/actions/events';
import { saveDaysAboard } from '@/store/actions/jobEnds';
import { runWithService } from '@/store/actions/seaService';

import type { EventFormOutput } from './eventFormSchema';

/** The record that the form corrects. A new event has neither. */
export interface StoredChange {
  event?: DayEvent;
  /** A late relief, which the form shows as its ride-over days. */
  shift?: Shift;
}

/** Returns the present day of the relief that a ride-over from `from` postpones, if it can shift. */
export function findShiftableRelief(
  schedule: Schedule,
  from: IsoDate,
  event: DayEvent | undefined,
): DayNumber | null {
  const day = event?.to ? toDayNumber(event.to) + 1 : toDayNumber(from);
  const relief = findCrewChange(schedule, day);
  if (relief?.destination !== 'home' || !canShift(relief)) return null;
  return relief.origin.day === toDayNumber(from) ? day : null;
}

export function buildEventAction(
  schedule: Schedule,
  { event, shift }: StoredChange,
  values: EventFormOutput,
): RecordsAction {
  const { kind, from, to, rate, label } = values;
  const range = toDayRange(from, to ?? from);
  if (kind === 'rideOver' && values.shiftsSchedule && rate === null && values.service === null) {
    const actualDate = addDaysToDate(to ?? from, 1);
    if (shift) return saveDaysAboard(range, saveShift({ ...shift, actualDate }));
    const reliefDay = findShiftableRelief(schedule, from, event);
    if (reliefDay !== null) return moveCrewChange(reliefDay, { actualDate, shiftsSchedule: true });
  }
  const saveAction = runWithService(values.service, (service) => {
    const draft = { kind, from, to, rate, label, service };
    return event ? saveEvent({ ...draft, id: event.id }) : logEvent(draft);
  });
  if (!isAboard(kind)) return saveAction;
  const removals = shift ? [removeItem('shifts', shift.id)] : [];
  return saveDaysAboard(range, ...removals, saveAction);
}
