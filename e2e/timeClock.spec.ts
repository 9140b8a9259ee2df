import { subHours } from 'date-fns';

import { expect, test } from './support/fixtures';

test.use({ userKey: 'crew', companySpec: { events: [{ key: 'Founders Summit' }] } });

test('acceptance 9: a second punch in prompts, and punching out shows the total', async ({
  phone,
  company,
}) => {
  await phone.page.getByRole('tab', { name: 'Clock' }).click();
  await expect(phone.getText('No punches today')).toBeVisible();

  await phone.getButton('Punch in').click();
  await expect(phone.getText(/^Punched in at /)).toBeVisible();
  await phone.getButton('Punch in').click();
  await expect(phone.getText('You are already punched in')).toBeVisible();
  await phone.getButton('OK').click();

  // Offline, no sync corrects the advanced clock.
  await phone.setOnline(false);
  await phone.control(({ clock }) => clock.advance(90 * 60_000));
  await phone.getButton('Punch out').click();
  await expect(phone.getText('Not punched in')).toBeVisible();
  await expect(phone.page.getByTestId('today-total')).toHaveText('1 h 30 min');

  await phone.setOnline(true);
  await expect
    .poll(async () => (await company.getRecords('punches')).map(({ type }) => type).sort())
    .toEqual(['in', 'out']);
});

test('a punch stores the location and the current event', async ({ phone, company }) => {
  await phone.openTab('Clock');
  await phone.getButton('Punch in').click();

  await expect
    .poll(() => company.getRecords('punches'))
    .toMatchObject([{ lat: expect.any(Number), eventId: company.getEventId('Founders Summit') }]);
});

test('a punch is saved without coordinates when the location is denied', async ({ phone, company }) => {
  await phone.control(({ location }) => location.isPermitted.set(false));
  await phone.openTab('Clock');
  await phone.getButton('Punch in').click();

  await expect(phone.getText(/^No location/)).toBeVisible();
  await expect
    .poll(() => company.getRecords('punches'))
    .toMatchObject([{ type: 'in', lat: null, lng: null }]);
});

test('a forgotten punch out is stored as entered later', async ({ phone, company }) => {
  const at = subHours(Date.now(), 20).toISOString();
  await company.pushOperation('crew', {
    punches: [{ id: crypto.randomUUID(), type: 'in', at, isEnteredLater: false }],
  });
  await phone.openTab('Clock');
  await phone.getButton('Enter time').click();
  await phone.getButton('Save punch out').click();

  await expect(phone.getText('Not punched in')).toBeVisible();
  await expect
    .poll(() => company.getRecords('punches'))
    .toContainEqual(expect.objectContaining({ type: 'out', isEnteredLater: true }));
});
