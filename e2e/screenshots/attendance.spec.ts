import { test } from '../support/screenshotFixtures';

test.use({ companySpec: { events: [{ key: 'jazz', name: 'Harbour Jazz Night' }] } });

test('attendance', async ({ phone, company, capture }) => {
  await phone.navigate('Attendance', { eventId: company.getEventId('jazz') });
  await phone.page.getByRole('radio', { name: 'Present' }).first().click();
  await phone.page.getByRole('radio', { name: 'Late' }).nth(1).click();
  await capture('attendance');
});

test.describe('as field crew', () => {
  test.use({ userKey: 'crew' });

  test('attendance not permitted', async ({ phone, company, capture }) => {
    await phone.navigate('Attendance', { eventId: company.getEventId('jazz') });
    await capture('attendance-not-permitted');
  });
});
