import type { BluetoothState } from '../shared/services/bleTransport';
import type { Services, Unsubscribe } from '../shared/services/types';
import { scanForReaders } from './discovery';
import { findDriver } from './drivers';
import type { ReaderConnection, ReaderIdentity } from './readerState';
import type { RfidReader } from './rfidReader';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface ReaderLinkHandlers {
  /** `reader` is non-null exactly while `connection` is `connected`. */
  onChange(connection: ReaderConnection, reader: RfidReader | null): void;
  onBattery(percent: number): void;
}

export interface ReaderLink {
  /** Makes one attempt, and rejects if it fails. */
  connect(): Promise<void>;
  /** From now on, connects whenever the link is down, Bluetooth is on and the app is in the foreground. */
  keepConnected(): void;
  close(): Promise<void>;
}

export function createReaderLink(
  { ble, appState }: Pick<Services, 'ble' | 'appState'>,
  identity: ReaderIdentity,
  handlers: ReaderLinkHandlers,
): ReaderLink {
  const driver = findDriver([identity.serviceUuid]);
  let deviceId = identity.deviceId;
  let reader: RfidReader | null = null;
  let bluetooth: BluetoothState = 'unknown';
  let isForeground = true;
  let isClosed = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let subscriptions: Unsubscribe[] = [];
  let cancelRetry: Unsubscribe | null = null;

  async function connect(): Promise<void> {
    if (!driver) throw new Error(`No reader driver has serviceUuid ${identity.serviceUuid}`);
    const candidate = driver.createReader(ble, deviceId);
    reader = candidate;
    candidate.events.on('battery', (percent) => handlers.onBattery(percent));
    try {
      await candidate.connect();
    } catch (error) {
      reader = null;
      throw error;
    }
    candidate.events.once('disconnect', () => {
      reader = null;
      scheduleRetry();
    });
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    handlers.onChange('connected', candidate);
  }

  /** Reports why the link is down, and returns whether an attempt can succeed. */
  function reportDisconnected(connection: 'connecting' | 'lost'): boolean {
    if (bluetooth === 'unauthorized') handlers.onChange('permissionDenied', null);
    else if (bluetooth === 'off' || bluetooth === 'unsupported') handlers.onChange('bluetoothOff', null);
    else handlers.onChange(connection, null);
    return bluetooth === 'on' && isForeground;
  }

  function reconnect(connection: 'connecting' | 'lost'): void {
    cancelRetry?.();
    cancelRetry = null;
    if (!isClosed && !reader && reportDisconnected(connection)) connect().catch(scheduleRetry);
  }

  function scheduleRetry(): void {
    if (isClosed || !reportDisconnected('lost')) return;
    const timer = setTimeout(() => reconnect('lost'), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    const stopScan = retryDelayMs === MAX_RETRY_DELAY_MS ? scanForDeviceId() : null;
    cancelRetry = () => {
      clearTimeout(timer);
      stopScan?.();
    };
  }

  /** iOS may assign a new id to a known reader, so long retry delays are spent scanning for its name. */
  function scanForDeviceId(): Unsubscribe {
    return scanForReaders(
      ble,
      (nearby) => {
        if (nearby.name === identity.name && nearby.name !== driver?.modelName) deviceId = nearby.deviceId;
      },
      () => {
        // The scheduled attempt falls back to the stored id.
        deviceId = identity.deviceId;
      },
    );
  }

  return {
    connect,
    keepConnected() {
      subscriptions = [
        appState.subscribe((nextIsForeground) => {
          isForeground = nextIsForeground;
          reconnect('connecting');
        }),
        ble.subscribeToState((state) => {
          bluetooth = state;
          reconnect('connecting');
        }),
      ];
    },
    async close() {
      isClosed = true;
      cancelRetry?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await reader?.disconnect();
    },
  };
}
