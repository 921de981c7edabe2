import type { DeviceServices, Unsubscribe } from '@services/device/types';

export const POLL_INTERVAL_MS = 60_000;

export interface SyncLoop {
  /** Resolves after a pass that began after this call. Never rejects. */
  requestSync(): Promise<void>;
  isStopped(): boolean;
  stop(): void;
}

/** Runs `runPass` on request and every 60 s while the app is active, never twice at once. */
export function createSyncLoop(
  { appState, clock, crashReporter }: DeviceServices,
  runPass: () => Promise<void>,
): SyncLoop {
  let lastPass = Promise.resolve();
  let waitingPass: Promise<void> | null = null;
  let cancelPoll: Unsubscribe | undefined;
  let isStopped = false;

  function poll(): void {
    if (appState.isActive()) {
      void requestSync();
    }
  }

  async function startPass(): Promise<void> {
    waitingPass = null;
    cancelPoll?.();
    if (!isStopped) {
      await runPass().catch(error => crashReporter.captureError(error));
    }
    if (!isStopped) {
      cancelPoll = clock.setTimer(poll, POLL_INTERVAL_MS);
    }
  }

  function requestSync(): Promise<void> {
    waitingPass ??= lastPass.then(startPass);
    lastPass = waitingPass;
    return waitingPass;
  }

  return {
    requestSync,
    isStopped: () => isStopped,
    stop() {
      isStopped = true;
      cancelPoll?.();
    },
  };
}
