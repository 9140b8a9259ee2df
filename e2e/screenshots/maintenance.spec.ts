import { test } from '../support/screenshotFixtures';

test.describe('with the demo company', () => {
  test.use({ companySpec: 'demo', userKey: 'warehouse' });

  test('list and return', async ({ phone, capture }) => {
    await phone.navigate('Maintenance');
    await capture('maintenance');
    await phone.getButton(/LED wash/).click();
    await capture('maintenance-return');
    await phone.getButton('Record return').click();
    await capture('maintenance-return-errors');
    await phone.getButton('Scan item').click();
    await phone.scanCode('SPK0412');
    await capture('maintenance-return-wrong-item');
    await phone.getButton('Close camera').click();
    await phone.getButton('Label can’t be read').click();
    await capture('maintenance-return-no-label');
    await phone.getButton('Yes, it’s this one').click();
    await phone.page.getByRole('radio', { name: 'Written off' }).click();
    await capture('maintenance-return-ready');
    await phone.getButton('Record return').click();
    await capture('maintenance-write-off');
  });
});

test.describe('without an order', () => {
  test.use({ companySpec: { items: [{ key: 'speaker' }] } });

  test('empty states', async ({ phone, company, capture }) => {
    await phone.navigate('Maintenance');
    await capture('maintenance-empty');
    await phone.navigate('MaintenanceReturn', { itemId: company.getItemId('speaker') });
    await capture('maintenance-return-closed');
  });
});
