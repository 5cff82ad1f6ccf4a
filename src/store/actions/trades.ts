import { toDayRange, type IsoDate } from '@/domain/dates';
import type { DayEvent } from '@/domain/records/schedule';
import { listTradeParts, type TradeKind } from '@/domain/schedule/trades';

import type { RecordsAction } from './action';
import { removeEvent, saveEvent, type EventDraft } from './events';
import { saveDaysAboard } from './jobEnds';

export type TradeDates = Record<'offFrom' | 'offTo' | 'onFrom' | 'onTo', IsoDate>;

export const TRADE_FIELD_NAMES = {
  tradeOff: { from: 'offFrom', to: 'offTo' },
  tradeOn: { from: 'onFrom', to: 'onTo' },
} as const;

/** Fits the stored `parts` of one side to the dates of `side`, and keeps the gaps between them. */
function resizeParts(parts: DayEvent[], side: EventDraft): EventDraft[] {
  const keptParts = parts.filter(({ from, to }) => from <= side.to! && to! >= side.from);
  if (keptParts.length === 0) return [{ ...parts[0], ...side }];
  return keptParts.map((part, index) => ({
    ...part,
    tradeId: side.tradeId,
    from: index === 0 ? side.from : part.from,
    to: index === keptParts.length - 1 ? side.to : part.to,
  }));
}

/** Logs both sides of a trade, or corrects the trade that event `eventId` belongs to. */
export function saveTrade(dates: TradeDates, eventId?: string): RecordsAction {
  return (records, context) => {
    const stored = records.events.find(({ id }) => id === eventId);
    const tradeId = stored?.tradeId ?? context.createId();

    function listSideActions(kind: TradeKind): RecordsAction[] {
      const names = TRADE_FIELD_NAMES[kind];
      const side = { kind, tradeId, from: dates[names.from], to: dates[names.to] };
      const parts = stored ? listTradeParts(records.events, stored, kind) : [];
      return resizeParts(parts, side).map((draft) => saveEvent(draft, names));
    }

    return saveDaysAboard(
      toDayRange(dates.onFrom, dates.onTo),
      ...(stored ? [removeEvent(stored.id)] : []),
      ...listSideActions('tradeOff'),
      ...listSideActions('tradeOn'),
    )(records, context);
  };
}
