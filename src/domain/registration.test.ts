import { createItem } from '../../dev/testing/factories';
import { createPlanRunner } from '../../dev/testing/planRunner';
import type { ItemForm } from './registration';
import { planAttachCode, planRegisterItem } from './registration';

const FORM: ItemForm = {
  name: ' Haze machine ',
  category: 'Effects',
  code: '04:a7:1c',
  codeType: 'nfc',
  isCase: false,
};

describe('planRegisterItem', () => {
  it('creates an item with a normalised code in an empty catalogue', () => {
    const runner = createPlanRunner({});

    const result = runner.runAction((context) => planRegisterItem(context, FORM));

    const item = runner.view.getItemByCode('04A71C');
    expect(item).toMatchObject({ name: 'Haze machine', nfcUid: '04A71C', qrCode: null, status: 'in_stock' });
    expect(result).toEqual({ kind: 'saved', id: item?.id });
  });

  it.each<[Partial<ItemForm>, object]>([
    [{ name: '  ' }, { name: { kind: 'required' } }],
    [{ name: 'n'.repeat(201) }, { name: { kind: 'tooLong', maxLength: 200 } }],
    [{ category: '' }, { category: { kind: 'required' } }],
    [{ code: ' : ' }, { code: { kind: 'required' } }],
    [{ code: 'SPK0412' }, { code: { kind: 'notHexadecimal' } }],
    [{ code: 'ab:12' }, { code: { kind: 'codeInUse', item: createItem({ qrCode: 'AB12' }) } }],
  ])('refuses invalid input %#', (fields, errors) => {
    const runner = createPlanRunner({ items: [createItem({ qrCode: 'AB12' })] });

    const result = runner.runAction((context) => planRegisterItem(context, { ...FORM, ...fields }));

    expect(result).toEqual({ kind: 'invalid', errors });
    expect(runner.operations).toEqual([]);
  });
});

describe('planAttachCode', () => {
  it('adds a tag to an item that has a QR code', () => {
    const runner = createPlanRunner({ items: [createItem()] });

    runner.runAction((context) => planAttachCode(context, 'item-1', { code: 'e2 80', codeType: 'rfid' }));

    expect(runner.view.getItemByCode('E280')).toMatchObject({ id: 'item-1', qrCode: 'ITEM-1' });
  });

  it('replaces a label of the same type', () => {
    const runner = createPlanRunner({ items: [createItem()] });

    runner.runAction((context) => planAttachCode(context, 'item-1', { code: 'NEW', codeType: 'qr' }));

    expect(['ITEM-1', 'NEW'].map((code) => runner.view.getItemByCode(code)?.id)).toEqual([
      undefined,
      'item-1',
    ]);
  });

  it("refuses another item's code", () => {
    const runner = createPlanRunner({ items: [createItem(), createItem({ id: 'item-2' })] });

    const result = runner.runAction((context) =>
      planAttachCode(context, 'item-1', { code: 'ITEM-2', codeType: 'qr' }),
    );

    expect(result).toMatchObject({ errors: { code: { kind: 'codeInUse', item: { id: 'item-2' } } } });
  });
});
