import type { OperationRecords } from '../../src/domain/records';
import type { Phone } from './phone';

/** Commits `records` to the phone's outbox as one user action, without the app's own checks. */
export async function commitRecords(phone: Phone, records: OperationRecords): Promise<void> {
  await phone.control(
    ({ app }, plannedRecords) =>
      app.getState().session?.runAction(() => ({ records: plannedRecords, result: null })),
    records,
  );
}

export function createPickRecords(eventId: string, itemId: string): OperationRecords {
  const at = new Date().toISOString();
  return { scanEvents: [{ id: crypto.randomUUID(), eventId, itemId, stage: 'pick', method: 'qr', at }] };
}
