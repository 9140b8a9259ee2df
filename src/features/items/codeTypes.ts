import { getCodeType, normalizeCode } from '../../domain/codes';
import type { CodeType } from '../../domain/records';
import type { CodeForm } from '../../domain/registration';
import type { IconName } from '../../shared/components/Icon';
import type { CodeRead } from '../../shared/scanTypes';

export const CODE_TYPES: readonly CodeType[] = ['qr', 'nfc', 'rfid'];

export const CODE_ICONS: Record<CodeType, IconName> = { qr: 'qrcode', nfc: 'nfc', rfid: 'access-point' };

export function toCodeForm(read: CodeRead | undefined): CodeForm {
  if (!read) return { code: '', codeType: 'qr' };
  const codeType = getCodeType(read.method);
  return { code: normalizeCode(codeType, read.code), codeType };
}
