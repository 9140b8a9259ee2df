import { pushDispatch } from '../support/equipment';
import { test } from '../support/screenshotFixtures';

test('no dispatches', async ({ phone, capture }) => {
  await phone.setOnline(false);
  await phone.navigate('Dispatches');
  await capture('dispatches-empty');
});

test.describe('with the demo company', () => {
  test.use({ companySpec: 'demo' });

  test('dispatches', async ({ phone, capture }) => {
    await phone.navigate('Dispatches');
    await capture('dispatches');
    await phone.getButton(/Overdue/).click();
    await capture('dispatch-overdue');
    await phone.getButton('Back').click();
    await phone.getButton('Closed').click();
    await capture('dispatches-closed');
  });

  test('new dispatch', async ({ phone, capture }) => {
    await phone.navigate('NewDispatch');
    await capture('new-dispatch');
    await phone.getButton('Save dispatch').click();
    await capture('new-dispatch-errors');
    await phone.getField('Destination').fill('Riverside Studios');
    await phone.getButton('Scan items').click();
    await phone.scanCode('SPK0412');
    await phone.scanCode('SPK0413');
    await capture('new-dispatch-scanning');
    await phone.getButton('Done').click();
    await phone.page.mouse.move(160, 400);
    await phone.page.mouse.wheel(0, 2000);
    await capture('new-dispatch-items');
    await phone.getButton('Back').click();
    await phone.navigate('Dispatches');
    await capture('dispatches-draft');
  });

  test('return', async ({ phone, company, capture }) => {
    const itemKeys = ['SPK0412', 'SPK0413'];
    const movementId = await pushDispatch(company, phone, { destination: 'Riverside Studios', itemKeys });
    await phone.navigate('DispatchDetail', { movementId });
    await phone.getButton('Return').click();
    await phone.scanCode('SPK0412');
    await capture('dispatch-return');
    await phone.getButton('Close camera').click();
    await capture('dispatch-return-list');
    await phone.getButton('Mark returned').click();
    await phone.getButton('Done').click();
    await capture('dispatch-closed');
  });
});
