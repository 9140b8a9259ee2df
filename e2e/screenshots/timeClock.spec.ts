import { subMinutes } from 'date-fns';

import { expect, test } from '../support/screenshotFixtures';

function createPunch(type: 'in' | 'out', ageMinutes: number) {
  const at = subMinutes(Date.now(), ageMinutes).toISOString();
  return { id: crypto.randomUUID(), type, at, lat: 38.7, lng: -9.1, isEnteredLater: false };
}

test('time clock', async ({ phone, company, capture }) => {
  await phone.openTab('Clock');
  await capture('time-clock-empty');
  const punches = [createPunch('in', 457), createPunch('out', 205), createPunch('in', 150)];
  await company.pushOperation('lead', { punches });
  await expect(phone.getText(/^Punched in /)).toBeVisible();
  await capture('time-clock');
  await phone.getButton('Punch in').click();
  await capture('time-clock-already-in');
  await phone.getButton('OK').click();
  await phone.getText('Hours by day').evaluate((element) => element.scrollIntoView());
  await capture('time-clock-week');
});

test('forgotten punch out', async ({ phone, company, capture }) => {
  await company.pushOperation('lead', { punches: [createPunch('in', 1300)] });
  await phone.openTab('Clock');
  await expect(phone.getButton('Enter time')).toBeVisible();
  await capture('time-clock-stale');
  await phone.getButton('Enter time').click();
  await capture('time-clock-late-punch');
});

test('failed save', async ({ phone, capture }) => {
  await phone.openTab('Clock');
  await phone.setOnline(false);
  await phone.control(({ storage }) => storage.failCalls('setMany'));
  await phone.getButton('Punch in').click();
  await capture('time-clock-save-failed');
});

test('wrong clock', async ({ phone, company, capture }) => {
  await company.pushOperation('lead', { punches: [createPunch('in', -120)] });
  await phone.openTab('Clock');
  await expect(phone.getText('A punch is dated in the future.')).toBeVisible();
  await capture('time-clock-future-punch');
  await phone.setOnline(false);
  await phone.control(({ clock }) => clock.advance(-3_600_000));
  await phone.getButton('Punch in').click();
  await capture('time-clock-wrong-clock');
});
