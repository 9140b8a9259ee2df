import { isHex, parseHex } from '../../src/rfid/bytes';
import { createCs108Decoder, type Cs108Event } from '../../src/rfid/cs108/decoder';

function parseNotifications(captureText: string): Uint8Array[] {
  let capture: unknown;
  try {
    capture = JSON.parse(captureText.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error('the file is not valid JSON', { cause: error });
  }
  const notifications =
    capture && typeof capture === 'object' && 'notifications' in capture && capture.notifications;
  if (!Array.isArray(notifications)) throw new Error('"notifications" must be an array of hex strings');
  return notifications.map((notification: unknown, index) => {
    // BLE sniffers separate bytes with spaces, colons or hyphens.
    const hex = typeof notification === 'string' ? notification.replace(/[\s:-]/g, '') : null;
    if (hex === null || !isHex(hex)) throw new Error(`notifications[${index}] is not a string of hex bytes`);
    return parseHex(hex);
  });
}

/** `incompleteByteCount` is what the decoder still buffers at the end of the capture. */
export function decodeCapture(captureText: string): { events: Cs108Event[]; incompleteByteCount: number } {
  const decoder = createCs108Decoder();
  const events = parseNotifications(captureText).flatMap((chunk) => decoder.decodeChunk(chunk));
  return { events, incompleteByteCount: decoder.getBufferedByteCount() };
}

/** Event codes print in hex, as the vendor's documentation lists them. */
export function formatEvent(event: Cs108Event): string {
  return JSON.stringify(
    'eventCode' in event ? { ...event, eventCode: event.eventCode.toString(16).toUpperCase() } : event,
  );
}
