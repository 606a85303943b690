import * as Sentry from '@sentry/react-native';

/**
 * Only the kind of error and where in the code it arose. Its message is left out, since a message
 * can quote what the user typed.
 */
function withoutContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, debug_meta } = event;
  const values = event.exception?.values?.map((error) => ({
    type: error.stacktrace?.frames?.length ? error.type : 'Error',
    stacktrace: {
      frames: error.stacktrace?.frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
    },
  }));
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    debug_meta,
    exception: { values },
  };
}

const DSN = String(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '');

export function startCrashReports(): void {
  if (!DSN) return;
  Sentry.init({
    dsn: DSN,
    // The native SDKs send events of their own, which `beforeSend` would never see.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutContent,
  });
}

export function reportCrash(error: unknown): void {
  if (DSN) Sentry.captureException(error);
}
