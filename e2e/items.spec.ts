import { expectServerValues, saveRegistration } from './support/equipment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Scrolls the list under the pointer. */
async function scrollUntilVisible(phone: Phone, text: string): Promise<void> {
  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getText(text)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test.describe('with an empty catalogue', () => {
  test('acceptance 10: an unknown QR code shows "Not registered", and registering creates the item', async ({
    phone,
    company,
  }) => {
    await phone.openTab('Scan');
    await phone.scanCode('NEW0001');
    await expect(phone.getText('Not registered')).toBeVisible();

    await phone.getButton('Register').click();
    await expect(phone.getField('Code')).toHaveValue('NEW0001');
    await saveRegistration(phone, 'Haze machine', 'Effects');

    await expect(phone.page.getByRole('heading', { name: 'Haze machine' })).toBeVisible();
    await expect
      .poll(() => company.getRecords('items'))
      .toMatchObject([{ name: 'Haze machine', category: 'Effects', qrCode: 'NEW0001', status: 'in_stock' }]);
  });

  test('"Save and add another" keeps the name and category, offline', async ({ phone, company }) => {
    await phone.setOnline(false);
    await phone.openTab('Equipment');
    await phone.getButton('Register item').click();
    await phone.getField('Name').fill('Handheld mic');
    await phone.getField('Category').fill('Audio');
    await phone.getButton('Scan a label').click();
    await phone.scanCode('MIC0001');
    await phone.getButton('Save and add another').click();

    await phone.getButton('Scan a label').click();
    await phone.scanCode('MIC0001');
    await expect(phone.getText('This code is already on Handheld mic · MIC0001.')).toBeVisible();
    await phone.scanCode('MIC0002');
    await phone.getButton('Save').click();

    await expect(phone.getButton('All 2')).toBeVisible();
    await phone.setOnline(true);
    await expectServerValues(company, 'items', 'name', ['Handheld mic', 'Handheld mic']);
  });

  test('two offline phones that register and scan one code end with one item and every scan', async ({
    phone,
    company,
    openPhone,
  }) => {
    const phonesByDestination = {
      'Studio A': phone,
      'Studio B': await openPhone(company.getUser('warehouse')),
    };
    for (const [destination, offlinePhone] of Object.entries(phonesByDestination)) {
      await offlinePhone.setOnline(false);
      await offlinePhone.navigate('NewDispatch');
      await offlinePhone.getField('Destination').fill(destination);
      await offlinePhone.getButton('Scan items').click();
      await offlinePhone.scanCode('NEW0001');
      await offlinePhone.getButton('Register').click();
      await saveRegistration(offlinePhone, `Mixer of ${destination}`, 'Audio');
      await expect(offlinePhone.getText('1 item')).toBeVisible();
      await offlinePhone.getButton('Done').click();
      await offlinePhone.getButton('Save dispatch').click();
      await expect(offlinePhone.getText('Dispatch saved')).toBeVisible();
    }

    await phone.setOnline(true);
    await expectServerValues(company, 'movements', 'destination', ['Studio A']);
    const [{ id: itemId } = {}] = await company.getRecords('items');
    await phonesByDestination['Studio B'].setOnline(true);

    await expectServerValues(company, 'scanEvents', 'itemId', [itemId, itemId]);
    for (const onlinePhone of Object.values(phonesByDestination)) {
      await onlinePhone.openTab('Equipment');
      await expect(onlinePhone.getButton('All 1')).toBeVisible();
      await onlinePhone.getText('Mixer of Studio A').click();
      await expect(onlinePhone.getText(/^Dispatched: Studio [AB]$/)).toHaveCount(2);
    }
  });
});

test.describe('with more items than one page of the list', () => {
  const items = Array.from({ length: 450 }, (_, index) => ({ key: `Cable ${1000 + index}` }));
  test.use({ companySpec: { items } });

  test('scrolls to the last item', async ({ phone }) => {
    await phone.openTab('Equipment');
    await phone.getText('Cable 1000').hover();
    await scrollUntilVisible(phone, 'Cable 1449');
  });
});

test.describe('with a catalogue', () => {
  test.use({
    companySpec: {
      items: [
        { key: 'mixer', name: 'Digital mixer', qrCode: 'MIX0003' },
        { key: 'spot', name: 'Followspot', category: 'Lighting', qrCode: 'LX0101', status: 'lost' },
      ],
      events: [{ key: 'Founders Summit', lines: [{ itemKey: 'mixer', stage: 'loaded' }] }],
    },
  });

  test('attaches an NFC tag, by which a colleague then finds the item', async ({
    phone,
    company,
    openPhone,
  }) => {
    await phone.navigate('ItemDetail', { itemId: company.getItemId('mixer') });
    await phone.getButton('Attach a label').click();
    await phone.getButton('Scan a label').click();
    await phone.getButton('NFC').click();
    await phone.tapNfcTag('04:a7:1c:5e:b2:60:80');
    await phone.getButton('Attach label').click();
    await expectServerValues(company, 'items', 'nfcUid', ['04A71C5EB26080', null]);

    const colleague = await openPhone(company.getUser('crew'));
    await colleague.openTab('Scan');
    await colleague.getButton('NFC').click();
    await colleague.tapNfcTag('04A71C5EB26080');
    await expect(colleague.page.getByRole('heading', { name: 'Digital mixer' })).toBeVisible();
    await expect(colleague.getText('Label attached')).toBeVisible();
  });

  test('replaces a torn label from "Not registered"', async ({ phone, company }) => {
    await phone.openTab('Scan');
    await phone.scanCode('NEW0002');
    await phone.getButton('Attach to an item').click();
    await phone.getButton('Choose an item').click();
    await phone.getText('Digital mixer').click();
    await expect(phone.getText('This replaces MIX0003.')).toBeVisible();
    await phone.getButton('Replace label').click();

    await expect(phone.page.getByRole('heading', { name: 'Digital mixer' })).toBeVisible();
    await expectServerValues(company, 'items', 'qrCode', ['NEW0002', 'LX0101']);
  });

  test('marks a lost item as found, and adds that to its history', async ({ phone, company }) => {
    await phone.navigate('ItemDetail', { itemId: company.getItemId('spot') });
    await phone.getButton('Mark as found').click();

    await expect(phone.getText('In the warehouse')).toBeVisible();
    await expect(phone.getText('Found')).toBeVisible();
    await expectServerValues(company, 'items', 'status', ['in_stock', 'out']);
  });

  test('shows the synced jobs and people as the history while offline', async ({ phone, company }) => {
    await phone.setOnline(false);
    await phone.navigate('ItemDetail', { itemId: company.getItemId('mixer') });

    await expect(phone.getText('Out on Founders Summit')).toBeVisible();
    await expect(phone.getButton(/Loaded for Founders Summit.*Ana Ribeiro/)).toBeVisible();
    await expect(phone.getText('Older history needs a connection.').first()).toBeVisible();
  });

  test('loads older history at the end of the list', async ({ phone, company }) => {
    const itemId = company.getItemId('mixer');
    const at = new Date().toISOString();
    const scanEvents = Array.from({ length: 60 }, () => ({
      id: crypto.randomUUID(),
      itemId,
      stage: 'found' as const,
      method: 'qr' as const,
      at,
    }));
    await company.pushOperation('crew', { scanEvents });
    await phone.navigate('ItemDetail', { itemId });
    await phone.getText('Found').first().hover();
    await scrollUntilVisible(phone, 'Loaded for Founders Summit');
  });
});
