import { RECORD_KEYS, recordsSchema, type RecordKey, type Records } from '.';
import { ValidationError } from '../errors';

/** The field, besides `id`, that is unique within a collection. */
const UNIQUE_DATE_FIELDS: Partial<Record<RecordKey, string>> = {
  rotations: 'effectiveFrom',
  overrides: 'date',
  notes: 'date',
  assignments: 'from',
};

/** Returns an error for the first id or unique date that the collection under `key` repeats. */
export function findDuplicate(key: RecordKey, value: Records[RecordKey]): ValidationError | null {
  if (!Array.isArray(value)) return null;
  const items: Record<string, unknown>[] = value;
  const dateField = UNIQUE_DATE_FIELDS[key];
  for (const field of dateField ? ['id', dateField] : ['id']) {
    const seenValues = new Set<unknown>();
    for (const item of items) {
      if (seenValues.has(item[field])) {
        const label = field === 'id' ? 'id' : 'date';
        return new ValidationError(`Two entries have the same ${label}, ${item[field]}.`, field);
      }
      seenValues.add(item[field]);
    }
  }
  return null;
}

/** Drops the items that `previous` already holds by reference, since those were validated before. */
function omitUnchangedItems(value: unknown, previous: unknown): unknown {
  if (!Array.isArray(value) || !Array.isArray(previous)) return value;
  const previousItems = new Set<unknown>(previous);
  return value.filter((item: unknown) => !previousItems.has(item));
}

/** Throws a ValidationError unless every value in `changes` satisfies its schema. */
export function assertValidChanges(changes: Partial<Records>, previous: Records): void {
  for (const key of RECORD_KEYS) {
    const value = changes[key];
    if (value === undefined) continue;
    const result = recordsSchema.shape[key].safeParse(omitUnchangedItems(value, previous[key]));
    const issue = result.error?.issues[0];
    if (issue) throw new ValidationError(issue.message, String(issue.path.at(-1)));
    const duplicate = findDuplicate(key, value);
    if (duplicate) throw duplicate;
  }
}
