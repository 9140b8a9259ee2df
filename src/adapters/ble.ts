import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode, State, type Subscription } from 'react-native-ble-plx';

import type {
  BleConnection,
  BleConnectionHandlers,
  BleProfile,
  BleTransport,
  BluetoothState,
} from '../shared/services/bleTransport';
import type { PermissionResult } from '../shared/services/deviceTypes';
import { needsLocationForBluetooth } from '../shared/utils/bluetoothPermission';

const CONNECT_TIMEOUT_MS = 10_000;
/** By default iOS reports each device once and Android every 5 s, too seldom for a live signal strength. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.Balanced };

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

/** iOS prompts when the manager is created and reports a refusal as the `unauthorized` state. */
async function requestPermission(): Promise<PermissionResult> {
  if (Platform.OS !== 'android') return 'granted';
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const permissions = needsLocationForBluetooth()
    ? [ACCESS_FINE_LOCATION]
    : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted') ? 'granted' : 'denied';
}

async function openConnection(
  manager: BleManager,
  deviceId: string,
  profile: BleProfile,
  handlers: BleConnectionHandlers,
): Promise<BleConnection> {
  const subscriptions: Subscription[] = [];
  let isOpen = true;

  async function disconnect(): Promise<void> {
    // A repeated cancel would close a later connection to the same device.
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    // The call rejects when the device is already disconnected, which is the intended state.
    await manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  // One link loss raises both a disconnect event and a monitor error, and so does `disconnect`.
  function handleLinkLoss(): void {
    if (!isOpen) return;
    void disconnect();
    handlers.onDisconnect();
  }

  try {
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  } catch (error) {
    await disconnect();
    throw error;
  }
  subscriptions.push(
    manager.onDeviceDisconnected(deviceId, handleLinkLoss),
    manager.monitorCharacteristicForDevice(
      deviceId,
      profile.serviceUuid,
      profile.notifyCharacteristicUuid,
      (error, characteristic) => {
        if (error) handleLinkLoss();
        else if (isOpen && characteristic?.value) handlers.onNotification(toByteArray(characteristic.value));
      },
    ),
  );

  return {
    async write(bytes) {
      await manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        profile.serviceUuid,
        profile.writeCharacteristicUuid,
        fromByteArray(bytes),
      );
    },
    disconnect,
  };
}

export function createBleTransport(): BleTransport {
  let manager: BleManager | undefined;
  // Created on first use, because creating it shows the iOS permission prompt.
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    requestPermission,
    subscribeToState(listener) {
      const subscription = getManager().onStateChange((state) => listener(BLUETOOTH_STATES[state]), true);
      return () => subscription.remove();
    },
    startScan(serviceUuids, onAdvertisement, onError) {
      getManager()
        .startDeviceScan(serviceUuids, SCAN_OPTIONS, (error, device) => {
          if (error) onError(error);
          if (!device || device.rssi === null) return;
          onAdvertisement({
            deviceId: device.id,
            name: device.localName ?? device.name,
            rssiDbm: device.rssi,
            serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
          });
        })
        .catch(onError);
      return () => void getManager().stopDeviceScan().catch(onError);
    },
    connect: (deviceId, profile, handlers) => openConnection(getManager(), deviceId, profile, handlers),
  };
}
