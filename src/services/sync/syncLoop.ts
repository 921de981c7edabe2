import type { DeviceServices, Unsubscribe } from '@services/device/types';

export const POLL_INTERVAL_MS = 60_000;

interface SyncLoop {
  /** Resolves after a pass that began after this call. Never rejects. */
  requestPass(): Promise<void>;
  isStopped(): boolean;
  stop(): void;
}

interface SyncTasks {
  runPass(): Promise<void>;
  /** Runs instead of a polled pass while an earlier pass is still uploading. Must not reject. */
  runPull(): Promise<void>;
}

/** Runs `runPass` on request and every 60 s while the app is active, never twice at once. */
export function createSyncLoop(
  { appState, clock, crashReporter }: DeviceServices,
  { runPass, runPull }: SyncTasks,
): SyncLoop {
  let lastPass = Promise.resolve();
  let waitingPass: Promise<void> | null = null;
  let cancelPoll: Unsubscribe | undefined;
  let isPassRunning = false;
  let isStopped = false;

  function schedulePoll(): void {
    cancelPoll?.();
    cancelPoll = clock.setTimer(handlePollTimer, POLL_INTERVAL_MS);
  }

  function handlePollTimer(): void {
    schedulePoll();
    if (appState.isActive()) {
      void (isPassRunning ? runPull() : requestPass());
    }
  }

  async function startPass(): Promise<void> {
    waitingPass = null;
    if (isStopped) {
      return;
    }
    schedulePoll();
    isPassRunning = true;
    await runPass().catch(error => crashReporter.captureError(error));
    isPassRunning = false;
  }

  function requestPass(): Promise<void> {
    waitingPass ??= lastPass.then(startPass);
    lastPass = waitingPass;
    return waitingPass;
  }

  return {
    requestPass,
    isStopped: () => isStopped,
    stop() {
      isStopped = true;
      cancelPoll?.();
    },
  };
}
