import { useRef } from 'react';

import { hideErrorToast, showErrorToast } from '@/components/ui/Toast';
import type { FileExchange } from '@/services/files/fileExchange';
import { useServices } from '@/store/AppProvider';

import { useErrorMessage } from './useErrorMessage';

/** Returns a runner that ignores a task while another is running: a second share sheet throws. */
export function useFileTask(onError = showErrorToast, failureSummary = 'Couldn’t share that.') {
  const { files } = useServices();
  const explainError = useErrorMessage();
  const isRunning = useRef(false);

  return async function runFileTask(task: (files: FileExchange) => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    hideErrorToast();
    try {
      await task(files);
    } catch (error) {
      onError(explainError(error, failureSummary));
    } finally {
      isRunning.current = false;
    }
  };
}
