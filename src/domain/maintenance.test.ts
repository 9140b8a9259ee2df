import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createOrder } from '../../dev/testing/factories';
import { evaluateMaintenanceRead, listItemsInMaintenance, planCloseOrders } from './maintenance';

function createScenario() {
  return createCheckScenario(
    [{ id: 'item-1', stage: 'pending', status: 'in_maintenance' }, { id: 'item-2' }],
    {
      orders: [createOrder(), createOrder({ id: 'order-2' })],
    },
  );
}

it('lists an item with several open orders once', () => {
  expect(listItemsInMaintenance(createScenario().view)).toMatchObject([
    { item: { id: 'item-1' }, orders: [{ id: 'order-1' }, { id: 'order-2' }] },
  ]);
});

it.each([
  ['ITEM-1', 'accepted'],
  ['ITEM-2', 'otherItem'],
  ['ITEM-3', 'unknown'],
])("evaluates %s for item-1's return as %s", (code, expectedKind) => {
  expect(evaluateMaintenanceRead(createScenario().view, 'item-1', { code, method: 'qr' }).kind).toBe(
    expectedKind,
  );
});

describe('planCloseOrders', () => {
  it.each([
    ['repaired', 'accepted'],
    ['written_off', 'blocked'],
  ] as const)('with the result %s makes the next pick %s', (result, expectedKind) => {
    const scenario = createScenario();

    scenario.runAction((context) => planCloseOrders(context, ['order-1', 'order-2'], result));

    expect(scenario.scanItem(createEventTarget('pick'), 'item-1').evaluation.kind).toBe(expectedKind);
  });

  it('leaves an order open that the screen did not show', () => {
    const scenario = createScenario();

    scenario.runAction((context) => planCloseOrders(context, ['order-1'], 'repaired'));

    expect([scenario.view.getOrder('order-2')?.status, scenario.getStatus('item-1')]).toEqual([
      'open',
      'in_maintenance',
    ]);
  });

  it('writes nothing for an order that is already closed', () => {
    const scenario = createScenario();
    scenario.runAction((context) => planCloseOrders(context, ['order-1'], 'repaired'));

    expect(scenario.runAction((context) => planCloseOrders(context, ['order-1'], 'written_off'))).toBe(0);
  });
});
