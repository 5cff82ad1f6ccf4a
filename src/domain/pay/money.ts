import { Big } from 'big.js';

/** An integer count of hundredths. Integer arithmetic is exact; big.js handles every decimal. */
export type Cents = number;

export const ZERO_AMOUNT = '0.00';
const ONE_HUNDRED = Big(100);
const ONE_HUNDREDTH = Big('0.01');

export function toCents(amount: string): Cents {
  return Big(amount).times(ONE_HUNDRED).toNumber();
}

/** Returns a decimal string with two decimal places. */
export function toAmount(cents: Cents): string {
  return Big(cents).div(100).toFixed(2);
}

/** Returns `percent` percent of `cents`, rounded half-up to a cent. */
export function takePercent(cents: Cents, percent: string): Cents {
  return Big(cents).times(percent).times(ONE_HUNDREDTH).round(0, Big.roundHalfUp).toNumber();
}

/** Divides non-negative integers, rounding half-up. It is exact below 2^52. */
export function divideCents(cents: Cents, divisor: number): Cents {
  return Math.floor((2 * cents + divisor) / (2 * divisor));
}

export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => Cents): Cents {
  return items.reduce((total, item) => total + getCents(item), 0);
}

const MAX_PERCENT_DECIMALS = 6;

/** Returns the shortest percentage that yields `part` from `gross`. `gross` must be positive. */
export function derivePercent(part: Cents, gross: Cents): string {
  const exact = Big(part).times(100).div(gross);
  for (let decimalCount = 0; decimalCount < MAX_PERCENT_DECIMALS; decimalCount++) {
    const percent = exact.toFixed(decimalCount);
    if (takePercent(gross, percent) === part) return percent;
  }
  return exact.toFixed(MAX_PERCENT_DECIMALS);
}
