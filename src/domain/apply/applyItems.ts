import { CODE_FIELDS, normalizeCode } from '../codes';
import type { CodeAssignmentInput, CodeType, ItemInput } from '../records';
import type { ChangeBuffer } from './changeBuffer';

function normalizeOptionalCode(codeType: CodeType, code: string | null | undefined): string | null {
  return code ? normalizeCode(codeType, code) : null;
}

export function applyItem(buffer: ChangeBuffer, input: ItemInput, companyId: string): void {
  if (buffer.getItem(input.id)) return;

  const codes = {
    qrCode: normalizeOptionalCode('qr', input.qrCode),
    nfcUid: normalizeOptionalCode('nfc', input.nfcUid),
    rfidEpc: normalizeOptionalCode('rfid', input.rfidEpc),
  };
  const [codeOwner] = Object.values(codes).flatMap((code) => (code && buffer.view.getItemByCode(code)) || []);
  buffer.items.set(input.id, {
    ...codes,
    id: input.id,
    companyId,
    name: input.name,
    category: input.category,
    caseId: null,
    isCase: input.isCase ?? false,
    status: 'in_stock',
    statusChangedAt: null,
    mergedIntoId: codeOwner?.id ?? null,
  });
}

export function applyCodeAssignment(buffer: ChangeBuffer, input: CodeAssignmentInput): void {
  const item = buffer.getItem(input.itemId);
  const code = normalizeCode(input.codeType, input.code);
  const codeOwner = buffer.view.getItemByCode(code);
  if (!item || (codeOwner && codeOwner.id !== item.id)) return;
  buffer.items.set(item.id, { ...item, [CODE_FIELDS[input.codeType]]: code });
}
