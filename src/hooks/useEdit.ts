import { useConfirmation, type ConfirmationRequest } from '@/components/ui/ConfirmationProvider';
import { showErrorToast, showToast, type ToastAction } from '@/components/ui/Toast';
import { describePastChanges, movesPast } from '@/domain/editing/pastChanges';
import { formatCount } from '@/domain/formatting';
import type { Schedule } from '@/domain/schedule/schedule';
import { buildChangeMessage } from '@/domain/sharing/changeMessage';
import type { RecordsAction } from '@/store/actions/action';
import { useAppStore } from '@/store/AppProvider';
import type { AppStore } from '@/store/appStore';
import { selectFormatters, selectSchedule } from '@/store/selectors';

import { shareMessage } from './shareMessage';
import { useDispatch } from './useDispatch';
import { useErrorMessage } from './useErrorMessage';
import { useFileTask } from './useFileTask';

export interface EditOptions {
  /** The toast that offers Undo. */
  message?: string;
  /** True if the action logs what happened, which needs only its preview even if it is in the past. */
  isLog?: boolean;
  /** A question to ask in any case. What the action moves in the past is added to its message. */
  confirmation?: ConfirmationRequest | null;
}

const CORRECTION_CONFIRMATION: ConfirmationRequest = {
  title: 'Change the past?',
  message: '',
  confirmLabel: 'Change',
};

function buildConfirmation(store: AppStore, action: RecordsAction, options: EditOptions) {
  if (options.isLog && !options.confirmation) return null;
  const impact = store.previewAction(action);
  const request = options.confirmation ?? (movesPast(impact) ? CORRECTION_CONFIRMATION : null);
  if (!request) return null;
  const phrases = describePastChanges(impact, selectFormatters(store.getState()));
  const conflictCount = impact.newConflicts.length;
  const replaced = impact.replacedAdjustments.map(
    ({ days, reason }) => `${formatCount(days, 'day')}: ${reason}`,
  );
  const sentences = [
    request.message,
    phrases.length > 0 && `This changes ${phrases.join('; ')}.`,
    conflictCount > 0 && `${formatCount(conflictCount, 'record')} will need review.`,
    replaced.length > 0 &&
      'So that no day counts twice, it replaces the days that you added by hand.',
  ];
  return {
    ...request,
    message: sentences.filter(Boolean).join(' '),
    details: [...(request.details ?? []), ...replaced],
  };
}

/**
 * The one path of every change to a record: it confirms what moves in the past, and offers Undo
 * and, if a coming crew change moved, a message that says so.
 */
export function useEdit() {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const tryDispatch = useDispatch();
  const explainError = useErrorMessage();
  const runFileTask = useFileTask();

  /** Returns null unless a coming crew change has moved since the schedule was `before`. */
  function buildTellHomeButton(before: Schedule): ToastAction | null {
    const state = store.getState();
    const text = buildChangeMessage(
      before,
      selectSchedule(state),
      state.today,
      selectFormatters(state),
    );
    if (!text) return null;
    return { label: 'Tell home', onPress: () => runFileTask((files) => shareMessage(files, text)) };
  }

  /** Resolves to the Undo button, or to null if the user declines. Rejects if the save fails. */
  async function commitEdit(
    action: RecordsAction,
    options: EditOptions = {},
  ): Promise<ToastAction | null> {
    const records = store.readStoredRecords();
    const request = buildConfirmation(store, action, options);
    if (request) {
      if (!(await requestConfirmation(request))) return null;
      // The answer applies only to the records that the question described.
      if (store.readStoredRecords() !== records) return commitEdit(action, options);
    }
    const previousSchedule = selectSchedule(store.getState());
    const undoAction = store.dispatch(action);
    const undoButton = { label: 'Undo', onPress: () => tryDispatch(undoAction) };
    const tellHomeButton = buildTellHomeButton(previousSchedule);
    const actions = tellHomeButton ? [undoButton, tellHomeButton] : [undoButton];
    showToast({ message: options.message ?? 'Saved.', actions });
    return undoButton;
  }

  /** Like `commitEdit`, but shows a failure as a toast and resolves to null. */
  function tryEdit(action: RecordsAction, options?: EditOptions): Promise<ToastAction | null> {
    return commitEdit(action, options).catch((error: unknown) => {
      showErrorToast(explainError(error));
      return null;
    });
  }

  return { commitEdit, tryEdit };
}
