import { createEpc, createTags } from '../../dev/simulatedReader/tags';
import {
  holdTriggerUntilCount,
  PAIR_BUTTON_NAME,
  pairReader,
  READER_TIMEOUT,
  setTagsInRange,
  setTrigger,
  sweepTags,
  waitForReaderState,
} from '../support/reader';
import { expect, test } from '../support/screenshotFixtures';

const MODELS = [
  { name: 'Line array top 12″', category: 'Audio', codePrefix: 'SPK' },
  { name: 'Power distro 63 A', category: 'Power', codePrefix: 'PWR' },
  { name: 'Handheld mic', category: 'Audio', codePrefix: 'MIC' },
  { name: 'Moving head spot', category: 'Lighting', codePrefix: 'LX' },
  { name: 'Projector 12k', category: 'Video', codePrefix: 'VID' },
];
const UNITS_PER_MODEL = 6;

const taggedItems = MODELS.flatMap(({ codePrefix, ...model }, modelIndex) =>
  Array.from({ length: UNITS_PER_MODEL }, (_, unitIndex) => {
    const qrCode = `${codePrefix}041${unitIndex}`;
    const status = qrCode === 'LX0411' ? ('in_maintenance' as const) : ('in_stock' as const);
    return {
      ...model,
      key: qrCode,
      qrCode,
      status,
      rfidEpc: createEpc(unitIndex * MODELS.length + modelIndex),
    };
  }),
);
// Unit 0 of each model is not listed, unit 4 is loaded, and unit 5 is pending and out of range.
const STAGES_BY_UNIT = [null, 'picked', 'picked', 'picked', 'loaded', 'pending'] as const;
const lines = taggedItems.flatMap(({ key }, index) => {
  const stage = key === 'MIC0411' ? 'pending' : STAGES_BY_UNIT[index % UNITS_PER_MODEL];
  return stage ? { itemKey: key, stage } : [];
});

test.use({
  companySpec: {
    items: [...taggedItems, { key: 'cable', name: 'XLR cable 10 m', category: 'Cables', qrCode: 'CAB0001' }],
    events: [
      { key: 'jazz', name: 'Harbour Jazz Night', lines },
      { key: 'summit', name: 'Founders Summit', lines: [{ itemKey: 'SPK0412', stage: 'loaded' }] },
    ],
  },
});

test('reader pairing', async ({ phone, capture }) => {
  await phone.control(({ reader }) => reader.setPermission('denied'));
  await phone.navigate('ReaderPairing');
  await capture('reader-permission-denied');
  await phone.control(({ reader }) => {
    reader.setPermission('granted');
    reader.setBluetoothState('off');
    reader.setPoweredOn(false);
    reader.setRefusingConnections(true);
  });
  await phone.getButton('Try again').click();
  await capture('reader-bluetooth-off');
  await phone.control(({ reader }) => reader.setBluetoothState('on'));
  await capture('reader-searching');
  await expect(phone.getText('No readers found')).toBeVisible(READER_TIMEOUT);
  await capture('reader-none-found');
  await phone.control(({ reader }) => reader.setPoweredOn(true));
  await expect(phone.getButton(PAIR_BUTTON_NAME)).toBeVisible();
  await capture('reader-nearby');
  await phone.getButton(PAIR_BUTTON_NAME).click();
  await expect(phone.getButton(PAIR_BUTTON_NAME)).toBeVisible();
  await capture('reader-failed');
  await phone.control(({ reader }) => reader.setRefusingConnections(false));
  await phone.getButton(PAIR_BUTTON_NAME).click();
  await capture('reader-connecting');
  await expect(phone.getButton('Unpair')).toBeVisible(READER_TIMEOUT);
  await capture('reader-paired');
  await phone.control(({ reader }) => reader.setBatteryPercent(12));
  await capture('reader-low-battery');
  await phone.control(({ reader }) => reader.setPoweredOn(false));
  await capture('reader-connection-lost');
});

test('locate', async ({ phone, company, capture }) => {
  await phone.navigate('LocateItem', {});
  await capture('locate-picker');
  await phone.page.getByRole('searchbox').fill('fog');
  await capture('locate-no-results');
  await phone.navigate('LocateItem', { itemId: company.getItemId('cable') });
  await capture('locate-no-tag');
  await phone.navigate('LocateItem', { itemId: company.getItemId('VID0410') });
  await capture('locate-no-reader');
  await pairReader(phone);
  await capture('locate-ready');
  await setTagsInRange(phone, [{ epc: createEpc(4), rssiDbm: -41 }]);
  await setTrigger(phone, true);
  await expect(phone.getText('Very close')).toBeVisible();
  await capture('locate-very-close');
});

test('sweep', async ({ phone, company, capture }) => {
  await phone.navigate('Sweep', {
    target: { kind: 'event', eventId: company.getEventId('jazz'), stage: 'load' },
  });
  await capture('sweep-no-reader');
  await pairReader(phone);
  await capture('sweep-ready');
  await setTrigger(phone, true);
  await waitForReaderState(phone, { isInventoryRunning: true });
  await setTrigger(phone, false);
  await capture('sweep-no-tags');
  await setTagsInRange(phone, [...createTags(25), ...createTags(32).slice(30)]);
  await setTrigger(phone, true);
  await capture('sweep-reading');
  await setTrigger(phone, false);
  await capture('sweep-preview');
  for (const [group, name] of [
    [/^Not in this event/, 'sweep-swaps'],
    [/^Unknown/, 'sweep-unknown'],
    [/^Can’t be checked/, 'sweep-refused'],
  ] as const) {
    await phone.getButton(group).click();
    await capture(name);
  }
  await phone.getButton('Sweep more').click();
  await capture('sweep-more');
  await sweepTags(phone, createTags(2_001), 2_000);
  await capture('sweep-cap');
});

test('sweep disconnect', async ({ phone, company, capture }) => {
  await pairReader(phone);
  await phone.navigate('Sweep', {
    target: { kind: 'event', eventId: company.getEventId('jazz'), stage: 'pick' },
  });
  await setTagsInRange(phone, createTags(30).slice(20));
  await holdTriggerUntilCount(phone, 10);
  await phone.control(({ reader }) => reader.setPoweredOn(false));
  await capture('sweep-disconnected');
});
