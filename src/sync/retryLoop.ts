import { getBackoffDelayMs } from './backoff';

export interface RetryLoop {
  /** Resolves when a run that began after this call has ended, whether or not it failed. */
  trigger(): Promise<void>;
  stop(): void;
}

export interface RetryLoopOptions {
  run: () => Promise<void>;
  onError: (error: unknown) => void;
}

/** Calls `run` one at a time, and again with backoff after it fails. Triggers during a run share the next. */
export function createRetryLoop({ run, onError }: RetryLoopOptions): RetryLoop {
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function runOnce(): Promise<void> {
    nextRun = null;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await run();
      failureCount = 0;
    } catch (error) {
      if (isStopped) return;
      failureCount += 1;
      retryTimer = setTimeout(() => void trigger(), getBackoffDelayMs(failureCount));
      onError(error);
    }
  }

  function trigger(): Promise<void> {
    nextRun ??= currentRun.then(runOnce);
    currentRun = nextRun;
    return nextRun;
  }

  return {
    trigger,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
