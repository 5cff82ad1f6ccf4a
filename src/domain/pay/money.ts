import { Big } from 'big.js';

/** An integer count of hundredths. Sums are exact; big.js does every multiplication and division. */
export type Cents = number;

export function toCents(amount: string): Cents {
  return Big(amount).times(100).toNumber();
}

/** Returns a decimal string with two decimal places. */
export function toAmount(cents: Cents): string {
  return Big(cents).div(100).toFixed(2);
}

/** Returns `cents` × `multiplier` ÷ `divisor`, rounded half-up to a cent. */
export function scaleCents(cents: Cents, multiplier: number | string, divisor: number): Cents {
  return Big(cents).times(multiplier).div(divisor).round(0, Big.roundHalfUp).toNumber();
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
    if (scaleCents(gross, percent, 100) === part) return percent;
  }
  return exact.toFixed(MAX_PERCENT_DECIMALS);
}
