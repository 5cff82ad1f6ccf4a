import { useRef } from 'react';

import { useServices } from '@/providers/AppProvider';
import type { FileExchange } from '@/services/files/fileExchange';

import { getErrorMessage, showErrorToast } from './useDispatch';

const SHARE_FAILED_MESSAGE = 'Couldn’t share that. Check that there is free storage and try again.';

/** Returns a runner that ignores a task while another is running: a second share sheet throws. */
export function useFileTask(onError = showErrorToast, failureMessage = SHARE_FAILED_MESSAGE) {
  const { files } = useServices();
  const isRunning = useRef(false);

  return async function runFileTask(task: (files: FileExchange) => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await task(files);
    } catch (error) {
      onError(getErrorMessage(error, failureMessage));
    } finally {
      isRunning.current = false;
    }
  };
}
