/** The default handler of a fatal error ends the process, so the request needs time to start. */
const FATAL_ERROR_DELAY_MS = 500;

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export function subscribeToUnhandledErrors(listener: (error: unknown) => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    listener(error);
    if (isFatal) setTimeout(() => defaultHandler(error, isFatal), FATAL_ERROR_DELAY_MS);
    else defaultHandler(error, isFatal);
  });

  const { HermesInternal } = globalThis as { HermesInternal?: HermesRuntime | null };
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => listener(error),
  });
}
