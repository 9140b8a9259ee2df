import { planReportIncident } from '../../src/domain/incidents';
import { planChecks, planScan, toCheckRequest, type ScanResult } from '../../src/domain/planChecks';
import type { LineStage, RecordSet, User } from '../../src/domain/records';
import type { CheckStage } from '../../src/shared/scanTypes';
import type { KeyValueStore, ServerConnection } from '../../src/shared/services/types';
import { createSession } from '../../src/sync/createSession';
import type { Session } from '../../src/sync/session';
import type { SyncStatus } from '../../src/sync/syncStatus';
import { createMemoryStore } from '../fakes/keyValueStore';
import { createFakeSyncServices, type FakeSyncServices } from '../fakes/syncServices';
import { createMemoryApi, type MemoryApi, type MemoryApiOptions } from '../memoryApi/createMemoryApi';
import { createEvent, createItem, createLine, createUser } from './factories';

export const ANA = createUser({ id: 'ana', role: 'lead' });
export const TOM = createUser({ id: 'tom', name: 'Tom Kessler', email: 'tom@example.com' });
export const PASSWORD = 'test password';
export const START_TIME = '2027-03-13T09:00:00.000Z';

/** Shorter than the first retry and the live throttle. */
const SETTLE_MS = 100;

/** Gives each test of the file fake timers that start at `START_TIME`. */
export function installFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers({ now: new Date(START_TIME) }));
  afterEach(() => jest.clearAllTimers());
}

/** Runs the work that is under way, and no retry. */
export const settleWork = (): Promise<void> => jest.advanceTimersByTimeAsync(SETTLE_MS);

/** `event-1` with a pending line for each of `item-1` to `item-N`. */
export function createEventRecords(itemCount: number): Pick<RecordSet, 'events' | 'items' | 'lines'> {
  const items = Array.from({ length: itemCount }, (_, index) => createItem({ id: `item-${index + 1}` }));
  return { events: [createEvent()], items, lines: items.map((item) => createLine({ itemId: item.id })) };
}

export function createTestApi(options: Partial<MemoryApiOptions> = {}): MemoryApi {
  const accounts = [ANA, TOM].map((user) => ({ user, password: PASSWORD }));
  return createMemoryApi({ accounts, records: createEventRecords(12), ...options });
}

export interface TestPhone {
  services: FakeSyncServices;
  /** The server's connection behind airplane mode. A test may replace its functions. */
  server: ServerConnection;
  /** The user's database, behind the injected failures. */
  store: KeyValueStore;
  session: Session;
  /** Ends the session as a kill does, and starts another from what is stored. */
  restart(): Promise<void>;
  getStatus(): SyncStatus;
  getStage(itemNumber: number): LineStage | undefined;
  scanItem(itemNumber: number, stage?: CheckStage): Promise<ScanResult>;
  sweepAllItems(): Promise<unknown>;
  /** Resolves to the ids of the incident's photos. */
  reportIncident(photoCount: number): Promise<string[]>;
}

export interface TestPhoneOptions {
  user?: User;
  /** Runs before the first session starts. */
  prepare?: (phone: Pick<TestPhone, 'services' | 'server' | 'store'>) => void;
}

/** A signed-in phone whose first sync has settled. It needs fake timers. */
export async function startPhone(
  api: MemoryApi,
  { user = ANA, prepare }: TestPhoneOptions = {},
): Promise<TestPhone> {
  const store = createMemoryStore();
  const server = { ...api.connection };
  const services = createFakeSyncServices({
    server,
    createStore: (name) => (name === `user-${user.id}` ? store : createMemoryStore()),
  });
  const options = { user, token: api.createToken(user.id), deviceId: 'device-1' };
  prepare?.({ services, server, store });

  const phone: TestPhone = {
    services,
    server,
    store,
    session: await createSession(services, options),
    async restart() {
      await phone.session.stop();
      phone.session = await createSession(services, options);
    },
    getStatus: () => phone.session.status.getState(),
    getStage: (itemNumber) => phone.session.view.getLine('event-1', `item-${itemNumber}`)?.stage,
    scanItem: (itemNumber, stage = 'pick') =>
      phone.session.runAction((context) =>
        planScan(
          context,
          { kind: 'event', eventId: 'event-1', stage },
          { code: `ITEM-${itemNumber}`, method: 'qr' },
        ),
      ),
    sweepAllItems: () =>
      phone.session.runAction((context) => {
        const requests = context.view.getItems().map((item) => toCheckRequest(item.id));
        return planChecks(
          context,
          { kind: 'event', eventId: 'event-1', stage: 'pick' },
          requests,
          'rfid_sweep',
        );
      }),
    async reportIncident(photoCount) {
      services.photos.setPickCount(photoCount);
      const pick = await services.photos.pickPhotos('camera', photoCount);
      const photoIds = pick.kind === 'picked' ? pick.photoIds : [];
      await phone.session.runAction((context) =>
        planReportIncident(context, {
          itemId: 'item-1',
          eventId: null,
          category: 'damage',
          description: 'The grille is dented.',
          photoIds,
          sendToMaintenance: false,
        }),
      );
      return photoIds;
    },
  };
  await settleWork();
  return phone;
}

/** Holds the responses to `path`, after the server has acted, until the returned function is called. */
export function holdResponses(server: ServerConnection, path: string): () => void {
  const { httpAdapter } = server;
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  server.httpAdapter = async (config) => {
    const response = httpAdapter(config);
    if (config.url === path) await Promise.allSettled([response, released]);
    return response;
  };
  return release;
}

export function countRequests(api: MemoryApi, path: string): number {
  return api.requests.filter((request) => request.path === path).length;
}

export function getScannedItemIds(api: MemoryApi): string[] {
  return api.operations.flatMap((operation) => operation.scanEvents ?? []).map((scan) => scan.itemId);
}
