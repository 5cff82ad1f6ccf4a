import { assertDateAllowed } from '@/domain/errors';
import type { Credential } from '@/domain/records/credentials';
import { getCredentialReminderId } from '@/domain/reminders';

import { upsertItem, type Draft, type RecordsAction } from './action';

export function saveCredential(
  draft: Draft<Omit<Credential, 'notificationId' | 'updatedAt'>>,
): RecordsAction {
  return ({ credentials }, { today, timestamp, createId }) => {
    assertDateAllowed(draft.issueDate, today, 'issueDate');
    assertDateAllowed(draft.expiryDate, today, 'expiryDate');
    const id = draft.id ?? createId();
    const notificationId = getCredentialReminderId(id);
    return {
      credentials: upsertItem(credentials, { ...draft, id, notificationId, updatedAt: timestamp }),
    };
  };
}
