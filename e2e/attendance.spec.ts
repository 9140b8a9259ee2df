import { expect, test } from './support/fixtures';

test.use({ companySpec: { events: [{ key: 'Founders Summit' }] } });

test("a self check-in appears live on the lead's phone", async ({ phone, company, openPhone }) => {
  const crewMember = company.getUser('crew');
  await phone.getButton(/Founders Summit/).click();
  await phone.getButton('Attendance').click();
  const presentToggle = phone.page
    .getByRole('radiogroup', { name: crewMember.name })
    .getByRole('radio', { name: 'Present' });
  await expect(presentToggle).not.toBeChecked();

  const crewPhone = await openPhone(crewMember);
  await crewPhone.getButton(/Founders Summit/).click();
  await crewPhone.getButton('Check in').click();

  await expect(presentToggle).toBeChecked();
  await expect(phone.getText(/^Checked in · /)).toBeVisible();
});

test("the lead's marks reach the server", async ({ phone, company }) => {
  await phone.navigate('Attendance', { eventId: company.getEventId('Founders Summit') });
  await phone.page
    .getByRole('radiogroup', { name: company.getUser('crew').name })
    .getByRole('radio', { name: 'Late' })
    .click();
  await phone.getButton('Mark the rest present').click();

  await expect
    .poll(async () => (await company.getRecords('attendance')).map(({ status }) => status).sort())
    .toEqual(['late', 'present', 'present']);
});
