import type { Records } from '@/domain/records';
import type { Settings } from '@/domain/records/settings';

import type { RecordsAction } from './action';

export function updateSettings(changes: Partial<Omit<Settings, 'currency'>>): RecordsAction {
  return ({ settings }) => ({ settings: { ...settings, ...changes } });
}

/** Sets the currency of the settings and of the pay profile. No amount is converted. */
export function setCurrency(currency: string): RecordsAction {
  return ({ settings, payProfile }) => ({
    settings: { ...settings, currency },
    payProfile: payProfile && { ...payProfile, currency },
  });
}

/** Adds `unexportedSince` to `changes` if they are the first record changes since an export. */
export function trackUnexportedChanges(
  records: Records,
  changes: Partial<Records>,
  timestamp: string,
): Partial<Records> {
  const settings = changes.settings ?? records.settings;
  const changesRecords = Object.keys(changes).some((key) => key !== 'settings');
  if (!changesRecords || settings.unexportedSince) return changes;
  return { ...changes, settings: { ...settings, unexportedSince: timestamp } };
}
