import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { CS108_PROFILE } from '../rfid/cs108/protocol';
import { createBleTransport } from './ble';

const mockManager = {
  onStateChange: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  connectToDevice: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  onDeviceDisconnected: jest.fn(),
  monitorCharacteristicForDevice: jest.fn(),
  writeCharacteristicWithResponseForDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
};

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockManager),
  ScanMode: { Balanced: 1 },
  State: Object.fromEntries(
    ['PoweredOn', 'PoweredOff', 'Unauthorized', 'Unsupported', 'Resetting', 'Unknown'].map((name) => [
      name,
      name,
    ]),
  ),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.values(mockManager).forEach((method) => method.mockResolvedValue(undefined));
  mockManager.onDeviceDisconnected.mockReturnValue({ remove: jest.fn() });
  mockManager.monitorCharacteristicForDevice.mockReturnValue({ remove: jest.fn() });
});

async function connectDevice() {
  const handlers = { onNotification: jest.fn(), onDisconnect: jest.fn() };
  const connection = await createBleTransport().connect('device-1', CS108_PROFILE, handlers);
  const monitorListener = mockManager.monitorCharacteristicForDevice.mock.calls[0][3];
  const disconnectListener = mockManager.onDeviceDisconnected.mock.calls[0][1];
  return { connection, handlers, monitorListener, disconnectListener };
}

it('creates the manager only on first use', () => {
  const transport = createBleTransport();
  expect(BleManager).not.toHaveBeenCalled();
  transport.subscribeToState(jest.fn());
  transport.subscribeToState(jest.fn());
  expect(BleManager).toHaveBeenCalledTimes(1);
});

it('maps adapter states', () => {
  const listener = jest.fn();
  createBleTransport().subscribeToState(listener);
  ['PoweredOn', 'PoweredOff', 'Unauthorized'].forEach((state) =>
    mockManager.onStateChange.mock.calls[0][0](state),
  );
  expect(listener.mock.calls.flat()).toEqual(['on', 'off', 'unauthorized']);
});

it('reports the advertised name and lower-case service UUIDs', () => {
  const onAdvertisement = jest.fn();
  createBleTransport().startScan(['abc'], onAdvertisement, jest.fn());
  const device = { id: 'device-1', name: 'Cached', localName: 'Dock 2', rssi: -61, serviceUUIDs: ['ABC'] };
  mockManager.startDeviceScan.mock.calls[0][2](null, device);
  expect(onAdvertisement).toHaveBeenCalledWith({
    deviceId: 'device-1',
    name: 'Dock 2',
    rssiDbm: -61,
    serviceUuids: ['abc'],
  });
});

it('reports a scan that fails to start', async () => {
  mockManager.startDeviceScan.mockRejectedValue(new Error('Location services are disabled'));
  const error = await new Promise((resolve) => createBleTransport().startScan([], jest.fn(), resolve));
  expect(String(error)).toContain('Location services');
});

it('encodes writes as base64', async () => {
  const { connection } = await connectDevice();
  await connection.write(Uint8Array.of(0xa7, 0xb3, 0x00));
  expect(mockManager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
    'device-1',
    CS108_PROFILE.serviceUuid,
    CS108_PROFILE.writeCharacteristicUuid,
    'p7MA',
  );
});

it('decodes notifications to bytes', async () => {
  const { handlers, monitorListener } = await connectDevice();
  monitorListener(null, { value: 'p7MA' });
  expect([...handlers.onNotification.mock.calls[0][0]]).toEqual([0xa7, 0xb3, 0x00]);
});

it('reports one disconnect for a monitor error and a disconnect event', async () => {
  const { handlers, monitorListener, disconnectListener } = await connectDevice();
  monitorListener(new Error('Device was disconnected'), null);
  disconnectListener(null);
  expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
});

it('ignores the monitor error that follows an intentional disconnect', async () => {
  const { connection, handlers, monitorListener } = await connectDevice();
  await connection.disconnect();
  monitorListener(new Error('Operation was cancelled'), null);
  expect(handlers.onDisconnect).not.toHaveBeenCalled();
});

it('closes the link when service discovery fails', async () => {
  mockManager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error('Discovery failed'));
  await expect(connectDevice()).rejects.toThrow('Discovery failed');
  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
});

if (Platform.OS === 'android') {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  it.each([
    [30, { [ACCESS_FINE_LOCATION]: 'granted' }, 'granted'],
    [30, { [ACCESS_FINE_LOCATION]: 'denied' }, 'denied'],
    [31, { [BLUETOOTH_SCAN]: 'granted', [BLUETOOTH_CONNECT]: 'granted' }, 'granted'],
    [31, { [BLUETOOTH_SCAN]: 'granted', [BLUETOOTH_CONNECT]: 'never_ask_again' }, 'denied'],
  ])('on API level %i maps %j to %s', async (apiLevel, results, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const request = jest.fn().mockResolvedValue(results);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(request);
    expect(await createBleTransport().requestPermission()).toBe(expected);
    expect(request).toHaveBeenCalledWith(Object.keys(results));
  });
}
