import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createTestApi, installFakeTimers, startPhone } from '../../dev/testing/syncFixture';
import { useRecord, useRecords, useStoredValue, useSyncStatus } from './hooks';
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

it('renders a record only after it changes', async () => {
  const { phone, wrapper } = await startApp();
  phone.services.network.set(false);
  const stages: unknown[] = [];
  renderHook(() => stages.push(useRecord((view) => view.getLine('event-1', 'item-2'))?.stage), { wrapper });

  await act(() => phone.scanItem(1));
  await act(() => phone.scanItem(2));

  expect(stages).toEqual(['pending', 'picked']);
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

it('renders a stored value after it is set', async () => {
  const { wrapper } = await startApp();
  const definition = { key: 'note', defaultValue: '' };
  const { result } = renderHook(() => useStoredValue(definition), { wrapper });

  await act(() => result.current[1]('Studio B'));

  expect(result.current[0]).toBe('Studio B');
});
