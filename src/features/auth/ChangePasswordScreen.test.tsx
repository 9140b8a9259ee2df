import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderScreen, TEST_PASSWORD } from '../../../dev/testing/renderApp';

async function submitChange(currentPassword: string, newPassword: string) {
  typeText('Current password', currentPassword);
  typeText('New password', newPassword);
  await pressControl('Save password');
}

it('closes after the password is saved', async () => {
  await renderScreen('ChangePassword', undefined);
  await submitChange(TEST_PASSWORD, 'a new passphrase');
  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New password')).toBeNull();
});

it('shows a wrong current password without expiring the session', async () => {
  const { getSession } = await renderScreen('ChangePassword', undefined);
  await submitChange('wrong', 'a new passphrase');
  expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
  expect(getSession().status.getState().isSessionExpired).toBe(false);
});

it.each([
  [7, 'Use at least 8 characters.'],
  [257, 'Use at most 256 characters.'],
])('refuses a new password of %d characters', async (length, expectedText) => {
  await renderScreen('ChangePassword', undefined);
  await submitChange(TEST_PASSWORD, 'x'.repeat(length));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('takes an emailed code in place of the current password', async () => {
  const { api, user } = await renderScreen('ChangePassword', undefined);
  await pressControl('Email me a code instead');
  await screen.findByLabelText('Code');
  typeText('Code', api.getLastCode(user.email) ?? '');
  typeText('New password', 'a new passphrase');
  await pressControl('Save password');
  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await renderScreen('ChangePassword', undefined);
  typeText('New password', 'a new');
  await pressControl('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
