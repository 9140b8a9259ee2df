import type { AxiosAdapter } from 'axios';

import type { BleTransport } from './bleTransport';
import type { CameraService, CueService, LocationService, NfcService, PhotoService } from './deviceTypes';

export type Unsubscribe = () => void;

/** One named database. Calls are not ordered against each other, so callers queue their writes. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface SocketConnection {
  send(data: string): void;
  close(): void;
}

export interface ServerConnection {
  /** Origin of the API, without a trailing slash. */
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SystemService {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  openSettings(): Promise<void>;
  openMaps(destination: { address: string; lat: number | null; lng: number | null }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}

export interface PushMessage {
  title: string;
  body: string;
  eventId?: string;
}

export interface PushGateway {
  /** Resolves to this phone's push token. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** The services that storage and sync need. None depends on React. */
export interface SyncServices {
  server: ServerConnection;
  openStore(name: string): KeyValueStore;
  secureStore: SecureStore;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  photos: PhotoService;
  /** The phone's clock, in epoch milliseconds. */
  getTimeMs(): number;
  createId(): string;
}

/** Everything that the app needs from the phone. An entry point builds it and hands it to `App`. */
export interface Services extends SyncServices {
  camera: CameraService;
  nfc: NfcService;
  ble: BleTransport;
  location: LocationService;
  cues: CueService;
  system: SystemService;
  pushGateway?: PushGateway;
}
