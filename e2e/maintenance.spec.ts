import { expect, test } from './support/fixtures';
import { saveReport } from './support/incidents';
import { getLine, getStageTab, openCheck } from './support/materialCheck';
import type { Phone } from './support/phone';

test.use({
  userKey: 'warehouse',
  companySpec: {
    items: [
      { key: 'speaker', name: 'Line array top', qrCode: 'SPK0412' },
      { key: 'light', name: 'LED wash', qrCode: 'LX0207', status: 'in_maintenance' },
    ],
    events: [{ key: 'jazz', lines: [{ itemKey: 'speaker' }] }],
  },
});

async function openReturnScanner(phone: Phone, itemName: RegExp): Promise<void> {
  await phone.navigate('Maintenance');
  await phone.getButton(itemName).click();
  await phone.getButton('Scan item').click();
}

async function recordResult(phone: Phone, result: string): Promise<void> {
  await expect(phone.getText('Label scanned.')).toBeVisible();
  await phone.page.getByRole('radio', { name: result }).click();
  await phone.getButton('Record return').click();
}

test('acceptance 8: an item sent to maintenance cannot be picked until it is repaired', async ({
  phone,
  company,
}) => {
  const eventId = company.getEventId('jazz');
  await phone.navigate('NewIncident', {});
  await phone.getButton('Scan').click();
  await phone.scanCode('SPK0412');
  await phone.page.getByRole('switch', { name: /Send to maintenance/ }).click();
  await saveReport(phone, 'The driver crackles at any volume.');

  await openCheck(phone, eventId, 'pick');
  await phone.scanCode('SPK0412');
  await expect(phone.getText('Line array top · SPK0412 can’t go out.')).toBeVisible();
  await expect(getStageTab(phone, 'Picking 0/1')).toBeVisible();

  await openReturnScanner(phone, /Line array top/);
  await phone.scanCode('SPK0412');
  await recordResult(phone, 'Repaired');
  await expect(phone.getText('Tap an item to record its return.')).toBeVisible();
  await expect(phone.getButton(/Line array top/)).toBeHidden();

  await phone.getButton('Back').click();
  await phone.scanCode('SPK0412');
  await expect(getLine(phone, 'checked', 'SPK0412')).toBeVisible();
  await expect.poll(() => company.getRecords('scanEvents')).toMatchObject([{ stage: 'pick' }]);
  expect(await company.getRecords('orders')).toContainEqual(
    expect.objectContaining({ itemId: company.getItemId('speaker'), result: 'repaired' }),
  );
});

test('a return refuses another item, naming the right one', async ({ phone }) => {
  await openReturnScanner(phone, /LED wash/);
  await phone.scanCode('SPK0412');
  await expect(phone.getText('Wrong item. This order is for LED wash · LX0207.')).toBeVisible();
  await expect(phone.getText('Label scanned.')).toBeHidden();
});

test('a write-off takes a confirmation and reaches the server', async ({ phone, company }) => {
  await openReturnScanner(phone, /LED wash/);
  await phone.scanCode('LX0207');
  await recordResult(phone, 'Written off');
  await phone.getButton('Write off').click();
  await expect(phone.getText('Nothing in maintenance')).toBeVisible();
  await expect
    .poll(() => company.getRecords('items'))
    .toContainEqual(expect.objectContaining({ name: 'LED wash', status: 'written_off' }));
});
