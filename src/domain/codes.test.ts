import contract from '../../contract/codes.json';
import { createItem, createView } from '../../dev/testing/factories';
import type { ReadMethod } from '../shared/scanTypes';
import { findItemByRead, normalizeCode } from './codes';
import type { CodeType, Item } from './records';

function findItemId(items: Partial<Item>[], code: string, method: ReadMethod) {
  const view = createView({
    items: items.map((item, index) => createItem({ id: `item-${index}`, ...item })),
  });
  return findItemByRead(view, { code, method })?.id;
}

describe('normalizeCode', () => {
  it.each(contract.cases)('$name', ({ codeType, input, expected }) => {
    expect(normalizeCode(codeType as CodeType, input)).toBe(expected);
  });
});

describe('findItemByRead', () => {
  it('matches a URL followed by a line break as text', () => {
    const qrCode = 'https://gear.example/q/Ab7k';
    expect(findItemId([{ qrCode }], `${qrCode}\n`, 'qr')).toBe('item-0');
  });

  it('tells codes apart by their leading zeros', () => {
    expect(findItemId([{ qrCode: '004170' }, { qrCode: '4170' }], '4170', 'qr')).toBe('item-1');
  });

  it.each<[ReadMethod, Partial<Item>]>([
    ['nfc', { nfcUid: '04A71C5EB26080' }],
    ['rfid', { rfidEpc: '04A71C5EB26080' }],
    ['manual', { nfcUid: '04A71C5EB26080' }],
    ['manual', { rfidEpc: '04A71C5EB26080' }],
  ])('ignores the separators and case of a tag id read by %s', (method, item) => {
    expect(findItemId([item], '04:a7:1c:5e:b2:60:80', method)).toBe('item-0');
  });

  it('matches an ISO 15693 tag in Android byte order', () => {
    expect(findItemId([{ nfcUid: 'E004015012AB34CD' }], 'CD34AB12500104E0', 'nfc')).toBe('item-0');
  });

  it('prefers an exact match for a typed code', () => {
    expect(findItemId([{ qrCode: 'SPK0412' }, { qrCode: 'spk0412' }], 'spk0412', 'manual')).toBe('item-1');
  });

  it.each(['SPK0412', 'Spk0412'])('matches a typed code to the only code %s, ignoring case', (qrCode) => {
    expect(findItemId([{ qrCode }], 'spk0412', 'manual')).toBe('item-0');
  });

  it('matches nothing when a typed code has two case-insensitive matches', () => {
    expect(findItemId([{ qrCode: 'SPK0412' }, { qrCode: 'Spk0412' }], 'spk0412', 'manual')).toBeUndefined();
  });

  it('keeps the case of a camera read', () => {
    expect(findItemId([{ qrCode: 'SPK0412' }], 'spk0412', 'qr')).toBeUndefined();
  });

  it('keeps the separators of a typed QR code', () => {
    expect(findItemId([{ qrCode: '4170' }], '41-70', 'manual')).toBeUndefined();
  });
});
