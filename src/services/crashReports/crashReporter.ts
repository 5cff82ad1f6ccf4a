export interface CrashReporter {
  /** Returns immediately and never throws. */
  captureException(error: unknown): void;
}
