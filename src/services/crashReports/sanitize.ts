import type { ErrorEvent, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;
const SCRIPT_NAME_PATTERN = /[\w.-]+\.(js|bundle|jsbundle)(?=$|\?)/;

/** Copies `error` without its message, whose lines the SDK could otherwise parse as stack frames. */
export function removeMessage(error: unknown): Error {
  const copy = new Error();
  copy.stack = '';
  if (!(error instanceof Error)) return copy;
  if (ERROR_TYPE_PATTERN.test(error.name)) copy.name = error.name;
  copy.stack = (error.stack ?? '').replace(`: ${error.message}`, ': ');
  return copy;
}

function sanitizeFrame(frame: StackFrame): StackFrame[] {
  const scriptName = SCRIPT_NAME_PATTERN.exec(frame.filename ?? '')?.[0];
  if (!scriptName) return [];
  return [
    {
      filename: `app:///${scriptName}`,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    },
  ];
}

/** Rebuilds `event` from an allow-list: error type, stack frames and versions. */
export function sanitizeEvent(
  event: ErrorEvent,
  os: { name: string; version: string },
): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: 'error',
    release: event.release,
    contexts: { os },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace }) => ({
        type,
        mechanism: { type: 'generic', handled: false },
        stacktrace: { frames: stacktrace?.frames?.flatMap(sanitizeFrame) },
      })),
    },
  };
}
