import type { ApiClient } from '../shared/api/apiClient';
import { getBackoffDelayMs } from './backoff';

const MIN_PULL_INTERVAL_MS = 500;
/** The server sends its version as soon as it has the token. */
const FIRST_MESSAGE_TIMEOUT_MS = 15_000;

export interface LiveUpdates {
  /** Replaces the current socket, and reconnects with backoff until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

export interface LiveUpdatesOptions {
  api: ApiClient;
  getCursor: () => number;
  onChange: () => void;
}

/** Calls `onChange` at once for a version other than the cursor, then at most twice a second. */
export function createLiveUpdates({ api, getCursor, onChange }: LiveUpdatesOptions): LiveUpdates {
  let socket: { close(): void } | null = null;
  let failureCount = 0;
  let unreportedVersion: number | null = null;
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function reportVersion(): void {
    // A version below the cursor also counts, since it can mean a restored database.
    const isChanged = unreportedVersion !== null && unreportedVersion !== getCursor();
    unreportedVersion = null;
    throttleTimer = isChanged ? setTimeout(reportVersion, MIN_PULL_INTERVAL_MS) : undefined;
    if (isChanged) onChange();
  }

  function disconnect(): void {
    clearTimeout(connectionTimer);
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    failureCount += 1;
    connectionTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  function connect(): void {
    disconnect();
    connectionTimer = setTimeout(scheduleReconnect, FIRST_MESSAGE_TIMEOUT_MS);
    const openedSocket = api.openLiveSocket({
      onVersion(version) {
        if (socket !== openedSocket) return;
        clearTimeout(connectionTimer);
        failureCount = 0;
        unreportedVersion = version;
        if (throttleTimer === undefined) reportVersion();
      },
      onClose() {
        if (socket === openedSocket) scheduleReconnect();
      },
    });
    socket = openedSocket;
  }

  return { connect, disconnect };
}
