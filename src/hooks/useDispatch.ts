import { showToast } from '@/components/ui/Toast';
import { ValidationError } from '@/domain/errors';
import type { Records } from '@/domain/records';
import { useAppStore } from '@/providers/AppProvider';
import { revertChanges, type RecordsAction } from '@/store/actions/action';

const SAVE_FAILED_MESSAGE =
  'Couldn’t save, so nothing was changed. Free up some storage and try again.';

/** Returns the message of a ValidationError, or `fallbackMessage` for any other error. */
export function getErrorMessage(error: unknown, fallbackMessage = SAVE_FAILED_MESSAGE): string {
  return error instanceof ValidationError ? error.message : fallbackMessage;
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

/** Returns a function that dispatches an action, shows a failure as a toast, and reports success. */
export function useDispatch() {
  const store = useAppStore();
  return function tryDispatch(action: RecordsAction, failureMessage?: string): boolean {
    try {
      store.dispatch(action);
      return true;
    } catch (error) {
      showErrorToast(getErrorMessage(error, failureMessage));
      return false;
    }
  };
}

/** Returns a function that shows `message` with a button that reverts the records to `before`. */
export function useUndoToast() {
  const store = useAppStore();
  const tryDispatch = useDispatch();
  return function showUndoToast(message: string, before: Records): void {
    const undoAction = revertChanges(before, store.getState().records);
    showToast({ message, action: { label: 'Undo', onPress: () => tryDispatch(undoAction) } });
  };
}

/** Like `useDispatch`, and shows `message` with an Undo button on success. */
export function useUndoableDispatch() {
  const store = useAppStore();
  const tryDispatch = useDispatch();
  const showUndoToast = useUndoToast();
  return function dispatchWithUndo(action: RecordsAction, message: string): boolean {
    const before = store.getState().records;
    const isSaved = tryDispatch(action);
    if (isSaved) showUndoToast(message, before);
    return isSaved;
  };
}
