import { useMemo, useState } from 'react';

import type { Impact } from '@/domain/editing/impact';
import { ValidationError } from '@/domain/errors';
import type { RecordsAction } from '@/store/actions/action';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

/**
 * Returns what the action of `buildAction` would move, or null if there is none or it is refused.
 * The action runs again only when `inputKey`, the records or the date change. While `isSaving`, the
 * result stays, since the records then change by the action itself.
 */
export function useImpact(
  inputKey: string,
  buildAction: () => RecordsAction | null,
  isSaving: boolean,
): Impact | null {
  const store = useAppStore();
  const latestRecords = useAppState((state) => state.records);
  const [records, setRecords] = useState(latestRecords);
  if (!isSaving && records !== latestRecords) setRecords(latestRecords);
  const today = useAppState(selectToday);
  return useMemo(() => {
    try {
      const action = buildAction();
      return action && store.previewAction(action);
    } catch (error) {
      if (error instanceof ValidationError) return null;
      throw error;
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `inputKey` stands for `buildAction`
  }, [inputKey, records, store, today]);
}
