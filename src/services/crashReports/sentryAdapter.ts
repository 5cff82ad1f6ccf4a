import { Platform } from 'react-native';

import { APP_VERSION } from '@/lib/version';

import type { CrashReporter } from './crashReporter';
import { removeMessage, sanitizeEvent } from './sanitize';
import { subscribeToUnhandledErrors } from './unhandledErrors';

async function loadSentry(dsn: string) {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    release: `hitchlight@${APP_VERSION}`,
    // The native layer bypasses `beforeSend` and queues events on disk.
    enableNative: false,
    enableNativeNagger: false,
    defaultIntegrations: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) =>
      sanitizeEvent(event, { name: Platform.OS, version: String(Platform.Version) }),
  });
  return Sentry;
}

/** Reports unhandled errors to `dsn`; does nothing without one. The SDK loads on the first error. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureException: () => {} };

  let sentry: ReturnType<typeof loadSentry> | undefined;
  const captureException = (error: unknown) => {
    sentry ??= loadSentry(dsn);
    // A failure to report is dropped, or it would be reported in turn.
    sentry.then((Sentry) => Sentry.captureException(removeMessage(error))).catch(() => {});
  };
  subscribeToUnhandledErrors(captureException);
  return { captureException };
}
