import { formatCount, type Formatters } from '../formatting';
import { USER_COLLECTION_KEYS, type Records } from '../records';
import { describeRecord } from './recordDescriptions';
import { listDifferences, type RecordDifference } from '../records/differences';

const MAX_LISTED_COUNT = 6;

/** Returns the latest known time, in epoch milliseconds, at which `records` were current. */
function getLatestActivity({ settings }: Records): number {
  const { lastChangeAt, unexportedSince, lastExportAt } = settings;
  const timestamps = [lastChangeAt, unexportedSince, lastExportAt];
  return Math.max(...timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) : 0)));
}

function describeLoss({ key, before, after }: RecordDifference, formatters: Formatters): string {
  const current = describeRecord(key, before!, formatters);
  if (!after) return `Removes ${current}`;
  const incoming = describeRecord(key, after, formatters);
  return incoming === current ? `Changes ${current}` : `Replaces ${current} with ${incoming}`;
}

/** Describes what replacing `current` with `incoming` would remove, change and add. */
export function summarizeRestore(current: Records, incoming: Records, formatters: Formatters) {
  const differences = listDifferences(current, incoming).filter(({ key }) =>
    USER_COLLECTION_KEYS.includes(key),
  );
  // An outdated expiry is the loss that is least likely to be noticed, so credentials come first.
  const losses = differences
    .filter(({ before }) => before)
    .sort(
      (left, right) => Number(right.key === 'credentials') - Number(left.key === 'credentials'),
    );
  const addedCount = differences.length - losses.length;
  const lines = losses.slice(0, MAX_LISTED_COUNT).map((loss) => describeLoss(loss, formatters));
  if (losses.length > lines.length) {
    lines.push(`Removes or changes ${formatCount(losses.length - lines.length, 'more record')}`);
  }
  if (addedCount > 0) lines.push(`Adds ${formatCount(addedCount, 'record')}`);
  return {
    lines,
    isCurrentNewer: lines.length > 0 && getLatestActivity(current) >= getLatestActivity(incoming),
  };
}
