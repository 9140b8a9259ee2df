import { countRecords, toWireOperation } from '../domain/operations';
import { ApiError, hasStatus, HTTP_STATUS } from '../shared/api/ApiError';
import type { RecordResult } from '../shared/api/types';
import type { OperationRejection, OutboxEntry } from '../store/outbox';
import { reapplyOutbox } from '../store/userStore';
import type { SyncContext } from './syncContext';

const MAX_OPERATIONS_PER_PUSH = 50;
const MAX_RECORDS_PER_PUSH = 5_000;

/** The entries from `startIndex` that fit in one push; at least one. */
function getNextPush(entries: OutboxEntry[], startIndex: number): OutboxEntry[] {
  let recordCount = 0;
  return entries.slice(startIndex, startIndex + MAX_OPERATIONS_PER_PUSH).filter((entry, index) => {
    recordCount += countRecords(entry.operation);
    return index === 0 || recordCount <= MAX_RECORDS_PER_PUSH;
  });
}

/** Maps each answered operation's id to its rejection, or to null when it was accepted. */
function getOutcomes(results: RecordResult[]): Map<string, OperationRejection | null> {
  const outcomes = new Map<string, OperationRejection | null>();
  for (const { operationId, status, reason } of results) {
    const isRejected = status === 'rejected' && reason !== 'stale_stage';
    outcomes.set(
      operationId,
      outcomes.get(operationId) ?? (isRejected ? (reason ?? 'invalid_record') : null),
    );
  }
  return outcomes;
}

async function rejectEntry(
  context: SyncContext,
  entry: OutboxEntry,
  reason: OperationRejection,
): Promise<void> {
  await context.store.outbox.reject(entry, reason);
  reapplyOutbox(context.store);
  context.publishStatus();
}

async function sendEntries(context: SyncContext, entries: OutboxEntry[]): Promise<void> {
  const { api, store, userId, deviceId } = context;
  const operations = entries.map((entry) => toWireOperation(entry.operation));
  const outcomes = getOutcomes((await api.push({ userId, deviceId, operations })).results);
  for (const entry of entries) {
    const rejection = outcomes.get(entry.operation.id);
    if (rejection === undefined) {
      throw new ApiError('invalidResponse', `The push has no result for operationId=${entry.operation.id}.`);
    }
    if (rejection) await rejectEntry(context, entry, rejection);
    else store.outbox.setState([entry], 'accepted');
  }
}

/** A proxy may take less than the server does, so a push that is too large is sent in halves. */
async function pushEntries(context: SyncContext, entries: OutboxEntry[]): Promise<void> {
  try {
    await sendEntries(context, entries);
  } catch (error) {
    if (!hasStatus(error, HTTP_STATUS.contentTooLarge)) throw error;
    const [firstEntry] = entries;
    if (firstEntry && entries.length === 1) return rejectEntry(context, firstEntry, 'too_large');
    const middleIndex = Math.ceil(entries.length / 2);
    await pushEntries(context, entries.slice(0, middleIndex));
    await pushEntries(context, entries.slice(middleIndex));
  }
}

/** Pushes the operations that are queued now, in order, and stops at the first failed request. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const queuedEntries = context.store.outbox.getEntries('queued');
  for (let startIndex = 0; startIndex < queuedEntries.length;) {
    const entries = getNextPush(queuedEntries, startIndex);
    await pushEntries(context, entries);
    startIndex += entries.length;
  }
}
