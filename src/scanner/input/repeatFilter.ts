export const SCAN_COOLDOWN_MS = 2_000;

export interface RepeatFilter {
  /** Records that `code` is in view, and returns whether it was out of view for `SCAN_COOLDOWN_MS` before. */
  acceptCode(code: string): boolean;
  pause(): void;
  /** Codes that were in view at `pause` count as still in view, so that a label does not reopen its screen. */
  resume(): void;
}

/** The camera and NFC report one label many times a second. This filter lets the first report through. */
export function createRepeatFilter(getTimeMs: () => number): RepeatFilter {
  const lastSeenMsByCode = new Map<string, number>();

  function removeExpiredCodes(): void {
    const nowMs = getTimeMs();
    for (const [code, lastSeenMs] of lastSeenMsByCode) {
      // The absolute value covers a clock that was set back.
      if (Math.abs(nowMs - lastSeenMs) >= SCAN_COOLDOWN_MS) lastSeenMsByCode.delete(code);
    }
  }

  return {
    acceptCode(code) {
      removeExpiredCodes();
      const isNew = !lastSeenMsByCode.has(code);
      lastSeenMsByCode.set(code, getTimeMs());
      return isNew;
    },
    pause: removeExpiredCodes,
    resume() {
      for (const code of lastSeenMsByCode.keys()) lastSeenMsByCode.set(code, getTimeMs());
    },
  };
}
