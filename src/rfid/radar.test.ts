import { createRadar, getSignalLevel, SIGNAL_TIMEOUT_MS } from './radar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a pull and feeds it one read every 100 ms. */
function feedReads(strengthsDbm: number[]) {
  const onBeep = jest.fn();
  const radar = createRadar();
  radar.subscribeToBeeps(onBeep);
  const pull = radar.startPull();
  for (const rssiDbm of strengthsDbm) {
    pull.onTag({ epc: 'ABCD', rssiDbm });
    jest.advanceTimersByTime(100);
  }
  return { onBeep, pull, getState: radar.store.getState };
}

it.each([
  [-95, 0],
  [-80, 0],
  [-55, 50],
  [-30, 100],
  [-20, 100],
])('maps %i dBm to %i', (rssiDbm, expected) => {
  expect(getSignalLevel(rssiDbm)).toBe(expected);
});

it('averages the last 5 reads', () => {
  expect(feedReads([-80, -80, -70, -60, -50, -40, -30]).getState().level).toBe(60);
});

it('loses the signal and stops beeping when reads stop', () => {
  const { onBeep, getState } = feedReads([-30]);
  jest.advanceTimersByTime(SIGNAL_TIMEOUT_MS);
  onBeep.mockClear();
  jest.advanceTimersByTime(5_000);
  expect(getState()).toEqual({ isSearching: true, level: null });
  expect(onBeep).not.toHaveBeenCalled();
});

it('beeps faster as the signal rises', () => {
  const countBeeps = (rssiDbm: number) => feedReads(new Array(19).fill(rssiDbm)).onBeep.mock.calls.length;
  expect([-80, -55, -30].map(countBeeps)).toEqual([2, 7, 20]);
});

it('resets and leaves no timer when the pull ends', () => {
  const { pull, getState } = feedReads([-40]);
  pull.onEnd('finished');
  expect(getState()).toEqual({ isSearching: false, level: null });
  expect(jest.getTimerCount()).toBe(0);
});
