import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

/**
 * Keeps only fields that cannot hold user data. Error messages are dropped, since any of them can
 * quote an address, a gate code or a token.
 */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, os, device: { model: device?.model, manufacturer: device?.manufacturer } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Without `dsn`, Sentry is never started and nothing leaves the phone. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { captureError: () => {} };
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeSend: removeUserData,
    beforeBreadcrumb: () => null,
    // Native crashes bypass the two hooks above, so the native SDKs must collect nothing more.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
