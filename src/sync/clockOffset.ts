export interface ClockSample {
  /** The phone's clock before the request and after the response. */
  sentAtMs: number;
  receivedAtMs: number;
  serverTimeMs: number;
}

/**
 * The server read its clock between `sentAtMs` and `receivedAtMs`, which bounds the true offset.
 * An offset within those bounds stays, so a slow response never moves the clock between two records.
 */
export function correctClockOffsetMs(offsetMs: number, sample: ClockSample): number {
  const minOffsetMs = sample.serverTimeMs - sample.receivedAtMs;
  const maxOffsetMs = sample.serverTimeMs - sample.sentAtMs;
  return Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
}
