import { createDay, toIsoDate } from '@/domain/dates';
import { assertDateAllowed } from '@/domain/errors';
import type { PersonalDate } from '@/domain/records/personalDates';

import { saveItem, type Draft, type RecordsAction } from './action';

/** The date limits apply only to a one-time date. */
export function savePersonalDate(draft: Draft<PersonalDate>): RecordsAction {
  return (records, context) => {
    const { year, month, dayOfMonth } = draft;
    if (year !== null) {
      assertDateAllowed(toIsoDate(createDay(year, month, dayOfMonth)), context.today, 'date');
    }
    return saveItem('personalDates', draft)(records, context);
  };
}
