import { useMemo } from 'react';

import type { Impact } from '@/domain/editing/impact';
import { ValidationError } from '@/domain/errors';
import type { RecordsAction } from '@/store/actions/action';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

/**
 * Returns what the action of `buildAction` would move, or null if there is none or it is refused.
 * The action runs again only when `inputKey`, the records or the date change.
 */
export function useImpact(
  inputKey: string,
  buildAction: () => RecordsAction | null,
): Impact | null {
  const store = useAppStore();
  const records = useAppState((state) => state.records);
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
