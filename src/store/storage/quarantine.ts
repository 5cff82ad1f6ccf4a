import type { Repository } from '@/services/storage/repository';

/** Holds the values that a repair replaced, as one JSON array `[key, value]` per line, oldest first. */
const QUARANTINE_KEY = 'quarantine';
/** A twentieth of a browser's quota, and above the largest value of a career's records. */
export const MAX_QUARANTINE_LENGTH = 250_000;

export function readQuarantine(repository: Repository): string[] {
  return repository.get(QUARANTINE_KEY)?.split('\n') ?? [];
}

/** Adds `entries`, and keeps the newest lines that fit. It never throws, so it cannot block a save. */
export function addToQuarantine(repository: Repository, entries: [string, unknown][]): void {
  try {
    const lines = [...readQuarantine(repository), ...entries.map((entry) => JSON.stringify(entry))];
    const keptLines: string[] = [];
    let length = 0;
    for (const line of new Set(lines.reverse())) {
      if (length + line.length > MAX_QUARANTINE_LENGTH) continue;
      keptLines.unshift(line);
      length += line.length + 1;
    }
    if (keptLines.length > 0) repository.put(QUARANTINE_KEY, keptLines.join('\n'));
    else if (lines.length > 0) repository.remove(QUARANTINE_KEY);
  } catch {
    // Storing the intact records matters more than keeping a damaged value.
  }
}
