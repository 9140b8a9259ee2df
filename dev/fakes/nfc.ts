import type { NfcReadOptions, NfcService } from '../../src/shared/services/deviceTypes';
import { createFlag, type Flag } from './flag';

export interface FakeNfc extends NfcService {
  isSupported: Flag;
  isEnabled: Flag;
  isReading: Flag;
  /** The texts passed to `showMessage`. */
  messages: string[];
  /** Throws unless the app is reading. */
  tapTag(uid: string): void;
  /** Ends the reading as the system does; a null `error` means that the user closed the sheet. */
  endReading(error?: Error | null): void;
}

export function createFakeNfc(): FakeNfc {
  const isSupported = createFlag(true);
  const isEnabled = createFlag(true);
  const isReading = createFlag(false);
  const messages: string[] = [];
  let activeOptions: NfcReadOptions | null = null;

  function setActiveOptions(options: NfcReadOptions | null): void {
    activeOptions = options;
    isReading.set(options !== null);
  }

  return {
    isSupported,
    isEnabled,
    isReading,
    messages,
    getAvailability() {
      if (!isSupported.get()) return Promise.resolve('unsupported');
      return Promise.resolve(isEnabled.get() ? 'ready' : 'disabled');
    },
    // The user switches NFC on in the system settings.
    openSettings: () => Promise.resolve(isEnabled.set(true)),
    startReading(options) {
      setActiveOptions(options);
      return () => {
        if (activeOptions === options) setActiveOptions(null);
      };
    },
    showMessage: (message) => void messages.push(message),
    tapTag(uid) {
      if (!activeOptions) throw new Error(`tapTag("${uid}") needs an active startReading call.`);
      activeOptions.onTag(uid);
    },
    endReading(error = null) {
      const options = activeOptions;
      setActiveOptions(null);
      options?.onEnd(error);
    },
  };
}
