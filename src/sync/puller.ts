import type { Incident } from '../domain/records';
import type { PullResponse } from '../shared/api/types';
import { yieldToUi } from '../store/batches';
import type { PullPosition } from '../store/confirmedRecords';
import { countChanges, findExpiredRecords, getPulledChanges } from '../store/pulledChanges';
import type { Replica } from '../store/replica';
import { createEmptyReplica, getUnconfirmedOperations, publishView, reapplyOutbox } from '../store/userStore';
import { correctClockOffsetMs } from './clockOffset';
import type { SyncContext } from './syncContext';

const LARGE_PAGE_RECORD_COUNT = 2_000;

export interface PullOutcome {
  /** The server's database was restored, so the accepted operations are queued again. */
  isEpochChanged: boolean;
  expiredIncidents: Incident[];
}

interface Page {
  response: PullResponse;
  position: PullPosition;
}

/** A pull from zero. It is built off screen and saved once, and after a failed request it resumes. */
interface Replacement {
  replica: Replica;
  position: PullPosition | null;
  recordCount: number;
}

/** Expiry waits for the last page, because a later page may hold an old incident's open order. */
function applyPage(replica: Replica, response: PullResponse): { changeCount: number; expired: Incident[] } {
  const changes = getPulledChanges(replica.view, response);
  replica.applyConfirmedChanges(changes);
  if (response.hasMore) return { changeCount: countChanges(changes), expired: [] };
  const expired = findExpiredRecords(replica.view, Date.parse(response.serverTime));
  replica.applyConfirmedChanges(expired.changes);
  return { changeCount: countChanges(changes) + countChanges(expired.changes), expired: expired.incidents };
}

/** Returns a function that pulls to the end, stores the result and marks the accepted operations as pulled. */
export function createPuller({
  services,
  api,
  store,
  publishStatus,
}: SyncContext): () => Promise<PullOutcome> {
  const { outbox } = store;
  let replacement = store.position ? null : createReplacement();

  function createReplacement(): Replacement {
    return {
      replica: createEmptyReplica(store.database, services.createId()),
      position: null,
      recordCount: 0,
    };
  }

  async function fetchPage(previous: PullPosition | null): Promise<Page> {
    const sentAtMs = services.getTimeMs();
    const response = await api.pull(previous?.cursor ?? 0, replacement !== null);
    const serverTimeMs = Date.parse(response.serverTime);
    const sample = { sentAtMs, receivedAtMs: services.getTimeMs(), serverTimeMs };
    const position = {
      cursor: response.cursor,
      syncEpoch: response.syncEpoch,
      clockOffsetMs: correctClockOffsetMs(previous?.clockOffsetMs ?? 0, sample),
      lastSyncAtMs: response.hasMore ? (previous?.lastSyncAtMs ?? null) : serverTimeMs,
    };
    return { response, position };
  }

  async function updateReplica({ response, position }: Page): Promise<Incident[]> {
    const pulledEntries = response.hasMore ? [] : outbox.getEntries('accepted');
    outbox.setState(pulledEntries, 'pulled');
    store.replica.rollBackOperations();
    const { changeCount, expired } = applyPage(store.replica, response);
    store.replica.applyOperations(getUnconfirmedOperations(store));
    store.position = position;
    if (changeCount > 0 || pulledEntries.length > 0) publishView(store);
    await store.replica.save(position);
    return expired;
  }

  async function extendReplacement(target: Replacement, { response, position }: Page): Promise<Incident[]> {
    // Parsing a large page and applying it each take several frames.
    if (response.items.length + response.lines.length > LARGE_PAGE_RECORD_COUNT) await yieldToUi();
    const { changeCount, expired } = applyPage(target.replica, response);
    target.position = position;
    target.recordCount += changeCount;
    publishStatus({ firstSyncRecordCount: target.recordCount });
    if (response.hasMore) return expired;

    await target.replica.save(position);
    outbox.setState(outbox.getEntries('accepted'), 'pulled');
    store.replica = target.replica;
    store.position = position;
    replacement = null;
    reapplyOutbox(store);
    return expired;
  }

  return async function pullToEnd() {
    let isEpochChanged = false;
    for (;;) {
      const previous = (replacement ?? store).position;
      const page = await fetchPage(previous);
      if (previous && previous.syncEpoch !== page.position.syncEpoch) {
        isEpochChanged = true;
        replacement = createReplacement();
        outbox.setState(outbox.getEntries('accepted', 'pulled'), 'queued');
        continue;
      }
      const expiredIncidents = await (replacement
        ? extendReplacement(replacement, page)
        : updateReplica(page));
      if (!page.response.hasMore) return { isEpochChanged, expiredIncidents };
    }
  };
}
