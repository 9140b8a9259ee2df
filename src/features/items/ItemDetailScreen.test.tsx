import { screen } from '@testing-library/react-native';

import { createEvent, createIncident, createItem, createLine } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const records = {
  items: [createItem({ caseId: 'rack' }), createItem({ id: 'rack', name: 'Monitor rack', isCase: true })],
  events: [createEvent({ startAt: '2099-03-13T19:00:00.000Z', endAt: '2099-03-13T23:00:00.000Z' })],
  lines: [createLine()],
  incidents: [createIncident()],
};

it('lists the upcoming events of the item', async () => {
  await renderScreen('ItemDetail', { itemId: 'item-1' }, { records });
  expect(await screen.findByText('Harbour Jazz Night')).toBeOnTheScreen();
});

it("opens the item's case, which lists its contents", async () => {
  await renderScreen('ItemDetail', { itemId: 'item-1' }, { records });
  await pressControl(/Belongs in Monitor rack/);
  expect(await screen.findByText('Contents')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Stage monitor/ })).toBeOnTheScreen();
});

it('shows the synced history and offers a retry when the request fails', async () => {
  await renderScreen(
    'ItemDetail',
    { itemId: 'item-1' },
    { records, prepare: (_services, api) => api.failNextRequests(1, 503, '/items/item-1/history') },
  );
  expect(await screen.findByText('Couldn’t load the full history.')).toBeOnTheScreen();
  expect(screen.getByText('Incident: Damage')).toBeOnTheScreen();

  await pressControl('Try again');
  expect(await screen.findByText('Nothing has been recorded for this item yet.')).toBeOnTheScreen();
});
