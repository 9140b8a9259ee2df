import { act, screen } from '@testing-library/react-native';

import { createEvent, createItem, createLine, DEFAULT_TIME } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen, type RenderedApp } from '../../../dev/testing/renderApp';

function renderSettings() {
  const records = {
    events: [createEvent({ name: 'Harbour Jazz Night' })],
    items: [createItem({ name: 'Stage monitor' })],
    lines: [createLine()],
  };
  return renderScreen('Tabs', { screen: 'Settings' }, { records });
}

async function commitPick({ getSession }: RenderedApp) {
  const scan = {
    id: 'scan-1',
    itemId: 'item-1',
    eventId: 'event-1',
    stage: 'pick',
    method: 'qr',
    at: DEFAULT_TIME,
  } as const;
  await act(() => getSession().runAction(() => ({ records: { scanEvents: [scan] }, result: null })));
}

async function renderWithPendingUpload() {
  const app = await renderSettings();
  await act(async () => app.services.network.set(false));
  await commitPick(app);
  return app;
}

it('counts pending uploads', async () => {
  await renderWithPendingUpload();
  expect(screen.getByText('1 pending upload')).toBeOnTheScreen();
});

it('pulls on Sync now', async () => {
  const { api } = await renderSettings();
  api.requests.length = 0;
  await pressControl('Sync now');
  expect(api.requests.map(({ path }) => path)).toContain('/sync/pull');
});

it('switches the sound off', async () => {
  await renderSettings();
  await pressControl(/Sound/, 'switch');
  expect(screen.getByRole('switch', { name: /Sound/ })).not.toBeChecked();
});

it('shows the chosen language', async () => {
  await renderSettings();
  await pressControl(/Language/);
  await pressControl(/English/, 'radio');
  expect(await screen.findByRole('button', { name: 'English' })).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('warns with the count of pending uploads', async () => {
    await renderWithPendingUpload();
    await pressControl('Sign out');
    expect(await screen.findByText('1 upload is still waiting')).toBeOnTheScreen();
  });

  it('keeps the session when the user cancels', async () => {
    const { services } = await renderSettings();
    await pressControl('Sign out');
    await pressControl('Cancel');
    expect(services.app.getState().session).not.toBeNull();
  });

  it('names on Sign-in the user whose uploads are waiting', async () => {
    await renderWithPendingUpload();
    await pressControl('Sign out');
    await pressControl('Sign out anyway');
    expect(await screen.findByText(/Ana Ribeiro needs to sign in on this phone/)).toBeOnTheScreen();
  });
});

describe('Needs attention', () => {
  async function openRejectedPick() {
    const app = await renderSettings();
    app.api.rejectNextOperation('not_in_event');
    await commitPick(app);
    await pressControl(/1 change wasn’t accepted/);
  }

  it('describes the action and the reason', async () => {
    await openRejectedPick();
    expect(await screen.findByText('Picking scan')).toBeOnTheScreen();
    expect(screen.getByText('Stage monitor · Harbour Jazz Night')).toBeOnTheScreen();
    expect(screen.getByText('The item isn’t on this event’s list.')).toBeOnTheScreen();
  });

  it('removes a dismissed entry', async () => {
    await openRejectedPick();
    await pressControl('Dismiss Picking scan');
    expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  });
});
