import { hideErrorToast, showErrorToast } from '@/components/ui/Toast';
import type { RecordsAction } from '@/store/actions/action';
import { useAppStore } from '@/store/AppProvider';

import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that dispatches an action, shows a failure as a toast, and reports success.
 * It is for settings and for Undo. A change to a record goes through `useEdit`.
 */
export function useDispatch() {
  const store = useAppStore();
  const explainError = useErrorMessage();
  return function tryDispatch(action: RecordsAction, failureSummary?: string): boolean {
    try {
      store.dispatch(action);
      hideErrorToast();
      return true;
    } catch (error) {
      showErrorToast(explainError(error, failureSummary));
      return false;
    }
  };
}
