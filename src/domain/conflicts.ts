import type { DayNumber } from './dates';
import type { CollectionItem } from './records';

/** A stored record that does not count, in whole or on some of its days. Conflicts are computed. */
export type Conflict = {
  [Key in 'shifts' | 'events' | 'extraPay' | 'stubs']: {
    key: Key;
    record: CollectionItem<Key>;
    /** The days at fault, in ascending order. Never empty. */
    days: DayNumber[];
    /** User-facing explanation. */
    reason: string;
  };
}['shifts' | 'events' | 'extraPay' | 'stubs'];
