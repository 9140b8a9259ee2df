import { act, renderHook } from '@testing-library/react-native';

import { UiWrapper } from '../../../dev/testing/UiWrapper';
import { useRefreshControl } from './useRefreshControl';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { refreshDurationMs: 3000, elapsedMs: 2999, isSpinning: true },
  { refreshDurationMs: 3000, elapsedMs: 3000, isSpinning: false },
  { refreshDurationMs: 60_000, elapsedMs: 10_000, isSpinning: false },
])(
  'is spinning $elapsedMs ms into a refresh of $refreshDurationMs ms: $isSpinning',
  async ({ refreshDurationMs, elapsedMs, isSpinning }) => {
    const onRefresh = () => new Promise((resolve) => setTimeout(resolve, refreshDurationMs));
    const { result } = renderHook(() => useRefreshControl(onRefresh), { wrapper: UiWrapper });
    await act(() => jest.advanceTimersByTimeAsync(0));

    act(() => result.current?.props.onRefresh?.());
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

    expect(result.current?.props.refreshing).toBe(isSpinning);
  },
);
