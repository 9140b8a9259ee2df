import { expect, test } from '../support/screenshotFixtures';

test('empty catalogue', async ({ phone, capture }) => {
  await phone.openTab('Equipment');
  await capture('equipment-empty');
  await phone.navigate('ItemDetail', { itemId: crypto.randomUUID() });
  await capture('item-removed');
});

test.describe('with the demo company', () => {
  test.use({ companySpec: 'demo' });

  test('equipment', async ({ phone, capture }) => {
    await phone.openTab('Equipment');
    await capture('equipment');
    const search = phone.page.getByPlaceholder('Search by name or code');
    await search.fill('array line');
    await capture('equipment-search');
    await phone.getButton('Written off').click();
    await capture('equipment-filter-empty');
    await search.fill('theremin');
    await capture('equipment-no-results');
  });

  test('item detail', async ({ phone, company, capture }) => {
    const scrollToEnd = async (): Promise<void> => {
      await phone.page.mouse.move(160, 400);
      await phone.page.mouse.wheel(0, 5000);
    };
    await phone.openTab('Equipment');
    for (const [filter, name] of [
      ['Out', 'item-out'],
      ['In maintenance', 'item-in-maintenance'],
      ['Lost', 'item-lost'],
    ] as const) {
      await phone.getButton(filter).click();
      await phone
        .getButton(new RegExp(` · .*${filter}$`))
        .first()
        .click();
      await expect(phone.getText('Labels')).toBeVisible();
      await capture(name);
      await scrollToEnd();
      await capture(`${name}-history`);
      await phone.getButton('Back').click();
    }
    await phone.setOnline(false);
    await phone.navigate('ItemDetail', { itemId: company.getItemId('CASE014') });
    await capture('item-case');
    await scrollToEnd();
    await capture('item-history-offline');
  });

  test('registration', async ({ phone, capture }) => {
    await phone.navigate('RegisterItem', {});
    await capture('register');
    await phone.getField('Code').fill('SPK0412');
    await phone.getButton('Save').click();
    await capture('register-errors');
  });

  test('attach a label', async ({ phone, capture }) => {
    await phone.navigate('AttachLabel', { read: { code: 'NEW0001', method: 'qr' } });
    await phone.getButton('Attach label').click();
    await capture('attach-no-item');
    await phone.getButton('Choose an item').click();
    await phone.page.getByPlaceholder('Search by name or code').fill('SPK0412');
    await phone.getButton(/SPK0412/).click();
    await capture('attach-replace');
  });
});
