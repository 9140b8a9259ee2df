import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Operation } from '../domain/records';
import type { RecordView } from '../domain/recordView';
import type { SyncServices } from '../shared/services/types';
import { createConfirmedRecords, loadConfirmedRecords, type PullPosition } from './confirmedRecords';
import { openUserDatabase, type Database } from './database';
import { createReplica, type Replica } from './replica';
import { loadStoredValues, type StoredValues, type ValueWrite } from './storedValues';
import { loadUploads, type Uploads } from './uploads';

export interface ViewState {
  view: RecordView;
  revision: number;
}

/** One user's data on this phone. */
export interface UserStore extends Uploads {
  database: Database;
  values: StoredValues;
  viewState: StoreApi<ViewState>;
  /** The replica on screen, and how far it has pulled. `position` is null before the first sync. */
  replica: Replica;
  position: PullPosition | null;
}

/** The outbox's operations that the confirmed records do not include yet, oldest first. */
export function getUnconfirmedOperations({ outbox }: Uploads): Operation[] {
  return outbox.getEntries('queued', 'accepted').map((entry) => entry.operation);
}

export function createEmptyReplica(database: Database, generation: string): Replica {
  return createReplica(createConfirmedRecords(database, generation));
}

export async function openUserStore(services: SyncServices, userId: string): Promise<UserStore> {
  const database = openUserDatabase(services, userId);
  const keys = await database.getKeys();
  const [uploads, values, loaded] = await Promise.all([
    loadUploads(database, keys),
    loadStoredValues(database, keys),
    loadConfirmedRecords(database),
  ]);
  const replica = loaded
    ? createReplica(loaded.confirmed, loaded.index)
    : createEmptyReplica(database, services.createId());
  replica.applyOperations(getUnconfirmedOperations(uploads));
  const viewState = createStore<ViewState>(() => ({ view: replica.view, revision: 0 }));
  return { ...uploads, database, values, viewState, replica, position: loaded?.position ?? null };
}

export function publishView({ viewState, replica }: UserStore): void {
  viewState.setState(({ revision }) => ({ view: replica.view, revision: revision + 1 }));
}

/** Shows the confirmed records with the outbox as it is now. */
export function reapplyOutbox(store: UserStore): void {
  store.replica.rollBackOperations();
  store.replica.applyOperations(getUnconfirmedOperations(store));
  publishView(store);
}

/** Writes `operations` and `valueWrites` in one call. Nothing shows unless it succeeds. */
export async function commitOperations(
  store: UserStore,
  operations: Operation[],
  createdAt: string,
  valueWrites: ValueWrite[],
): Promise<void> {
  if (operations.length === 0 && valueWrites.length === 0) return;
  await store.values.commitWith(valueWrites, (valueEntries) =>
    store.outbox.append(operations, createdAt, valueEntries),
  );
  if (operations.length === 0) return;
  store.replica.applyOperations(operations);
  publishView(store);
}
