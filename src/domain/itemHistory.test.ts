import {
  createEvent,
  createIncident,
  createItem,
  createLine,
  createMovement,
  createOrder,
  createView,
} from '../../dev/testing/factories';
import { getStatusStartTime, listSyncedHistory, listUpcomingEvents } from './itemHistory';

const getMarchTime = (day: number): string => new Date(Date.UTC(2027, 2, day)).toISOString();

it('lists jobs, incidents and repairs from the synced records, newest first', () => {
  const view = createView({
    crew: [{ id: 'user-1', name: 'Ana Ribeiro', role: 'lead' }],
    items: [createItem()],
    events: [createEvent()],
    lines: [
      createLine({ stage: 'loaded', updatedAt: getMarchTime(9), updatedBy: 'user-1' }),
      createLine({ eventId: 'event-2', stage: 'pending' }),
    ],
    movements: [createMovement({ createdAt: getMarchTime(1), returnedIds: ['item-1'] })],
    incidents: [createIncident({ at: getMarchTime(3) })],
    orders: [createOrder({ openedAt: getMarchTime(3), closedAt: getMarchTime(5), result: 'repaired' })],
  });
  expect(listSyncedHistory(view, 'item-1')).toMatchObject([
    { kind: 'scan', stage: 'load', jobName: 'Harbour Jazz Night', userName: 'Ana Ribeiro' },
    { kind: 'order_closed', result: 'repaired' },
    { kind: 'order_opened' },
    { kind: 'incident', category: 'damage', userName: 'Ana Ribeiro' },
    { kind: 'scan', stage: 'adhoc_out', jobName: 'Studio B', isReturned: true },
  ]);
});

it('lists the events that the item has yet to leave for, soonest first', () => {
  const days = { past: 1, later: 20, sooner: 12, current: 11 };
  const view = createView({
    events: Object.entries(days).map(([id, day]) =>
      createEvent({ id, startAt: getMarchTime(day), endAt: getMarchTime(day + 1) }),
    ),
    lines: Object.keys(days).map((eventId) =>
      createLine({ eventId, stage: eventId === 'current' ? 'loaded' : 'pending' }),
    ),
  });
  const upcomingEvents = listUpcomingEvents(view, 'item-1', Date.parse(getMarchTime(10)));
  expect(upcomingEvents.map(({ event }) => event.id)).toEqual(['sooner', 'later']);
});

it('dates "in maintenance" from the oldest open order', () => {
  const item = createItem({ status: 'in_maintenance', statusChangedAt: getMarchTime(9) });
  const orders = [
    createOrder({ id: 'closed', openedAt: getMarchTime(1), status: 'closed' }),
    createOrder({ id: 'newer', openedAt: getMarchTime(7) }),
    createOrder({ id: 'older', openedAt: getMarchTime(4) }),
  ];
  expect(getStatusStartTime(createView({ items: [item], orders }), item)).toBe(getMarchTime(4));
});
