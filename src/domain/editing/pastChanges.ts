import { formatCount, type Formatters } from '../formatting';
import type { CheckChange, Impact } from './impact';
import { sumCents } from '../pay/money';

/** Returns "$455.00 less", "$20.00 more" or "the same in all". */
function describeNetDifference(checks: CheckChange[], { formatMoney }: Formatters): string {
  const difference = sumCents(checks, (check) => check.netDifference);
  if (difference === 0) return 'the same in all';
  return `${formatMoney(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'}`;
}

/** Returns whether `impact` moves a figure that the user already had. Filling a blank does not. */
export function movesPast({ before, today, days, checks, ...service }: Impact): boolean {
  const firstPayday = before.ledger.paydayRange?.from ?? Infinity;
  // Where days change, they account for the change in sea days, which includes today's.
  const movesOnlyService = days.length === 0;
  return (
    days.some((change) => change.day < today && change.before !== 'none') ||
    checks.some(({ payday }) => payday < today && payday >= firstPayday) ||
    service.replacedAdjustments.length > 0 ||
    (movesOnlyService && (service.seaDayDifference !== 0 || service.creditDifference !== 0))
  );
}

/** Returns one phrase for each kind of past figure that moves, such as "13 past checks, $455.00 less". */
export function describePastChanges(impact: Impact, formatters: Formatters): string[] {
  const { today, seaDayDifference, creditDifference } = impact;
  const days = impact.days.filter(({ day }) => day < today);
  const checks = impact.checks.filter(({ payday }) => payday < today);
  const phrases: string[] = [];
  if (days[0]) {
    const range = formatters.formatRange({ from: days[0].day, to: days.at(-1)!.day });
    phrases.push(`${formatCount(days.length, 'past day')} (${range})`);
  }
  if (checks.length > 0) {
    phrases.push(
      `${formatCount(checks.length, 'past check')}, ${describeNetDifference(checks, formatters)}`,
    );
  }
  if (seaDayDifference !== 0) {
    const direction = seaDayDifference > 0 ? 'more' : 'fewer';
    phrases.push(`your sea days, ${Math.abs(seaDayDifference)} ${direction}`);
  } else if (creditDifference !== 0) {
    const direction = creditDifference > 0 ? 'more' : 'less';
    phrases.push(`your sea credit, ${formatCount(Math.abs(creditDifference), 'day')} ${direction}`);
  }
  return phrases;
}
