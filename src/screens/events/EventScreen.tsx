import { RecordRoute } from '@/components/form/RecordRoute';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { toDayNumber, toIsoDate } from '@/domain/dates';
import { shortTextSchema } from '@/domain/records/primitives';
import { eventKindSchema, type DayEvent } from '@/domain/records/schedule';
import { isTradeKind } from '@/domain/schedule/trades';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import type { EventDraft } from '@/store/actions/events';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import { EventForm } from './EventForm';
import { TradeForm } from './TradeForm';

/** Returns the new event that the `kind`, `from` and `label` parameters describe. */
function useRouteDraft(): EventDraft | null {
  const kind = eventKindSchema.safeParse(useRouteParam('kind')).data;
  const day = parseDayParam(useRouteParam('from'), useAppState(selectToday));
  const label = shortTextSchema.safeParse(useRouteParam('label')).data;
  return kind && day !== null ? { kind, from: toIsoDate(day), to: null, label } : null;
}

function EventEditor({ record }: { record?: DayEvent }) {
  const routeDraft = useRouteDraft();
  const draft = record ?? routeDraft;
  if (!draft) return <NotFoundScreen />;
  return isTradeKind(draft.kind) ? (
    <TradeForm kind={draft.kind} firstDay={toDayNumber(draft.from)} event={record} />
  ) : (
    <EventForm draft={draft} event={record} />
  );
}

export function EventScreen() {
  return <RecordRoute collection="events" form={EventEditor} />;
}
