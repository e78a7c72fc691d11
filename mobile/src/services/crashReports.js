import * as Sentry from '@sentry/react-native';

// Sentry also reads the later lines of a message as frames. The source map gives the names back.
const positionsIn = (frames = []) =>
  frames
    .filter(({ colno }) => colno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));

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
    values: event.exception?.values.map(({ type, mechanism, stacktrace }) => ({
      type,
      // By this Sentry knows a fatal error, which it must save before the app is closed.
      mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      stacktrace: stacktrace && { frames: positionsIn(stacktrace.frames) },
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
    // The native SDKs' own events skip beforeSend, and carry a message and an id for the phone.
    // The stores' consoles report native crashes and hangs instead.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return (error) => Sentry.captureException(error);
};
