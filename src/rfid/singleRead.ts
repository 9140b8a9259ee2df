import type { PullListener } from './radio';
import type { TagRead } from './rfidReader';

/** After the first answer, the time that other tags in range have to answer too. */
const SINGLE_READ_WINDOW_MS = 200;

export interface SingleReadHandlers {
  onRead: (epc: string) => void;
  /** The trigger was released and no tag had answered. */
  onMiss: () => void;
}

/** Reports the strongest tag of one pull, without waiting for the release. */
export function listenForNearestTag(finishPull: () => void, handlers: SingleReadHandlers): PullListener {
  let nearest: TagRead | null = null;
  let windowTimer: ReturnType<typeof setTimeout> | undefined;
  let isReported = false;

  function reportResult(): void {
    if (isReported) return;
    isReported = true;
    if (nearest) handlers.onRead(nearest.epc);
    else handlers.onMiss();
  }

  return {
    onTag(read) {
      if (!nearest || read.rssiDbm > nearest.rssiDbm) nearest = read;
      windowTimer ??= setTimeout(() => {
        finishPull();
        reportResult();
      }, SINGLE_READ_WINDOW_MS);
    },
    onEnd(reason) {
      clearTimeout(windowTimer);
      if (reason === 'finished') reportResult();
    },
  };
}
