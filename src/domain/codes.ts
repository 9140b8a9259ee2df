import type { CodeRead, ReadMethod } from '../shared/scanTypes';
import { cleanText } from './cleanText';
import type { CodeType, Item } from './records';
import type { RecordView } from './recordView';

export const CODE_FIELDS = { qr: 'qrCode', nfc: 'nfcUid', rfid: 'rfidEpc' } as const;

const HEX_SEPARATORS = /[\s:-]/g;
/** An ISO 15693 UID has 8 bytes and starts with E0. Android reports its bytes in reverse order. */
const REVERSED_ISO_15693_UID = /^(?!E0)[0-9A-F]{14}E0$/;

export function normalizeCode(codeType: CodeType, code: string): string {
  if (codeType === 'qr') return cleanText(code);
  const hex = code.replace(HEX_SEPARATORS, '').toUpperCase();
  if (codeType === 'nfc' && REVERSED_ISO_15693_UID.test(hex)) {
    return (hex.match(/../g) ?? []).reverse().join('');
  }
  return hex;
}

/** A typed code counts as a QR code, the only type that is free text. */
export function getCodeType(method: ReadMethod): CodeType {
  if (method === 'nfc') return 'nfc';
  return method === 'rfid' || method === 'rfid_sweep' ? 'rfid' : 'qr';
}

function findItemByTypedCode(view: RecordView, code: string): Item | undefined {
  const matches = view.getItemsByCodeIgnoringCase(code);
  if (matches.length > 0) return matches.length === 1 ? matches[0] : undefined;

  // A tag's id is often printed with separators.
  for (const codeType of ['nfc', 'rfid'] as const) {
    const hex = normalizeCode(codeType, code);
    const item = view.getItemByCode(hex);
    if (item?.[CODE_FIELDS[codeType]] === hex) return item;
  }
  return undefined;
}

export function findItemByRead(view: RecordView, read: CodeRead): Item | undefined {
  const code = normalizeCode(getCodeType(read.method), read.code);
  return view.getItemByCode(code) ?? (read.method === 'manual' ? findItemByTypedCode(view, code) : undefined);
}

/** The code that identifies `item` in a list or a message. */
export function getDisplayCode(item: Item): string | null {
  return item.qrCode ?? item.nfcUid ?? item.rfidEpc;
}
