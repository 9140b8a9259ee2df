import {
  createEvent,
  createIncident,
  createItem,
  createMovement,
  createView,
  DEFAULT_TIME,
} from '../../../dev/testing/factories';
import type { OperationRecords, ScanEventInput } from '../../domain/records';
import { summarizeEntry } from './summarizeEntry';

const view = createView({
  events: [
    createEvent({ id: 'event-1', name: 'Jazz Night' }),
    createEvent({ id: 'event-2', name: 'Summit' }),
  ],
  items: [createItem({ name: 'Mixer' })],
  movements: [createMovement({ destination: '', reason: 'Rehearsal' })],
  incidents: [createIncident({ description: 'The fader is bent.' })],
  crew: [{ id: 'user-2', name: 'Jo Marsh', role: 'crew' }],
});

function createScan(fields: Partial<ScanEventInput>): ScanEventInput {
  return { id: 'scan-1', itemId: 'item-1', stage: 'pick', method: 'qr', at: DEFAULT_TIME, ...fields };
}

function summarizeRecords(records: OperationRecords) {
  const operation = { id: 'operation-1', userId: 'user-1', companyId: 'company-1', ...records };
  return summarizeEntry(
    { kind: 'operation', id: operation.id, createdAt: DEFAULT_TIME, operation, reason: 'invalid_record' },
    view,
  );
}

it('describes a move between venues by its load scan, and names the item once', () => {
  const scanEvents = [
    createScan({ stage: 'return', eventId: 'event-1' }),
    createScan({ stage: 'load', eventId: 'event-2' }),
  ];
  expect(summarizeRecords({ scanEvents })).toMatchObject({
    action: 'load',
    names: ['Mixer'],
    jobName: 'Summit',
  });
});

it('names a dispatch without a destination by its reason', () => {
  const scanEvents = [createScan({ stage: 'adhoc_in', movementId: 'movement-1' })];
  expect(summarizeRecords({ scanEvents })).toMatchObject({ action: 'adhoc_in', jobName: 'Rehearsal' });
});

it('keeps the description of an incident that also opened an order', () => {
  const incidents = [createIncident({ description: 'No sound on the left.' })];
  const maintenanceOrders = [{ id: 'order-1', itemId: 'item-1', openedAt: DEFAULT_TIME }];
  expect(summarizeRecords({ incidents, maintenanceOrders })).toMatchObject({
    action: 'incident',
    enteredText: 'No sound on the left.',
  });
});

it('names a rejected new item, which the view does not contain', () => {
  const items = [createItem({ id: 'item-2', name: 'Fog machine' })];
  expect(summarizeRecords({ items })).toMatchObject({ action: 'registerItem', names: ['Fog machine'] });
});

it('names the person of an attendance mark', () => {
  const attendance = [
    { id: 'event-1:user-2', eventId: 'event-1', userId: 'user-2', status: 'late', at: DEFAULT_TIME } as const,
  ];
  expect(summarizeRecords({ attendance })).toMatchObject({
    action: 'attendance',
    names: ['Jo Marsh'],
    jobName: 'Jazz Night',
  });
});

it('describes a photo by its incident', () => {
  const entry = {
    kind: 'photo',
    id: 'photo-1',
    createdAt: DEFAULT_TIME,
    incidentId: 'incident-1',
    reason: 'photo_missing',
  } as const;
  expect(summarizeEntry(entry, view)).toMatchObject({
    action: 'photo',
    names: ['Mixer'],
    enteredText: 'The fader is bent.',
  });
});
