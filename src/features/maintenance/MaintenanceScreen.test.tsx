import { screen } from '@testing-library/react-native';

import { createIncident, createItem, createOrder } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const records = {
  items: [createItem({ status: 'in_maintenance', qrCode: null })],
  incidents: [createIncident()],
  orders: [createOrder({ incidentId: 'incident-1' }), createOrder({ id: 'order-2' })],
};

function renderReturn() {
  return renderScreen('MaintenanceReturn', { itemId: 'item-1' }, { records });
}

async function confirmWithoutScan(): Promise<void> {
  await pressControl('Label can’t be read');
  await pressControl('Yes, it’s this one');
}

it('lists an item with several open orders once, with its incident', async () => {
  await renderScreen('Maintenance', undefined, { records });
  expect(await screen.findAllByText('Stage monitor')).toHaveLength(1);
  expect(screen.getByText('2 orders The grille is dented.')).toBeOnTheScreen();
});

it('asks for a scan and a result', async () => {
  await renderReturn();
  await pressControl('Record return');
  expect(screen.getByText('Scan the item first.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a result.')).toBeOnTheScreen();
});

it('closes every shown order of an item that has no label', async () => {
  const { getSession } = await renderReturn();
  await confirmWithoutScan();
  await pressControl('Repaired', 'radio');
  await pressControl('Record return');
  expect(getSession().view.getOrders()).toMatchObject([{ result: 'repaired' }, { result: 'repaired' }]);
});

it('keeps the orders open when a write-off is cancelled', async () => {
  const { getSession } = await renderReturn();
  await confirmWithoutScan();
  await pressControl('Written off', 'radio');
  await pressControl('Record return');
  await pressControl('Cancel');
  expect(getSession().view.getOrders()).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});
