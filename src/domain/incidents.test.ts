import { createItem, createOrder } from '../../dev/testing/factories';
import { createPlanRunner } from '../../dev/testing/planRunner';
import type { IncidentForm } from './incidents';
import { planMarkFound, planReportIncident } from './incidents';
import type { RecordSet } from './records';

function reportIncident(fields: Partial<IncidentForm>, records: Partial<RecordSet> = {}) {
  const runner = createPlanRunner({ items: [createItem()], ...records });
  const form: IncidentForm = {
    itemId: 'item-1',
    eventId: null,
    category: 'damage',
    description: 'Torn cone.',
    photoIds: [],
    sendToMaintenance: false,
    ...fields,
  };
  return { view: runner.view, result: runner.runAction((context) => planReportIncident(context, form)) };
}

describe('planReportIncident', () => {
  it('opens an order for Send to maintenance', () => {
    const { view } = reportIncident({ sendToMaintenance: true });

    expect(view.getOrders()).toMatchObject([{ status: 'open', incidentId: view.getIncidents()[0]?.id }]);
    expect(view.getItem('item-1')?.status).toBe('in_maintenance');
  });

  it('opens another order when one is already open', () => {
    const { view } = reportIncident({ sendToMaintenance: true }, { orders: [createOrder()] });

    expect(view.getOrders()).toHaveLength(2);
  });

  it('saves an incident without an item', () => {
    expect(reportIncident({ itemId: null, category: 'safety' }).view.getIncidents()).toMatchObject([
      { itemId: null },
    ]);
  });

  it.each<[Partial<IncidentForm>, object]>([
    [{ description: ' Too short ' }, { description: { kind: 'tooShort', minLength: 10 } }],
    [{ description: '🔥'.repeat(5) }, { description: { kind: 'tooShort', minLength: 10 } }],
    [{ photoIds: ['1', '2', '3', '4', '5', '6'] }, { photoIds: { kind: 'tooMany', maxCount: 5 } }],
    [{ itemId: null, sendToMaintenance: true }, { itemId: { kind: 'required' } }],
  ])('refuses %j', (fields, errors) => {
    expect(reportIncident(fields).result).toEqual({ kind: 'invalid', errors });
  });
});

describe('planMarkFound', () => {
  it.each([
    ['lost', 'in_stock'],
    ['out', 'out'],
  ] as const)('leaves an item that is %s as %s', (status, expectedStatus) => {
    const runner = createPlanRunner({ items: [createItem({ status })] });

    runner.runAction((context) => planMarkFound(context, 'item-1', 'manual'));

    expect(runner.view.getItem('item-1')?.status).toBe(expectedStatus);
  });
});
