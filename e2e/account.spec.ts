import { commitRecords, createPickRecords } from './support/actions';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const NEW_PASSWORD = 'a new passphrase';

test.use({
  companySpec: {
    users: [
      { key: 'lead', name: 'Ana Ribeiro' },
      { key: 'crew', name: 'Tom Kessler', role: 'crew' },
      { key: 'newcomer', role: 'crew', hasPassword: false },
    ],
    items: [{ key: 'speaker' }],
    events: [{ key: 'jazz', lines: [{ itemKey: 'speaker' }] }],
  },
});

const getSettingsTab = (phone: Phone) => phone.page.getByRole('tab', { name: 'Settings' });

async function submitLogin(phone: Phone, email: string, password: string) {
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
  await phone.getButton('Sign in').click();
}

async function signOut(phone: Phone, confirmLabel = 'Sign out') {
  await getSettingsTab(phone).click();
  await phone.getButton('Sign out').click();
  await expect(phone.getButton('Cancel')).toBeVisible();
  await phone.getButton(confirmLabel).last().click();
  await expect(phone.getField('Email')).toBeVisible();
}

test('signs in with an email in another case and with spaces', async ({ signedOutPhone: phone, company }) => {
  const { email, password } = company.getUser('lead');
  await submitLogin(phone, ` ${email.toUpperCase()} `, password);
  await getSettingsTab(phone).click();
  await expect(phone.getText(email)).toBeVisible();
});

test('refuses a wrong password inline', async ({ signedOutPhone: phone, company }) => {
  await submitLogin(phone, company.getUser('lead').email, 'incorrect');
  await expect(phone.getText('Email or password is incorrect.')).toBeVisible();
});

test('signs in by emailed code, then sets a first password', async ({
  signedOutPhone: phone,
  company,
  server,
}) => {
  const { email } = company.getUser('newcomer');
  await phone.getField('Email').fill(email);
  await phone.getButton('Email me a code instead').click();
  const signInCode = await server.getSignInCode(email);
  await phone.getField('Code').fill(signInCode);
  await phone.getButton('Sign in').click();

  await getSettingsTab(phone).click();
  await phone.getButton(/Set a password/).click();
  await phone.getButton('Email me a code').click();
  await expect.poll(() => server.getSignInCode(email)).not.toBe(signInCode);
  await phone.getField('Code').fill(await server.getSignInCode(email));
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save password').click();

  await expect(phone.getButton(/Change password/)).toBeVisible();
});

test('stays signed in across a restart without a connection', async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await expect(getSettingsTab(phone)).toBeVisible();
});

test('two users of one phone never see or upload each other’s outbox', async ({ phone, company }) => {
  const lead = company.getUser('lead');
  await phone.setOnline(false);
  await commitRecords(phone, createPickRecords(company.getEventId('jazz'), company.getItemId('speaker')));
  await signOut(phone, 'Sign out anyway');
  await expect(phone.getText(/1 upload is waiting\. Ana Ribeiro/)).toBeVisible();

  await phone.setOnline(true);
  await phone.signIn(company.getUser('crew'));
  await getSettingsTab(phone).click();
  await expect(phone.getText('No pending uploads')).toBeVisible();
  const stages = await phone.control(
    ({ app }, eventId) =>
      app
        .getState()
        .session?.view.getEventLines(eventId)
        .map(({ stage }) => stage),
    company.getEventId('jazz'),
  );
  expect(stages).toEqual(['pending']);
  await signOut(phone);
  expect(await company.getRecords('scanEvents')).toEqual([]);

  await phone.signIn(lead);
  await expect.poll(() => company.getRecords('scanEvents')).toMatchObject([{ userId: lead.id }]);
});

test('a password change makes the other phone sign in again', async ({ phone, company, openPhone }) => {
  const lead = company.getUser('lead');
  const otherPhone = await openPhone(lead);
  await phone.navigate('ChangePassword');
  await phone.getField('Current password').fill(lead.password);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save password').click();
  await expect(phone.getText('Password saved')).toBeVisible();

  await commitRecords(
    otherPhone,
    createPickRecords(company.getEventId('jazz'), company.getItemId('speaker')),
  );
  await getSettingsTab(otherPhone).click();
  await otherPhone.getButton(/Sign in/).click();
  expect(await company.getRecords('scanEvents')).toEqual([]);
  await otherPhone.getField('Password').fill(NEW_PASSWORD);
  await otherPhone.getField('Password').press('Enter');

  await expect.poll(() => company.getRecords('scanEvents')).toHaveLength(1);
  expect(await phone.control(({ app }) => app.getState().session?.status.getState().isSessionExpired)).toBe(
    false,
  );
});
