import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

it('follows a language that was set on the phone while the app was in the background', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await screen.findByLabelText('Password');

  await act(async () => services.appState.set(false));
  services.system.languageTags = ['es-MX'];
  await act(async () => services.appState.set(true));

  expect(await screen.findByLabelText('Contraseña')).toBeTruthy();
});
