import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';

const renderPairing = (prepare: RenderOptions['prepare']) =>
  renderScreen('ReaderPairing', undefined, { prepare });

afterEach(() => jest.restoreAllMocks());

it('offers the settings when iOS reports a refusal as the adapter state', async () => {
  await renderPairing(({ reader }) => reader.setBluetoothState('unauthorized'));
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('searches after a refused permission is granted', async () => {
  const { services } = await renderPairing(({ reader }) => reader.setPermission('denied'));
  await screen.findByText('Bluetooth access is off');
  services.reader.setPermission('granted');
  await pressControl('Try again');
  expect(await screen.findByText('CS108Reader4F21A0', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('offers another search after a scan error', async () => {
  await renderPairing(({ ble }) =>
    jest.spyOn(ble, 'startScan').mockImplementationOnce((_uuids, _onAdvertisement, onError) => {
      onError(new Error('Location services are disabled'));
      return () => {};
    }),
  );
  await screen.findByText('The search didn’t work');
  await pressControl('Search again');
  expect(screen.queryByText('The search didn’t work')).toBeNull();
});

if (Platform.OS === 'android') {
  it.each([
    [30, /Location permission/],
    [31, /Nearby devices/],
  ])('names the refused permission on API level %i', async (apiLevel, expectedText) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await renderPairing(({ reader }) => reader.setPermission('denied'));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
}
