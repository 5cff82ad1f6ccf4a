import { groupItems } from '@/lib/grouping';

import type { DayEarning } from './earnings';
import type { Cents } from './money';
import { DAY_STATUS_LABELS } from '../schedule/labels';

/** The days of one check that are paid alike, as one line of a stub. */
export interface EarningGroup extends Pick<DayEarning, 'status'> {
  /** True for days on at the day rate. */
  isPlain: boolean;
  label: string;
  dayCount: number;
  /** Negative for docked days. */
  rate: Cents;
}

/** Returns the user-facing reason for the amount of a day. */
export function describeDayEarning({ status, event, rule }: DayEarning): string {
  if (rule === 'halfDay') return 'Crew change, half pay';
  if (rule === 'crewChangeDay') return 'Crew change';
  if (rule === 'docked') return status === 'sick' ? 'Sick day, docked' : 'Missed day, docked';
  return event?.label || DAY_STATUS_LABELS[status];
}

/** Groups the days that add to or take from a check. Plain days on come first. */
export function groupDayEarnings(days: readonly DayEarning[]): EarningGroup[] {
  const isPlain = ({ status, rule }: DayEarning) => status === 'on' && rule === null;
  const paidDays = days.filter(({ amount }) => amount !== 0);
  const groups = groupItems(
    [...paidDays.filter(isPlain), ...paidDays.filter((day) => !isPlain(day))],
    (day) => `${day.amount} ${describeDayEarning(day)}`,
  );
  return [...groups.values()].map((group) => {
    const first = group[0]!;
    return {
      status: first.status,
      isPlain: isPlain(first),
      label: describeDayEarning(first),
      dayCount: group.length,
      rate: first.amount,
    };
  });
}
