import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../dev/testing/factories';
import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderApp, renderScreen, TEST_PASSWORD } from '../../../dev/testing/renderApp';
import { TAB_ROLE } from '../../shared/components/Touchable';

const { email: EMAIL } = createUser();

async function submitLogin(email = EMAIL, password = TEST_PASSWORD) {
  typeText('Email', email);
  typeText('Password', password);
  await pressControl('Sign in');
}

async function requestCode() {
  typeText('Email', EMAIL);
  await pressControl('Email me a code instead');
  await screen.findByLabelText('Code');
}

describe('sign-in', () => {
  it('opens the tabs for an email with surrounding spaces', async () => {
    await renderApp({ isSignedIn: false });
    await submitLogin(` ${EMAIL} `);
    expect(await screen.findByRole(TAB_ROLE, { name: 'Settings' })).toBeOnTheScreen();
  });

  it('asks for empty fields without sending a request', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    await pressControl('Sign in');
    expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('shows wrong credentials inline and keeps the email', async () => {
    await renderApp({ isSignedIn: false });
    await submitLogin(EMAIL, 'wrong');
    expect(await screen.findByText('Email or password is incorrect.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('asks for a retry when the server is unreachable', async () => {
    await renderApp({ isSignedIn: false, prepare: (_, api) => api.setReachable(false) });
    await submitLogin();
    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it.each([
    [429, /Too many attempts/],
    [503, /The server had a problem/],
  ])('explains status %d', async (status, expectedText) => {
    await renderApp({ isSignedIn: false, prepare: (_, api) => api.failNextRequests(1, status) });
    await submitLogin();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    typeText('Email', EMAIL);
    typeText('Password', 'wrong');
    const button = screen.getByRole('button', { name: 'Sign in' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Email or password is incorrect.');
    expect(api.requests).toHaveLength(1);
  });

  it('accepts the emailed code', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    await requestCode();
    typeText('Code', api.getLastCode(EMAIL) ?? '');
    await pressControl('Sign in');
    expect(await screen.findByRole(TAB_ROLE, { name: 'Settings' })).toBeOnTheScreen();
  });

  it('asks for 6 digits before it sends a code', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode();
    typeText('Code', '123');
    await pressControl('Sign in');
    expect(await screen.findByText('Enter the 6 digits from the email.')).toBeOnTheScreen();
  });

  it('accepts the password after the user leaves the code step', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode();
    await pressControl('Use my password instead');
    await submitLogin();
    expect(await screen.findByRole(TAB_ROLE, { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('first sync', () => {
  it('continues after a failure when the user retries', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    const { httpAdapter } = api.connection;
    const adapterSpy = jest.spyOn(api.connection, 'httpAdapter').mockImplementation((config) => {
      if (config.url === '/sync/pull') api.failNextRequests(1, 500);
      return httpAdapter(config);
    });
    await submitLogin();
    await screen.findByText('Couldn’t finish the download');
    adapterSpy.mockRestore();
    await pressControl('Try again');
    expect(await screen.findByRole(TAB_ROLE, { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('sign in again', () => {
  it('renews an expired session of the same account', async () => {
    const { getSession } = await renderScreen('SignInAgain', undefined, {
      prepare: (_, api) => api.revokeTokens(createUser().id),
    });
    expect(screen.queryByLabelText('Email')).toBeNull();
    typeText('Password', TEST_PASSWORD);
    await pressControl('Sign in');
    await screen.findByText('You’re signed in again');
    expect(getSession().status.getState().isSessionExpired).toBe(false);
  });
});
