import isEqual from 'fast-deep-equal';

import { COLLECTION_KEYS, type CollectionItem, type CollectionKey, type Records } from '.';

export type AnyRecord = CollectionItem<CollectionKey>;

/** `before` is undefined for an added record, and `after` for a removed one. */
export interface RecordDifference {
  key: CollectionKey;
  id: string;
  before?: AnyRecord;
  after?: AnyRecord;
}

function listCollectionDifferences(key: CollectionKey, before: AnyRecord[], after: AnyRecord[]) {
  const unmatchedById = new Map(before.map((item) => [item.id, item]));
  const differences: RecordDifference[] = [];
  for (const item of after) {
    const previous = unmatchedById.get(item.id);
    unmatchedById.delete(item.id);
    if (!isEqual(previous, item)) {
      differences.push({ key, id: item.id, before: previous, after: item });
    }
  }
  for (const item of unmatchedById.values()) differences.push({ key, id: item.id, before: item });
  return differences;
}

/** Returns every record that was added, changed or removed. It ignores the settings. */
export function listDifferences(before: Records, after: Records): RecordDifference[] {
  return COLLECTION_KEYS.filter((key) => before[key] !== after[key]).flatMap((key) =>
    listCollectionDifferences(key, before[key], after[key]),
  );
}
