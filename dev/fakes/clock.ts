export interface FakeClock {
  getTimeMs: () => number;
  advance(durationMs: number): void;
}

/** `getBaseTimeMs` plus an offset. The default follows the fake timers of Jest and Playwright. */
export function createFakeClock(getBaseTimeMs = (): number => Date.now()): FakeClock {
  let offsetMs = 0;
  return {
    getTimeMs: () => getBaseTimeMs() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
