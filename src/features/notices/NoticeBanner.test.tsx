import { act, screen } from '@testing-library/react-native';

import { createEvent } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';

const MESSAGE = { title: 'Call time moved', body: 'Now 17:00.', eventId: 'event-1' };

const emitMessage = ({ services }: RenderedApp) => act(async () => services.pushGateway.emitMessage(MESSAGE));

it('starts a sync when a message arrives', async () => {
  const app = await renderApp();
  app.api.requests.length = 0;
  await emitMessage(app);
  expect(app.api.requests.map(({ path }) => path)).toContain('/sync/pull');
});

it('opens the event of the message', async () => {
  await emitMessage(await renderApp({ records: { events: [createEvent({ referencePoint: 'Blue gate' })] } }));
  await pressControl(/Call time moved/);
  expect(await screen.findByText('Blue gate')).toBeOnTheScreen();
});

it('hides a dismissed message', async () => {
  await emitMessage(await renderApp());
  await pressControl('Dismiss notice');
  expect(screen.queryByText(MESSAGE.title)).toBeNull();
});

it('repeats a failed registration after a reconnect', async () => {
  const { services } = await renderApp({
    prepare: ({ pushGateway }) =>
      jest.spyOn(pushGateway, 'register').mockRejectedValueOnce(new Error('Timeout')),
  });
  await act(async () => services.network.set(false));
  await act(async () => services.network.set(true));
  expect(services.pushGateway.register).toHaveBeenCalledTimes(2);
});
