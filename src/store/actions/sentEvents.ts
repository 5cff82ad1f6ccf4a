import type { SentEvent } from '@/domain/records/sentEvents';
import { mergeSentEvents } from '@/domain/sharing/sentEvents';

import type { RecordsAction } from './action';

/** Is not an edit: a file that has been sent cannot be undone. */
export function recordSentEvents(events: readonly SentEvent[]): RecordsAction {
  return ({ sentEvents }) => ({ sentEvents: mergeSentEvents(sentEvents, events) });
}
