import * as Sentry from '@sentry/react-native';

const frameOf = ({ filename, function: name, lineno, colno, in_app }) => ({
  filename,
  function: name,
  lineno,
  colno,
  in_app,
});

/**
 * Keeps where the code failed and on what kind of phone, and nothing else: an error's message,
 * a breadcrumb or an address can quote what a member typed.
 */
const keepOnlyTheFault = (event) => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  platform: event.platform,
  level: event.level,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  exception: {
    values: event.exception?.values.map(({ type, stacktrace }) => ({
      type,
      stacktrace: stacktrace && { frames: stacktrace.frames?.map(frameOf) },
    })),
  },
});

/** @returns {(error: Error) => void} */
export const startCrashReports = (dsn) => {
  if (!dsn) return () => {};
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: keepOnlyTheFault,
  });
  return (error) => Sentry.captureException(error);
};
