import { toDayNumber, type DayNumber } from '@/domain/dates';
import type { ScheduleRecord } from '@/domain/schedule/dayRecords';

import { removeItem, type RecordsAction } from './action';
import { setDayLocations, shortenLateRelief } from './dayLocations';
import { removeEvent, removeEventDays } from './events';
import { runAndUpdateJobEnds } from './jobEnds';

/** Takes `day` out of an event or a late relief. The later days of a late relief become an event. */
export function removeRecordDay({ key, record }: ScheduleRecord, day: DayNumber): RecordsAction {
  if (key === 'events') {
    return runAndUpdateJobEnds(removeEventDays(record.id, { from: day, to: day }));
  }
  const laterDays = { from: day + 1, to: toDayNumber(record.actualDate) - 1 };
  return runAndUpdateJobEnds(shortenLateRelief(record, day), setDayLocations(laterDays, 'aboard'));
}

export function removeScheduleRecord({ key, record }: ScheduleRecord): RecordsAction {
  return runAndUpdateJobEnds(
    key === 'events' ? removeEvent(record.id) : removeItem(key, record.id),
  );
}
