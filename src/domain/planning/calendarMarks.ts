import { toDayNumber, toIsoDate, type DayRange, type IsoDate } from '../dates';
import type { DayMark } from '../dayMarks';
import { listPayPeriods } from '../pay/periods';
import type { Records } from '../records';
import { listOccasions } from './occasions';

/** Returns every payday, expiry, holiday, personal date and note in `range`. */
export function listCalendarMarks(
  records: Records,
  showHolidays: boolean,
  range: DayRange,
): DayMark[] {
  const { payProfile, credentials, personalDates, notes, overrides } = records;
  const firstDate = toIsoDate(range.from);
  const lastDate = toIsoDate(range.to);
  const isVisible = (date: IsoDate) => date >= firstDate && date <= lastDate;

  const paydays = (payProfile ? listPayPeriods(payProfile, range) : []).map(
    ({ payday }): DayMark => ({ day: payday, kind: 'payday', label: 'Payday' }),
  );
  const expiries = credentials
    .filter(({ expiryDate }) => isVisible(expiryDate))
    .map(({ id, name, expiryDate }): DayMark => ({
      day: toDayNumber(expiryDate),
      kind: 'expiry',
      label: `${name} expires`,
      recordId: id,
    }));
  const noteMarks = [...notes, ...overrides.filter((override) => override.note)]
    .filter(({ date }) => isVisible(date))
    .map(({ date }): DayMark => ({ day: toDayNumber(date), kind: 'note', label: 'Has a note' }));
  return [
    ...paydays,
    ...expiries,
    ...listOccasions({ personalDates, showHolidays }, range),
    ...noteMarks,
  ];
}
