import { listExpiries } from '../credentials';
import { toDayNumber, toIsoDate, type DayRange, type IsoDate } from '../dates';
import type { DayMark } from '../dayMarks';
import type { PayLedger } from '../pay/ledger';
import type { Records } from '../records';
import { listOccasions } from './occasions';

/** Returns every payday, expiry, holiday, personal date and note in `range`. */
export function listCalendarMarks(
  records: Records,
  ledger: PayLedger,
  showHolidays: boolean,
  range: DayRange,
): DayMark[] {
  const { credentials, personalDates, notes } = records;
  const firstDate = toIsoDate(range.from);
  const lastDate = toIsoDate(range.to);
  const isVisible = (date: IsoDate) => date >= firstDate && date <= lastDate;

  const paydays = [...new Set(ledger.listPeriods(range).map(({ payday }) => payday))].map(
    (day): DayMark => ({ day, kind: 'payday', label: 'Payday' }),
  );
  const expiries = listExpiries(credentials, range).map(({ day, credential }): DayMark => ({
    day,
    kind: 'expiry',
    label: `${credential.name} expires`,
    recordId: credential.id,
  }));
  const noteMarks = notes
    .filter(({ date }) => isVisible(date))
    .map(({ date }): DayMark => ({ day: toDayNumber(date), kind: 'note', label: 'Has a note' }));
  return [
    ...paydays,
    ...expiries,
    ...listOccasions({ personalDates, showHolidays }, range),
    ...noteMarks,
  ];
}
