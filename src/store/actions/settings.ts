import { USER_COLLECTION_KEYS, type Records } from '@/domain/records';
import type { Settings } from '@/domain/records/settings';

import type { RecordsAction } from './action';

/** Changing the currency converts no amount. */
export function updateSettings(changes: Partial<Settings>): RecordsAction {
  return ({ settings }) => ({ settings: { ...settings, ...changes } });
}

/** Records in the settings of `after` that a user record changed at `timestamp`, if one did. */
export function stampChange(before: Records, after: Records, timestamp: string): Records {
  if (USER_COLLECTION_KEYS.every((key) => before[key] === after[key])) return after;
  const { unexportedSince } = after.settings;
  // A later time than `timestamp` came from a wrong clock.
  const isOlder = unexportedSince !== null && Date.parse(unexportedSince) < Date.parse(timestamp);
  return {
    ...after,
    settings: {
      ...after.settings,
      lastChangeAt: timestamp,
      unexportedSince: isOlder ? unexportedSince : timestamp,
    },
  };
}
