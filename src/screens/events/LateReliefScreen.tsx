import { RecordRoute } from '@/components/form/RecordRoute';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { toIsoDate } from '@/domain/dates';
import type { Shift } from '@/domain/records/schedule';
import { findRideOverRange } from '@/domain/schedule/dayRecords';

import { EventForm } from './EventForm';

function LateReliefEditor({ record }: { record?: Shift }) {
  const range = record && findRideOverRange(record);
  if (!range) return <NotFoundScreen />;
  const dates = { from: toIsoDate(range.from), to: toIsoDate(range.to) };
  return <EventForm draft={{ kind: 'rideOver', ...dates }} shift={record} />;
}

/** Corrects a shift as the run of ride-over days that it makes. */
export function LateReliefScreen() {
  return <RecordRoute collection="shifts" form={LateReliefEditor} />;
}
