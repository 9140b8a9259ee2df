import type { Phone } from '../support/phone';
import { expect, test } from '../support/screenshotFixtures';

test.use({ companySpec: { events: [{ key: 'jazz', name: 'Harbour Jazz Night' }] } });

async function fillLogin(phone: Phone, email: string, password: string) {
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
}

test('sign-in', async ({ signedOutPhone: phone, company, capture }) => {
  await capture('sign-in');
  await fillLogin(phone, company.getUser('lead').email, 'incorrect');
  await phone.getButton('Sign in').click();
  await expect(phone.getText('Email or password is incorrect.')).toBeVisible();
  await capture('sign-in-wrong-password');
  await phone.getButton('Email me a code instead').click();
  await phone.getField('Code').fill('481516');
  await capture('sign-in-code');
  await phone.setOnline(false);
  await phone.getButton('Sign in').click();
  await capture('sign-in-unreachable');
  await phone.getButton('Language').click();
  await capture('sign-in-language');
});

test('sign-in above a keyboard', async ({ signedOutPhone: phone, viewport, capture }) => {
  await phone.page.setViewportSize({ width: viewport!.width, height: Math.round(viewport!.height * 0.6) });
  await capture('sign-in-keyboard');
});

test('first sync', async ({ signedOutPhone: phone, company, capture }) => {
  const { email, password } = company.getUser('lead');
  // The request stays unanswered.
  await phone.page.route('**/sync/pull*', () => undefined);
  await fillLogin(phone, email, password);
  await phone.getButton('Sign in').click();
  await expect(phone.getText('Getting this phone ready')).toBeVisible();
  await capture('first-sync');
  await phone.setOnline(false);
  await capture('first-sync-failed');
});

test('sign in again', async ({ phone, capture }) => {
  await phone.navigate('SignInAgain');
  await capture('sign-in-again');
});

test('change password', async ({ phone, capture }) => {
  await phone.navigate('ChangePassword');
  await phone.getButton('Save password').click();
  await capture('change-password-errors');
  await phone.getButton('Email me a code instead').click();
  await expect(phone.getField('Code')).toBeVisible();
  await capture('change-password-code');
});

test('notice', async ({ phone, capture }) => {
  await phone.control(({ pushGateway }) =>
    pushGateway.emitMessage({ title: 'Harbour Jazz Night', body: 'The material list has changed.' }),
  );
  await capture('notice');
});

test('render error', async ({ phone, capture }) => {
  await phone.control(({ hasRenderError }) => hasRenderError.set(true));
  await capture('render-error');
});

test.describe('an account without a password', () => {
  test.use({ companySpec: { users: [{ key: 'lead', name: 'Ana Ribeiro', hasPassword: false }] } });

  test('set a password', async ({ signedOutPhone: phone, company, server, capture }) => {
    const { email } = company.getUser('lead');
    await phone.getField('Email').fill(email);
    await phone.getButton('Email me a code instead').click();
    await phone.getField('Code').fill(await server.getSignInCode(email));
    await phone.getButton('Sign in').click();
    await phone.navigate('ChangePassword');
    await capture('set-password');
  });
});
