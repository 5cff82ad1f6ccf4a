import { getSaveTimestamps } from '@/domain/credentialReminders';
import { findMmcExpiryDate } from '@/domain/credentials';
import { assertDateAllowed } from '@/domain/errors';
import type { Credential } from '@/domain/records/credentials';
import { getCredentialReminderId } from '@/domain/reminders';

import { combineActions, removeItem, upsertItem, type Draft, type RecordsAction } from './action';

/** Gives the MMC's expiry date to each credential that follows it. Without an MMC, they keep theirs. */
const applyMmcExpiry: RecordsAction = ({ credentials }, { timestamp }) => {
  const expiryDate = findMmcExpiryDate(credentials);
  if (expiryDate === null) return {};
  return {
    credentials: credentials.map((credential) => {
      if (!credential.followsMmc || credential.expiryDate === expiryDate) return credential;
      // An MMC that expires before the credential's issue date is not the one that carries it.
      if (credential.issueDate !== null && credential.issueDate > expiryDate) return credential;
      return { ...credential, expiryDate, updatedAt: timestamp, datesSavedAt: timestamp };
    }),
  };
};

export function saveCredential(
  draft: Draft<Omit<Credential, 'notificationId' | 'updatedAt' | 'datesSavedAt'>>,
): RecordsAction {
  return combineActions(({ credentials }, { today, timestamp, createId }) => {
    assertDateAllowed(draft.issueDate, today, 'issueDate');
    assertDateAllowed(draft.expiryDate, today, 'expiryDate');
    const id = draft.id ?? createId();
    const previous = credentials.find((credential) => credential.id === id);
    const notificationId = draft.expiryDate === null ? null : getCredentialReminderId(id);
    const timestamps = getSaveTimestamps(previous, draft, timestamp);
    return {
      credentials: upsertItem(credentials, { ...draft, id, notificationId, ...timestamps }),
    };
  }, applyMmcExpiry);
}

export function removeCredential(id: string): RecordsAction {
  return combineActions(removeItem('credentials', id), applyMmcExpiry);
}
