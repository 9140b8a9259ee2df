import type { Locator } from '@playwright/test';

import { createEpc, createTags } from '../dev/simulatedReader/tags';
import { saveRegistration } from './support/equipment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  holdTriggerUntilCount,
  pairReader,
  setTagsInRange,
  sweepTags,
  waitForReaderState,
} from './support/reader';
import type { Company } from './support/testServer';

const createTaggedItem = (index: number) => ({
  key: `item-${index}`,
  name: 'Stage monitor',
  qrCode: `SPK${100 + index}`,
  rfidEpc: createEpc(index),
});

const getCheckbox = (phone: Phone, name: RegExp): Locator => phone.page.getByRole('checkbox', { name });

async function openSweep(phone: Phone, company: Company, stage: 'pick' | 'load' = 'pick'): Promise<void> {
  await pairReader(phone);
  await phone.navigate('MaterialCheck', { eventId: company.getEventId('jazz'), stage });
  await phone.getButton('Sweep').click();
}

async function countLines(company: Company, stage: string): Promise<number> {
  return (await company.getRecords('lines')).filter((line) => line.stage === stage && !line.deleted).length;
}

test.describe('20 pending lines', () => {
  const items = Array.from({ length: 20 }, (_, index) => createTaggedItem(index));
  const lines = items.map(({ key }) => ({ itemKey: key }));
  test.use({ companySpec: { items, events: [{ key: 'jazz', name: 'Harbour Jazz Night', lines }] } });

  test('acceptance 5: a discarded sweep changes no line and a confirmed one updates 20', async ({
    phone,
    company,
  }) => {
    await openSweep(phone, company);
    await sweepTags(phone, createTags(20));
    await expect(phone.getText('Picking · Harbour Jazz Night')).toBeVisible();
    await expect(phone.getButton('Will check: 20')).toBeVisible();
    await phone.getButton('Discard').click();
    await expect(phone.getText('Picking 0/20')).toBeVisible();
    await phone.control(({ app }) => app.getState().session?.syncNow());
    expect(await company.getRecords('operations')).toEqual([]);

    await phone.getButton('Sweep').click();
    await sweepTags(phone, createTags(20));
    await phone.getButton('Confirm 20 items').click();
    await expect(phone.getText('Picking 20/20')).toBeVisible();
    await expect.poll(() => countLines(company, 'picked')).toBe(20);
    expect(await company.getRecords('operations')).toHaveLength(1);
    expect((await company.getRecords('scanEvents')).map(({ method }) => method)).toEqual(
      Array(20).fill('rfid_sweep'),
    );
  });

  test('registering an unknown tag keeps the preview and moves the tag to its new group', async ({
    phone,
    company,
  }) => {
    await openSweep(phone, company);
    await sweepTags(phone, [...createTags(2), { epc: createEpc(99), rssiDbm: -50 }]);
    await phone.getButton('Unknown: 1').click();
    await phone.getButton('Register').click();
    await saveRegistration(phone, 'Haze machine', 'Effects');

    await expect(phone.getButton('Not in this event: 1')).toBeVisible();
    await expect(phone.getButton('Confirm 2 items')).toBeVisible();
    await expect
      .poll(() => company.getRecords('items'))
      .toContainEqual(expect.objectContaining({ name: 'Haze machine', rfidEpc: createEpc(99) }));
  });

  test('attaching an unknown tag to a listed item adds it to the sweep', async ({ phone, company }) => {
    await openSweep(phone, company);
    await sweepTags(phone, [{ epc: createEpc(99), rssiDbm: -50 }]);
    await phone.getButton('Unknown: 1').click();
    await phone.getButton('Attach to an item').click();
    await phone.getButton('Choose an item').click();
    await phone.page.getByRole('searchbox').fill('SPK100');
    await phone.page.getByRole('searchbox').press('Enter');
    await phone.getButton('Replace label').click();
    await phone.getButton('Confirm 1 item').click();

    await expect(phone.getText('Picking 1/20')).toBeVisible();
  });

  test('Sweep more adds tags and keeps an unticked row, and Undo reverses Confirm', async ({
    phone,
    company,
  }) => {
    await openSweep(phone, company);
    await sweepTags(phone, createTags(3));
    await getCheckbox(phone, /SPK100/).click();
    await phone.getButton('Sweep more').click();
    await sweepTags(phone, createTags(6).slice(2), 6);
    await phone.getButton('Confirm 5 items').click();
    await expect(phone.getText('Picking 5/20')).toBeVisible();
    await phone.getButton('Undo').click();
    await expect(phone.getText('Picking 0/20')).toBeVisible();
  });

  test('a disconnect mid-sweep keeps the tags and shows the preview', async ({ phone, company }) => {
    await openSweep(phone, company);
    await setTagsInRange(phone, createTags(7));
    await holdTriggerUntilCount(phone, 7);
    await phone.control(({ reader }) => reader.setPoweredOn(false));
    await expect(phone.getText('The reader disconnected.')).toBeVisible();
    await phone.getButton('Confirm 7 items').click();
    await expect.poll(() => countLines(company, 'picked')).toBe(7);
  });

  test('the sweep stops at the cap of 2,000 tags', async ({ phone, company }) => {
    await openSweep(phone, company);
    await setTagsInRange(phone, createTags(2_100));
    await holdTriggerUntilCount(phone, 2_000);
    await expect(phone.getText('Limit of 2,000 tags reached.')).toBeVisible();
    await expect(phone.getButton('Unknown: 1,980')).toBeVisible();
    await waitForReaderState(phone, { isInventoryRunning: false });
  });

  test('a failed write keeps the preview for another attempt', async ({ phone, company }) => {
    await openSweep(phone, company);
    await sweepTags(phone, createTags(2));
    await phone.setOnline(false);
    await phone.control(({ storage }) => storage.failCalls('setMany'));
    await phone.getButton('Confirm 2 items').click();
    await expect(phone.getText('Not saved')).toBeVisible();
    await phone.getButton('Confirm 2 items').click();
    await expect(phone.getText('Picking 2/20')).toBeVisible();
  });

  test('the radio stops in the background, and Back asks before it drops the tags', async ({
    phone,
    company,
  }) => {
    await openSweep(phone, company);
    await setTagsInRange(phone, createTags(2));
    await holdTriggerUntilCount(phone, 2);
    await phone.control(({ appState }) => appState.set(false));
    await waitForReaderState(phone, { isInventoryRunning: false });
    await phone.control(({ appState }) => appState.set(true));
    await phone.getButton('Back').click();
    await phone.getButton('Keep editing').click();
    await expect(phone.getButton('Confirm 2 items')).toBeVisible();
  });
});

test.describe('a mixed shelf', () => {
  test.use({
    userKey: 'warehouse',
    companySpec: {
      items: [
        ...[0, 1, 2, 3, 4].map(createTaggedItem),
        { ...createTaggedItem(5), status: 'in_maintenance' },
        { key: 'absent', name: 'Stage monitor', qrCode: 'SPK900' },
      ],
      events: [
        {
          key: 'jazz',
          lines: [
            { itemKey: 'item-0', stage: 'picked' },
            { itemKey: 'item-1' },
            { itemKey: 'item-2', stage: 'picked' },
            { itemKey: 'item-3', stage: 'loaded' },
            { itemKey: 'item-5' },
            { itemKey: 'absent' },
          ],
        },
        { key: 'summit', name: 'Founders Summit', lines: [{ itemKey: 'item-2', stage: 'loaded' }] },
      ],
    },
  });

  test('the preview has five groups, and strays start unticked until Tick all', async ({
    phone,
    company,
  }) => {
    await openSweep(phone, company, 'load');
    await sweepTags(phone, createTags(7));
    for (const name of [
      'Will check: 3',
      'Already done: 1',
      'Not in this event: 1',
      'Unknown: 1',
      'Can’t be checked: 1',
    ]) {
      await expect(phone.getButton(name)).toBeVisible();
    }
    await expect(getCheckbox(phone, /SPK101 · Never picked/)).not.toBeChecked();
    await expect(getCheckbox(phone, /SPK102 · Still out on Founders Summit/)).not.toBeChecked();
    await expect(phone.getButton('Confirm 1 item')).toBeVisible();
    await phone.getButton('Tick all').click();
    await phone.getButton('Confirm 3 items').click();
    await expect(phone.getText('Loading 4/6')).toBeVisible();
  });

  test('Swap all replaces a pending line with the unit that was read', async ({ phone, company }) => {
    await openSweep(phone, company);
    await sweepTags(phone, createTags(6).slice(1));
    await phone.getButton('Not in this event: 1').click();
    await phone.getButton('Swap all').click();
    await phone.getButton('Confirm 2 items').click();
    await expect
      .poll(async () =>
        (await company.getRecords('lines')).find(({ itemId }) => itemId === company.getItemId('item-4')),
      )
      .toMatchObject({ stage: 'picked' });
  });
});
