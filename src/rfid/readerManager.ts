import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services, Unsubscribe } from '../shared/services/types';
import { createTaskQueue } from '../shared/utils/taskQueue';
import { createRadio, type RadioClaim } from './radio';
import { createReaderLink, type ReaderLink } from './readerLink';
import { DEFAULT_READER_SETTINGS, loadReaderSettings, saveReaderSettings } from './readerSettings';
import type { ReaderIdentity, ReaderSettings, ReaderState, ReadRange } from './readerState';

const STORE_NAME = 'reader';
const DISCONNECTED_STATE = { batteryPercent: null, fault: null };

/** The phone's one reader. It belongs to the phone, so it stays paired across sign-ins. */
export interface ReaderManager {
  store: StoreApi<ReaderState>;
  /** Restores the remembered reader. Bluetooth is not touched without one, because iOS prompts on first use. */
  start(): Unsubscribe;
  /** Rejects, and remembers nothing, if the connection fails. */
  pair(identity: ReaderIdentity): Promise<void>;
  unpair(): Promise<void>;
  setReadRange(readRange: ReadRange): Promise<void>;
  claimRadio(claim: RadioClaim): Unsubscribe;
}

export function createReaderManager(
  services: Pick<Services, 'ble' | 'appState' | 'openStore'>,
): ReaderManager {
  const storage = services.openStore(STORE_NAME);
  const store = createStore<ReaderState>(() => ({
    ...DEFAULT_READER_SETTINGS,
    ...DISCONNECTED_STATE,
    connection: 'unpaired',
  }));
  const radio = createRadio((fault) => store.setState({ fault }));
  const enqueue = createTaskQueue();
  let link: ReaderLink | null = null;

  function openLink(identity: ReaderIdentity): ReaderLink {
    link = createReaderLink(services, identity, {
      onBattery: (batteryPercent) => store.setState({ batteryPercent }),
      onChange(connection, reader) {
        store.setState(reader ? { connection } : { connection, ...DISCONNECTED_STATE });
        reader?.events.on('trigger', (isPressed) => isPressed && store.setState({ fault: null }));
        radio.setReader(reader);
      },
    });
    return link;
  }

  async function closeLink(): Promise<void> {
    const closing = link;
    link = null;
    radio.setReader(null);
    store.setState({ connection: 'unpaired', ...DISCONNECTED_STATE });
    await closing?.close();
  }

  async function updateSettings(changes: Partial<ReaderSettings>): Promise<void> {
    await saveReaderSettings(storage, { ...store.getState(), ...changes });
    store.setState(changes);
  }

  async function forgetReader(): Promise<void> {
    await updateSettings({ pairedReader: null });
    await closeLink();
  }

  async function restoreReader(): Promise<void> {
    // Unreadable settings leave the phone unpaired; pairing again overwrites them.
    const settings = await loadReaderSettings(storage).catch(() => DEFAULT_READER_SETTINGS);
    store.setState(settings);
    if (settings.pairedReader) openLink(settings.pairedReader).keepConnected();
  }

  async function pairReader({ deviceId, name, serviceUuid }: ReaderIdentity): Promise<void> {
    if (link) await forgetReader();
    const pairedReader = { deviceId, name, serviceUuid };
    const opened = openLink(pairedReader);
    try {
      await opened.connect();
      await updateSettings({ pairedReader });
    } catch (error) {
      await closeLink();
      throw error;
    }
    opened.keepConnected();
  }

  return {
    store,
    start() {
      const unsubscribe = services.appState.subscribe((isForeground) => radio.setForeground(isForeground));
      void enqueue(restoreReader);
      return () => {
        unsubscribe();
        void enqueue(closeLink);
      };
    },
    pair: (identity) => enqueue(() => pairReader(identity)),
    unpair: () => enqueue(forgetReader),
    setReadRange: (readRange) => enqueue(() => updateSettings({ readRange })),
    claimRadio: (claim) => radio.addClaim(claim),
  };
}
