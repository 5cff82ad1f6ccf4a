import isEqual from 'fast-deep-equal';

import { ValidationError } from '@/domain/errors';
import type { Records } from '@/domain/records';
import { listDifferences, type AnyRecord } from '@/domain/records/differences';
import { SETTING_NAMES, type Settings } from '@/domain/records/settings';

import { combineActions, removeItem, upsertItem, type RecordsAction } from './action';

function assertUnchanged(currentValue: unknown, savedValue: unknown): void {
  if (!isEqual(currentValue, savedValue)) {
    throw new ValidationError('That can’t be undone, because you have made another change since.');
  }
}

function listSettingReversals(before: Settings, after: Settings): RecordsAction[] {
  return SETTING_NAMES.filter((name) => before[name] !== after[name]).map(
    (name) =>
      ({ settings }) => {
        assertUnchanged(settings[name], after[name]);
        return { settings: { ...settings, [name]: before[name] } };
      },
  );
}

/** Reverts each record and setting that differs between `before` and `after`, unless one changed again. */
export function revertChanges(before: Records, after: Records): RecordsAction {
  return (current, context) => {
    const reversals = listDifferences(before, after).map(
      ({ key, id, ...versions }): RecordsAction =>
        (records) => {
          const items: AnyRecord[] = [...records[key]];
          const currentVersion = items.find((item) => item.id === id);
          assertUnchanged(currentVersion, versions.after);
          if (!versions.before) return removeItem(key, id)(records, context);
          if (versions.after) return { [key]: upsertItem(items, versions.before) };
          // List order breaks ties between deductions and between shifts.
          items.splice(
            before[key].findIndex((item) => item.id === id),
            0,
            versions.before,
          );
          return { [key]: items };
        },
    );
    const settingReversals = listSettingReversals(before.settings, after.settings);
    return combineActions(...reversals, ...settingReversals)(current, context);
  };
}
