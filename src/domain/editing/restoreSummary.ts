import { formatCount, type Formatters } from '../formatting';
import { USER_COLLECTION_KEYS, type Records } from '../records';
import { describeRecord } from './recordDescriptions';
import { listDifferences, type RecordDifference } from '../records/differences';
import { SETTING_NAMES, type Settings } from '../records/settings';

const MAX_LISTED_COUNT = 6;

/** The user-facing names of the settings whose change would affect an amount, reminder or form. */
const SETTING_LABELS: Partial<Record<keyof Settings, string>> = {
  currency: 'currency',
  followUpReminders: 'expiry follow-ups',
  crewChangeReminders: 'crew change reminders',
  marinerName: 'name',
  marinerReferenceNumber: 'reference number',
};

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
  const settingLabels = SETTING_NAMES.filter(
    (name) => current.settings[name] !== incoming.settings[name],
  ).flatMap((name) => SETTING_LABELS[name] ?? []);
  if (settingLabels.length > 0) lines.push(`Changes your ${settingLabels.join(', ')}`);
  return {
    lines,
    isCurrentNewer: lines.length > 0 && getLatestActivity(current) >= getLatestActivity(incoming),
  };
}
