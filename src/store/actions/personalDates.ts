import { getDateParts, toDayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed } from '@/domain/errors';

import { upsertItem, type RecordsAction } from './action';

interface PersonalDateDraft {
  id?: string;
  name: string;
  date: IsoDate;
  isYearly: boolean;
}

export function savePersonalDate({ id, name, date, isYearly }: PersonalDateDraft): RecordsAction {
  return ({ personalDates }, { today, createId }) => {
    assertDateAllowed(date, today, 'date');
    const { year, month, dayOfMonth } = getDateParts(toDayNumber(date));
    const personalDate = {
      id: id ?? createId(),
      name,
      year: isYearly ? null : year,
      month,
      dayOfMonth,
    };
    return { personalDates: upsertItem(personalDates, personalDate) };
  };
}
