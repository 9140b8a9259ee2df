import type { KeyValueStore, ServerConnection, SyncServices } from '../../src/shared/services/types';
import { createFakeClock, type FakeClock } from './clock';
import { createFlag, type Flag } from './flag';
import { createFakeStorage, type FakeStorage } from './keyValueStore';
import { gateServerConnection } from './networkGate';
import { createFakePhotos, type FakePhotos } from './photos';
import { createFakeSecureStore } from './secureStore';

export interface FakeSyncServices extends SyncServices {
  /** False is airplane mode: it also disconnects `server`. */
  network: Flag;
  /** True in the foreground. */
  appState: Flag;
  photos: FakePhotos;
  storage: FakeStorage;
  clock: FakeClock;
}

export interface FakeServicesOptions {
  server: ServerConnection;
  /** Backs the stores, the secure store and the photos. The default keeps them in memory. */
  createStore?: (name: string) => KeyValueStore;
  createId?: () => string;
  /** The time that `clock` shows before it is advanced. The default is `Date.now`. */
  getTimeMs?: () => number;
}

/** One phone, without the services that need React. */
export function createFakeSyncServices({
  server,
  createStore,
  createId = () => crypto.randomUUID(),
  getTimeMs,
}: FakeServicesOptions): FakeSyncServices {
  const network = createFlag(true);
  const storage = createFakeStorage(createStore);
  const clock = createFakeClock(getTimeMs);
  return {
    server: gateServerConnection(server, network),
    network,
    appState: createFlag(true),
    storage,
    openStore: storage.openStore,
    secureStore: createFakeSecureStore(createStore?.('fake-secure-store')),
    photos: createFakePhotos(createId, createStore?.('fake-photos')),
    clock,
    getTimeMs: clock.getTimeMs,
    createId,
  };
}
