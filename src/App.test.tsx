import { act, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';
import { TAB_ROLE } from './shared/components/Touchable';

const findSettingsTab = () => screen.findByRole(TAB_ROLE, { name: 'Settings' });

afterEach(() => jest.restoreAllMocks());

it('starts without a push gateway', async () => {
  await renderApp({ prepare: (services) => Reflect.deleteProperty(services, 'pushGateway') });
  expect(await findSettingsTab()).toBeOnTheScreen();
});

it('recovers from a render error with the same session', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services, getSession } = await renderApp();
  const session = getSession();
  await act(async () => services.hasRenderError.set(true));
  services.hasRenderError.set(false);
  await pressControl('Try again');
  await findSettingsTab();
  expect(getSession()).toBe(session);
});

it('offers a retry when the stored account cannot be read', async () => {
  await renderApp({
    prepare: ({ secureStore }) =>
      jest.spyOn(secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked')),
  });
  await screen.findByText(/couldn’t read its data/);
  await pressControl('Try again');
  expect(await findSettingsTab()).toBeOnTheScreen();
});

it("removes the user's toast at sign-out", async () => {
  const { services, navigate } = await renderApp();
  await navigate('RegisterItem', {});
  typeText('Name', 'Haze machine');
  typeText('Category', 'Effects');
  typeText('Code', 'HAZE01');
  await pressControl(/^Save$/);
  await screen.findByText('Item registered');

  await act(async () => services.app.getState().accounts?.signOut());

  expect(screen.queryByText('Item registered')).toBeNull();
});
