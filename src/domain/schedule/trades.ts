import { sortByText } from '@/lib/sorting';

import type { DayEvent, EventKind } from '../records/schedule';

export type TradeKind = 'tradeOn' | 'tradeOff';

export function isTradeKind(kind: EventKind): kind is TradeKind {
  return kind === 'tradeOn' || kind === 'tradeOff';
}

/** Returns one side of the trade of `event`, in date order. Logging over a side can split it. */
export function listTradeParts(events: readonly DayEvent[], event: DayEvent, kind: TradeKind) {
  const isInTrade = (other: DayEvent) =>
    event.tradeId === null ? other.id === event.id : other.tradeId === event.tradeId;
  const parts = events.filter((other) => other.kind === kind && isInTrade(other));
  return sortByText(parts, ({ from }) => from);
}
