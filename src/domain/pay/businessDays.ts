import { memoizeByKey } from '@/lib/memoize';
import { FEDERAL_HOLIDAYS } from '@/registry/holidays';

import { getDateParts, type DayNumber } from '../dates';
import { getHolidayDay } from '../planning/holidays';

const SUNDAY = 0;
const SATURDAY = 6;
/** A holiday beside a weekend closes the banks for three days. */
export const MAX_PAYDAY_MOVE = 3;

/** A holiday on a Sunday closes the Monday. One on a Saturday closes no other day. */
const getClosedDays = memoizeByKey((year: number) =>
  Object.values(FEDERAL_HOLIDAYS)
    .flatMap((rule) => getHolidayDay(rule, year) ?? [])
    .map((day) => (getDateParts(day).weekday === SUNDAY ? day + 1 : day)),
);

function isBusinessDay(day: DayNumber): boolean {
  const { year, weekday } = getDateParts(day);
  return weekday !== SUNDAY && weekday !== SATURDAY && !getClosedDays(year).includes(day);
}

/** Returns the latest day, on or before `day`, on which the Federal Reserve is open. */
export function moveToBusinessDay(day: DayNumber): DayNumber {
  let businessDay = day;
  while (!isBusinessDay(businessDay)) businessDay--;
  return businessDay;
}
