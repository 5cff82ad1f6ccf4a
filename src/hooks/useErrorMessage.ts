import { ValidationError } from '@/domain/errors';
import { StorageError } from '@/services/storage/repository';
import { useServices } from '@/store/AppProvider';

const QUOTA_ADVICE =
  'A browser holds under 3 MB of records, counting those kept for “Undo last restore”. The phone app holds more.';
const STORAGE_ADVICE = 'Free up some storage and try again.';
const UNEXPECTED_ADVICE = 'Something went wrong. Try again.';

/**
 * Returns a function that gives the user-facing message of an error, and reports an unexpected one.
 * `summary` says what failed, and precedes the advice for an error that has no message of its own.
 */
export function useErrorMessage() {
  const { crashReporter } = useServices();
  return function explainError(error: unknown, summary = 'Couldn’t save, so nothing was changed.') {
    if (error instanceof ValidationError) return error.message;
    if (error instanceof StorageError) {
      return `${summary} ${error.isQuotaExceeded ? QUOTA_ADVICE : STORAGE_ADVICE}`;
    }
    crashReporter.captureException(error);
    return `${summary} ${UNEXPECTED_ADVICE}`;
  };
}
