export interface FakeClock {
  getTimeMs: () => number;
  advance(durationMs: number): void;
}

/** `Date.now` plus an offset, so it also follows the fake timers of Jest and Playwright. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
