import type { ErrorEvent, Exception, ReactNativeOptions, StackFrame } from '@sentry/react-native';

const ifCode = (name: string | undefined) => (name && /^[\w$.#<>]+$/.test(name) ? name : undefined);

// A message of several lines can be mistaken for frames, so only those with a file, line and column are kept.
const placesInCode = (frames: StackFrame[] = []): StackFrame[] =>
  frames
    .filter(frame => /^app:\/\/\/[\w.]+$/.test(frame.filename ?? '') && frame.colno !== undefined)
    .map(({ filename, lineno, colno, in_app, function: name }) => ({
      filename,
      lineno,
      colno,
      in_app,
      function: ifCode(name),
    }));

/** Any message may quote a customer, so none is sent. */
const withoutMessage = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type: ifCode(type),
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: placesInCode(stacktrace?.frames) },
});

/** Builds each event anew from an allow-list, so a field that Sentry adds later cannot leak. */
function allowedParts(event: ErrorEvent, { originalException }: { originalException?: unknown }): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { shopId, role, source } = event.tags ?? {};
  const { status } = Object(originalException) as { status?: unknown };
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    tags: { shopId, role, source, httpStatus: typeof status === 'number' ? status : undefined },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}

export const CRASH_OPTIONS = {
  beforeSend: allowedParts,
  maxBreadcrumbs: 0,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  // The native SDKs would send these without passing them through `beforeSend`.
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
} satisfies ReactNativeOptions;
