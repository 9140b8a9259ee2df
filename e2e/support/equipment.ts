import { expect } from '@playwright/test';

import type { Phone } from './phone';
import type { Company } from './testServer';

const DAY_MS = 24 * 60 * 60 * 1000;

interface DispatchSpec {
  destination: string;
  itemKeys: string[];
  dueInDays?: number;
}

/** Creates a dispatch from another phone, waits until `phone` has it, and returns its id. */
export async function pushDispatch(
  company: Company,
  phone: Phone,
  { destination, itemKeys, dueInDays = 2 }: DispatchSpec,
): Promise<string> {
  const movementId = crypto.randomUUID();
  const itemIds = itemKeys.map((key) => company.getItemId(key));
  const at = new Date().toISOString();
  const expectedReturn = new Date(Date.now() + dueInDays * DAY_MS).toISOString().slice(0, 10);
  await company.pushOperation('warehouse', {
    movements: [{ id: movementId, destination, reason: '', expectedReturn, itemIds, createdAt: at }],
    scanEvents: itemIds.map((itemId) => ({
      id: crypto.randomUUID(),
      itemId,
      movementId,
      stage: 'adhoc_out',
      method: 'qr',
      at,
    })),
  });
  await phone.control(({ app }) => app.getState().session?.syncNow());
  return movementId;
}

/** Waits until `field` of the company's rows on the server has the `expected` values, in any order. */
export async function expectServerValues(
  company: Company,
  kind: Parameters<Company['getRecords']>[0],
  field: string,
  expected: unknown[],
): Promise<void> {
  await expect
    .poll(async () => (await company.getRecords(kind)).map((row) => row[field]).sort())
    .toEqual([...expected].sort());
}

/** Completes and saves the open registration form, whose code is already filled in. */
export async function saveRegistration(phone: Phone, name: string, category: string): Promise<void> {
  await phone.getField('Name').fill(name);
  await phone.getField('Category').fill(category);
  await phone.getButton('Save').click();
}

export async function openReturnMode(phone: Phone): Promise<void> {
  await phone.openTab('Scan');
  await phone.page.getByRole('radio', { name: 'Return' }).click();
}
