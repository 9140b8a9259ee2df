import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/services';
import { createMemoryApi } from '../../../dev/memoryApi/createMemoryApi';
import { pressControl } from '../../../dev/testing/interactions';
import { AppProviders } from '../../AppProviders';
import type { CodeRead } from '../../shared/scanTypes';
import { CameraSummary } from './CameraSummary';
import { ScannerLayout } from './ScannerLayout';
import { useScanFeedback } from './useScanFeedback';

const Stack = createNativeStackNavigator();

function TestScanner({ onRead }: { onRead: (read: CodeRead) => void }) {
  return (
    <ScannerLayout
      title="Test"
      header={null}
      summary={<CameraSummary text="Summary" />}
      scanFeedback={useScanFeedback()}
      onRead={onRead}
    />
  );
}

async function renderScanner(prepare?: (services: FakeServices) => void) {
  const services = createFakeServices({ server: createMemoryApi({ accounts: [] }).connection });
  const navigationRef = createNavigationContainerRef();
  const onRead = jest.fn();
  prepare?.(services);
  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Scanner">{() => <TestScanner onRead={onRead} />}</Stack.Screen>
          <Stack.Screen name="ReaderPairing">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByRole('button', { name: 'Camera' });
  await act(async () => {});
  return { services, navigationRef, onRead };
}

describe('camera', () => {
  it('reports a label once however many frames contain it', async () => {
    const { services, onRead } = await renderScanner();
    await pressControl('Camera');

    await act(async () => services.camera.presentCode('SPK0412', 40));

    expect(onRead.mock.calls).toEqual([[{ code: 'SPK0412', method: 'qr' }]]);
  });

  it('trims the line break after a code', async () => {
    const { services, onRead } = await renderScanner();
    await pressControl('Camera');

    await act(async () => services.camera.presentCode('https://gear.example/q/Ab7k\n'));

    expect(onRead).toHaveBeenCalledWith({ code: 'https://gear.example/q/Ab7k', method: 'qr' });
  });

  it('switches the torch on', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');

    await pressControl('Torch');

    expect(services.camera.isTorchOn.get()).toBe(true);
  });

  it('is released while the keyboard is open', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));

    expect(services.camera.isActive.get()).toBe(false);
  });

  it('closes on the back button of Android', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));

    expect(services.camera.isActive.get()).toBe(Platform.OS !== 'android');
  });

  it('keeps the screen awake while it is open', async () => {
    const { services } = await renderScanner();

    await pressControl('Camera');

    expect(services.system.wakeLockCount).toBe(1);
  });

  it('is released when another screen covers the scanner', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');

    await pressControl('Pair a reader');

    expect(services.camera.isActive.get()).toBe(false);
  });

  it('is released in the background', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');

    await act(async () => services.appState.set(false));

    expect(services.camera.isActive.get()).toBe(false);
  });

  it('starts after the user grants the permission in the system settings', async () => {
    const { services } = await renderScanner(({ camera }) => camera.isPermitted.set(false));
    await pressControl('Camera');

    await act(async () => services.appState.set(false));
    services.camera.isPermitted.set(true);
    await act(async () => services.appState.set(true));

    expect(services.camera.isActive.get()).toBe(true);
  });

  it('offers the code field when the device fails', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');

    await act(async () => services.camera.emitError(new Error('The camera is in use.')));

    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  });

  it('starts again on a retry after a failure', async () => {
    const { services } = await renderScanner();
    await pressControl('Camera');
    await act(async () => services.camera.emitError(new Error('The camera is in use.')));

    await pressControl('Try again');

    expect(services.camera.isActive.get()).toBe(true);
  });
});

describe('keyboard', () => {
  async function submitCode(text: string) {
    await pressControl('Camera');
    await pressControl('Type a code');
    fireEvent(screen.getByLabelText('Code'), 'submitEditing', { nativeEvent: { text } });
  }

  it('reports a typed code on Enter', async () => {
    const { onRead } = await renderScanner();

    await submitCode('spk0412');

    expect(onRead).toHaveBeenCalledWith({ code: 'spk0412', method: 'manual' });
  });

  it('ignores a blank code', async () => {
    const { onRead } = await renderScanner();

    await submitCode('  ');

    expect(onRead).not.toHaveBeenCalled();
  });
});

describe('NFC', () => {
  it('reports one tag after another', async () => {
    const { services, onRead } = await renderScanner();
    await pressControl('NFC');

    await act(async () => ['04A71C', '04A71D'].forEach((uid) => services.nfc.tapTag(uid)));

    expect(onRead.mock.calls.map(([read]) => read.code)).toEqual(['04A71C', '04A71D']);
  });

  it('has no control on a phone without NFC', async () => {
    await renderScanner(({ nfc }) => nfc.isSupported.set(false));

    expect(screen.queryByRole('button', { name: 'NFC' })).toBeNull();
  });

  it('prompts when NFC is switched off', async () => {
    await renderScanner(({ nfc }) => nfc.isEnabled.set(false));

    await pressControl('NFC');

    expect(screen.getByText('NFC is switched off.')).toBeOnTheScreen();
  });

  it('stops reading in the background', async () => {
    const { services } = await renderScanner();
    await pressControl('NFC');

    await act(async () => services.appState.set(false));

    expect(services.nfc.isReading.get()).toBe(false);
  });

  it('says so when the system ends the reading with an error', async () => {
    const { services } = await renderScanner();
    await pressControl('NFC');

    await act(async () => services.nfc.endReading(new Error('The session timed out.')));

    expect(screen.getByText('NFC stopped')).toBeOnTheScreen();
  });
});

it('leads to pairing when no reader is paired', async () => {
  const { navigationRef } = await renderScanner();

  await pressControl('Pair a reader');

  expect(navigationRef.getCurrentRoute()?.name).toBe('ReaderPairing');
});
