import { createStore } from 'zustand/vanilla';

import { CS108_PROFILE, REGISTER } from '../../src/rfid/cs108/protocol';
import type { ReaderIdentity } from '../../src/rfid/readerState';
import type { TagRead } from '../../src/rfid/rfidReader';
import type {
  BleConnection,
  BleConnectionHandlers,
  BleTransport,
  BluetoothState,
} from '../../src/shared/services/bleTransport';
import type { PermissionResult } from '../../src/shared/services/deviceTypes';
import type { Unsubscribe } from '../../src/shared/services/types';
import { splitIntoChunks } from './encoding';
import { createFirmware, type Firmware, type FirmwareEnvironment } from './firmware';

export const SIMULATED_READER: ReaderIdentity = {
  deviceId: '6C:79:B8:4F:21:A0',
  name: 'CS108Reader4F21A0',
  serviceUuid: CS108_PROFILE.serviceUuid,
};

const NOTIFICATION_BYTES = 20;
const ADVERTISING_INTERVAL_MS = 300;
const OVERTEMPERATURE_STATUS = 0x0305;

/** The part of the state that the controls set. */
interface SimulatedConditions extends FirmwareEnvironment {
  deviceId: string;
  advertisedRssiDbm: number;
  isPoweredOn: boolean;
  isRefusingConnections: boolean;
  bluetoothState: BluetoothState;
  permission: PermissionResult;
}

export interface SimulatedReaderState extends SimulatedConditions {
  isConnected: boolean;
  isInventoryRunning: boolean;
  /** All tag reads sent so far, repeats included. */
  sentReadCount: number;
  /** Null until the host has set it on this connection. */
  powerDbm: number | null;
}

/** Every argument is JSON-serialisable, so that end-to-end tests can call the controls. */
export interface SimulatedReaderControls {
  getState: () => SimulatedReaderState;
  subscribe: (listener: () => void) => Unsubscribe;
  setTrigger: (isPressed: boolean) => void;
  /** `rssiDbm` is the strength at full power. Each EPC must be whole 16-bit words of hex. */
  setTags: (tags: TagRead[]) => void;
  moveTag: (epc: string, rssiDbm: number) => void;
  setBatteryPercent: (percent: number) => void;
  overheat: () => void;
  dropLink: () => void;
  setPoweredOn: (isPoweredOn: boolean) => void;
  setRefusingConnections: (isRefusing: boolean) => void;
  setBluetoothState: (state: BluetoothState) => void;
  setPermission: (permission: PermissionResult) => void;
  setDeviceId: (deviceId: string) => void;
  setAdvertisedRssi: (rssiDbm: number) => void;
}

export interface SimulatedReader {
  transport: BleTransport;
  controls: SimulatedReaderControls;
}

/** A CS108 behind the BLE transport interface. It exchanges bytes, so the app runs its real driver. */
export function createSimulatedReader(): SimulatedReader {
  const store = createStore<SimulatedReaderState>(() => ({
    deviceId: SIMULATED_READER.deviceId,
    advertisedRssiDbm: -54,
    tags: [],
    batteryPercent: 82,
    isTriggerPressed: false,
    isPoweredOn: true,
    isRefusingConnections: false,
    bluetoothState: 'on',
    permission: 'granted',
    isConnected: false,
    isInventoryRunning: false,
    sentReadCount: 0,
    powerDbm: null,
  }));
  let link: { firmware: Firmware; handlers: BleConnectionHandlers } | null = null;

  function isReachable(): boolean {
    const { isPoweredOn, bluetoothState, permission } = store.getState();
    return isPoweredOn && bluetoothState === 'on' && permission === 'granted';
  }

  function closeLink(): void {
    link?.firmware.stopTimers();
    link = null;
    store.setState({ isConnected: false, powerDbm: null });
  }

  function dropLink(): void {
    const dropped = link;
    closeLink();
    dropped?.handlers.onDisconnect();
  }

  function setConditions(changes: Partial<SimulatedConditions>): void {
    store.setState(changes);
    if (!isReachable()) dropLink();
  }

  function openLink(handlers: BleConnectionHandlers): BleConnection {
    const firmware = createFirmware(
      () => store.getState(),
      (frame) =>
        splitIntoChunks([...frame], NOTIFICATION_BYTES).forEach((chunk) =>
          handlers.onNotification(Uint8Array.from(chunk)),
        ),
      (isInventoryRunning) => store.setState({ isInventoryRunning }),
      (readCount) => store.setState(({ sentReadCount }) => ({ sentReadCount: sentReadCount + readCount })),
    );
    link = { firmware, handlers };
    store.setState({ isConnected: true });
    return {
      async write(bytes) {
        // The reply must not arrive inside the caller's own stack frame.
        await Promise.resolve();
        if (link?.firmware !== firmware) throw new Error('The simulated reader is not connected');
        firmware.handleWrite(bytes);
        const power = firmware.registers.get(REGISTER.antennaPower);
        store.setState({ powerDbm: power === undefined ? null : power / 10 });
      },
      disconnect: () => Promise.resolve(link?.firmware === firmware ? closeLink() : undefined),
    };
  }

  const transport: BleTransport = {
    requestPermission: () => Promise.resolve(store.getState().permission),
    subscribeToState(listener) {
      listener(store.getState().bluetoothState);
      return store.subscribe(({ bluetoothState }, previous) => {
        if (bluetoothState !== previous.bluetoothState) listener(bluetoothState);
      });
    },
    startScan(serviceUuids, onAdvertisement) {
      const { name, serviceUuid } = SIMULATED_READER;
      const timer = setInterval(() => {
        const { deviceId, advertisedRssiDbm: rssiDbm } = store.getState();
        if (link || !isReachable() || !serviceUuids.includes(serviceUuid)) return;
        onAdvertisement({ deviceId, name, rssiDbm, serviceUuids: [serviceUuid] });
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    connect(deviceId, _profile, handlers) {
      const state = store.getState();
      const isAccepted =
        isReachable() && !link && !state.isRefusingConnections && deviceId === state.deviceId;
      if (!isAccepted) return Promise.reject(new Error(`Device ${deviceId} refused the connection`));
      return Promise.resolve(openLink(handlers));
    },
  };

  const controls: SimulatedReaderControls = {
    getState: () => store.getState(),
    subscribe: (listener) => store.subscribe(listener),
    setTrigger(isTriggerPressed) {
      setConditions({ isTriggerPressed });
      link?.firmware.reportTrigger();
    },
    setTags: (tags) => setConditions({ tags }),
    moveTag: (epc, rssiDbm) =>
      setConditions({ tags: store.getState().tags.map((tag) => (tag.epc === epc ? { epc, rssiDbm } : tag)) }),
    setBatteryPercent(batteryPercent) {
      setConditions({ batteryPercent });
      link?.firmware.reportBattery();
    },
    overheat: () => link?.firmware.failInventory(OVERTEMPERATURE_STATUS),
    dropLink,
    setPoweredOn: (isPoweredOn) => setConditions({ isPoweredOn }),
    setRefusingConnections: (isRefusingConnections) => setConditions({ isRefusingConnections }),
    setBluetoothState: (bluetoothState) => setConditions({ bluetoothState }),
    setPermission: (permission) => setConditions({ permission }),
    setDeviceId: (deviceId) => setConditions({ deviceId }),
    setAdvertisedRssi: (advertisedRssiDbm) => setConditions({ advertisedRssiDbm }),
  };

  return { transport, controls };
}
