import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import {
  createTestApi,
  holdResponses,
  installFakeTimers,
  settleWork,
  startPhone,
} from '../../dev/testing/syncFixture';
import { usePullToRefresh, useRecords, useStoredValue, useSyncStatus } from './hooks';
import { SessionContext } from './SessionContext';

installFakeTimers();

async function startApp() {
  const api = createTestApi();
  const phone = await startPhone(api);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <SessionContext value={phone.session}>{children}</SessionContext>
  );
  return { api, phone, wrapper };
}

it('selects again after a scan and after a dependency changes', async () => {
  const { phone, wrapper } = await startApp();
  phone.services.network.set(false);
  const { result, rerender } = renderHook(
    (itemId: string) => useRecords((view) => view.getLine('event-1', itemId)?.stage, [itemId]),
    { wrapper, initialProps: 'item-1' },
  );

  await act(() => phone.scanItem(1));
  expect(result.current).toBe('picked');
  rerender('item-2');

  expect(result.current).toBe('pending');
});

it('follows the pending count of an incident and its photo down to zero', async () => {
  const { api, phone, wrapper } = await startApp();
  phone.services.network.set(false);
  const { result } = renderHook(() => useSyncStatus((status) => status.pendingUploadCount), { wrapper });
  await act(() => phone.reportIncident(1));
  expect(result.current).toBe(2);

  await act(() => {
    phone.services.network.set(true);
    return phone.session.uploadAll();
  });

  expect([result.current, api.photos.size]).toEqual([0, 1]);
});

it('shows the refresh spinner until the cycle ends', async () => {
  const { phone, wrapper } = await startApp();
  const releasePull = holdResponses(phone.server, '/sync/pull');
  const { result } = renderHook(usePullToRefresh, { wrapper });

  act(() => result.current.onRefresh());
  await act(settleWork);
  expect(result.current.refreshing).toBe(true);
  releasePull();
  await act(settleWork);

  expect(result.current.refreshing).toBe(false);
});

it('hides the refresh spinner after 10 s without an answer', async () => {
  const { phone, wrapper } = await startApp();
  holdResponses(phone.server, '/sync/pull');
  const { result } = renderHook(usePullToRefresh, { wrapper });

  act(() => result.current.onRefresh());
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(result.current.refreshing).toBe(false);
});

it('renders a stored value after it is set', async () => {
  const { wrapper } = await startApp();
  const definition = { key: 'note', defaultValue: '' };
  const { result } = renderHook(() => useStoredValue(definition), { wrapper });

  await act(() => result.current[1]('Studio B'));

  expect(result.current[0]).toBe('Studio B');
});
