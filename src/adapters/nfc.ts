import { Platform } from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcEvents,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';

import type { NfcAvailability, NfcReadOptions, NfcService } from '../shared/services/deviceTypes';
import { createTaskQueue } from '../shared/utils/taskQueue';

const ANDROID_ISO_15693_TECH = 'android.nfc.tech.NfcV';
const ANDROID_READER_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;
/** iOS refuses a new session as busy while the previous sheet is closing. */
export const IOS_SESSION_RESTART_DELAY_MS = 3_000;

interface Reading extends NfcReadOptions {
  signal: AbortSignal;
}

function reportTag(tag: TagEvent | null, reading: Reading): void {
  if (!tag?.id || reading.signal.aborted) return;
  const uidBytes = tag.id.toUpperCase().match(/[0-9A-F]{2}/g) ?? [];
  // Android reports an ISO 15693 UID with its least significant byte first, and iOS the reverse.
  if (tag.techTypes?.includes(ANDROID_ISO_15693_TECH)) uidBytes.reverse();
  reading.onTag(uidBytes.join(''));
}

/** Resolves on abort, or after `timeoutMs` if given. */
function waitForAbort(signal: AbortSignal, timeoutMs?: number): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    signal.addEventListener('abort', () => resolve());
    if (timeoutMs !== undefined) setTimeout(resolve, timeoutMs);
  });
}

async function readOnAndroid(reading: Reading): Promise<void> {
  NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) => reportTag(tag, reading));
  await NfcManager.registerTagEvent({ isReaderModeEnabled: true, readerModeFlags: ANDROID_READER_FLAGS });
  await waitForAbort(reading.signal);
  NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
  await NfcManager.unregisterTagEvent();
}

/** Resolves to whether iOS ended the session at its 60 s limit while the user was reading tags. */
async function runIosSession(reading: Reading): Promise<boolean> {
  // Cancelling rejects the pending request, which ends the loop below.
  const cancelRequest = (): void => void NfcManager.cancelTechnologyRequest();
  reading.signal.addEventListener('abort', cancelRequest);
  let hasReadTag = false;
  try {
    // `Ndef` matches every tag type; `registerTagEvent` would not provide the UID.
    await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: reading.prompt });
    while (!reading.signal.aborted) {
      reportTag(await NfcManager.getTag({ readNdef: false }), reading);
      hasReadTag = true;
      await NfcManager.restartTechnologyRequestIOS();
    }
    return false;
  } catch (error) {
    if (error instanceof NfcError.Timeout) return hasReadTag;
    if (error instanceof NfcError.UserCancel) return false;
    throw error;
  } finally {
    reading.signal.removeEventListener('abort', cancelRequest);
    await NfcManager.cancelTechnologyRequest();
  }
}

async function readOnIos(reading: Reading): Promise<void> {
  while (!reading.signal.aborted && (await runIosSession(reading))) {
    await waitForAbort(reading.signal, IOS_SESSION_RESTART_DELAY_MS);
  }
}

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
}

export function createNfcService(): NfcService {
  // The library allows one request at a time, so a reading starts after the previous one has closed.
  const enqueue = createTaskQueue();
  let isStarted = false;

  async function readTags(reading: Reading): Promise<void> {
    if (!isStarted) await NfcManager.start();
    isStarted = true;
    if (!reading.signal.aborted) await (Platform.OS === 'ios' ? readOnIos(reading) : readOnAndroid(reading));
  }

  return {
    getAvailability,
    async openSettings() {
      if (Platform.OS === 'android') await NfcManager.goToNfcSetting();
    },
    startReading(options) {
      const controller = new AbortController();
      const reportEnd = (error: Error | null): void => {
        if (!controller.signal.aborted) options.onEnd(error);
      };
      enqueue(() => readTags({ ...options, signal: controller.signal })).then(
        () => reportEnd(null),
        (error: unknown) => reportEnd(error instanceof Error ? error : new Error(String(error))),
      );
      return () => controller.abort();
    },
    showMessage(message) {
      // The call rejects when no sheet is open; the app's own toast is visible then.
      if (Platform.OS === 'ios') NfcManager.setAlertMessageIOS(message).catch(() => undefined);
    },
  };
}
