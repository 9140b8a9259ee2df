import type { Locator } from '@playwright/test';

import { createEpc } from '../dev/simulatedReader/tags';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  PAIR_BUTTON_NAME,
  pairReader,
  READER_TIMEOUT,
  setTagsInRange,
  setTrigger,
  waitForReaderState,
} from './support/reader';

const PROJECTOR_EPC = createEpc(1);
const MIXER_EPC = createEpc(2);

test.use({
  companySpec: {
    items: [
      {
        key: 'projector',
        name: 'Projector 12k',
        qrCode: 'VID0009',
        rfidEpc: PROJECTOR_EPC,
        nfcUid: '04A71C5EB26080',
      },
      {
        key: 'mixer',
        name: 'Digital mixer',
        qrCode: 'MIX0003',
        rfidEpc: MIXER_EPC,
        nfcUid: 'E004015012AB34CD',
      },
      { key: 'cable', name: 'Câble XLR', qrCode: 'CAB0001' },
    ],
    events: [{ key: 'jazz', lines: [{ itemKey: 'projector' }, { itemKey: 'mixer' }] }],
  },
});

test.describe('pairing', () => {
  test('a paired reader and its read range return after a restart, until it is unpaired', async ({
    phone,
  }) => {
    await pairReader(phone);
    await phone.navigate('ReaderPairing');
    await phone.page.getByRole('radio', { name: /Short/ }).click();
    await expect(phone.page.getByRole('radio', { name: /Short/ })).toBeChecked();
    await phone.launch();
    await phone.navigate('Sweep', { target: { kind: 'anyReturn' } });
    await waitForReaderState(phone, { isConnected: true, powerDbm: 18 });

    await phone.navigate('ReaderPairing');
    await expect(phone.getText('82%')).toBeVisible();
    await phone.getButton('Unpair').click();
    await phone.getButton('Unpair').last().click();
    await expect(phone.getButton(PAIR_BUTTON_NAME)).toBeVisible();
  });

  test('the search follows Bluetooth and the signal, and a failed pairing can be repeated', async ({
    phone,
  }) => {
    await phone.control(({ reader }) => reader.setBluetoothState('off'));
    await phone.navigate('ReaderPairing');
    await expect(phone.getText('Bluetooth is off')).toBeVisible();
    await phone.control(({ reader }) => reader.setBluetoothState('on'));
    await expect(phone.getText('Strong signal (-54 dBm)')).toBeVisible();
    await phone.control(({ reader }) => reader.setAdvertisedRssi(-85));
    await expect(phone.getText('Weak signal (-85 dBm)')).toBeVisible();

    await phone.control(({ reader }) => reader.setRefusingConnections(true));
    await phone.getButton(PAIR_BUTTON_NAME).click();
    await expect(phone.getText('Couldn’t connect to CS108Reader4F21A0.')).toBeVisible();
    await phone.control(({ reader }) => reader.setRefusingConnections(false));
    await phone.getButton(PAIR_BUTTON_NAME).click();
    await expect(phone.getButton('Unpair')).toBeVisible(READER_TIMEOUT);
  });

  test('a lost link reconnects by itself and a low battery warns', async ({ phone }) => {
    await pairReader(phone);
    await phone.navigate('ReaderPairing');
    await phone.control(({ reader }) => reader.setPoweredOn(false));
    await expect(phone.getText('Connection lost')).toBeVisible();
    await phone.control(({ reader }) => reader.setBatteryPercent(15));
    await phone.control(({ reader }) => reader.setPoweredOn(true));
    await expect(phone.getText('Reader battery low.')).toBeVisible(READER_TIMEOUT);
  });
});

test.describe('single reads', () => {
  test('one trigger pull checks only the nearest tag, at low power', async ({ phone, company }) => {
    await phone.navigate('MaterialCheck', { eventId: company.getEventId('jazz') });
    await expect(phone.getButton('Pair a reader')).toBeVisible();
    await pairReader(phone);
    await phone.getButton('RFID').click();
    await waitForReaderState(phone, { powerDbm: 12 });
    await setTrigger(phone, true);
    await setTrigger(phone, false);
    await expect(phone.getText('No tag nearby')).toBeVisible();

    await setTagsInRange(phone, [
      { epc: MIXER_EPC, rssiDbm: -52 },
      { epc: PROJECTOR_EPC, rssiDbm: -36 },
    ]);
    await setTrigger(phone, true);
    await expect(phone.getText('Picking 1/2')).toBeVisible();
    await waitForReaderState(phone, { isInventoryRunning: false });
    await expect
      .poll(() => company.getRecords('scanEvents'))
      .toMatchObject([{ itemId: company.getItemId('projector'), method: 'rfid' }]);
  });

  test('NFC reads continuously, in any UID notation, until the screen loses focus', async ({
    phone,
    company,
  }) => {
    await phone.navigate('MaterialCheck', { eventId: company.getEventId('jazz') });
    await phone.getButton('NFC').click();
    await phone.tapNfcTag('04:a7:1c:5e:b2:60:80');
    await phone.tapNfcTag('CD34AB12500104E0');
    await expect(phone.getText('Picking 2/2')).toBeVisible();
    await expect
      .poll(() => company.getRecords('scanEvents'))
      .toMatchObject([{ method: 'nfc' }, { method: 'nfc' }]);
    await phone.navigate('ReaderPairing');
    await expect.poll(() => phone.control(({ nfc }) => nfc.isReading.get())).toBe(false);
  });
});

test.describe('locate', () => {
  const getGauge = (phone: Phone): Locator =>
    phone.page.getByRole('progressbar', { name: 'Signal strength' });
  const countBeeps = (phone: Phone): Promise<number> =>
    phone.control(({ cues }) => cues.sounds.filter((sound) => sound === 'radarBeep').length);

  async function setProjectorRssi(phone: Phone, rssiDbm: number): Promise<void> {
    await setTagsInRange(phone, [
      { epc: MIXER_EPC, rssiDbm: -30 },
      { epc: PROJECTOR_EPC, rssiDbm },
    ]);
  }

  test('the radar follows only its tag and falls to 0 when reads stop', async ({ phone }) => {
    await pairReader(phone);
    await phone.navigate('LocateItem', {});
    await phone.page.getByRole('searchbox').fill('12K projector');
    await phone.getButton(/Projector 12k/).click();
    await setProjectorRssi(phone, -71);
    await waitForReaderState(phone, { powerDbm: 30 });
    await setTrigger(phone, true);
    await expect(getGauge(phone)).toHaveAttribute('aria-valuenow', '18');
    await setProjectorRssi(phone, -35);
    await expect(getGauge(phone)).toHaveAttribute('aria-valuenow', '91');
    await expect(phone.getText('Very close')).toBeVisible();
    await setProjectorRssi(phone, -100);
    await expect(getGauge(phone)).toHaveAttribute('aria-valuenow', '0');
    await phone.navigate('ReaderPairing');
    await waitForReaderState(phone, { isInventoryRunning: false, isTriggerPressed: true });
  });

  test('the radar beeps only while it is not muted', async ({ phone, company }) => {
    await pairReader(phone);
    await phone.navigate('LocateItem', { itemId: company.getItemId('projector') });
    await phone.getButton('Mute beeps').click();
    await setProjectorRssi(phone, -35);
    await setTrigger(phone, true);
    await expect(phone.getText('Very close')).toBeVisible();
    expect(await countBeeps(phone)).toBe(0);
    await phone.getButton('Unmute beeps').click();
    await expect.poll(() => countBeeps(phone)).toBeGreaterThan(2);
  });

  test('a scanned item without an RFID tag says so, and another can be scanned', async ({ phone }) => {
    await phone.navigate('LocateItem', {});
    await phone.getButton('Scan a label').click();
    await phone.scanCode('NOPE1');
    await expect(phone.getText('Not registered: NOPE1')).toBeVisible();
    await phone.scanCode('CAB0001');
    await expect(phone.getText('This item has no RFID tag')).toBeVisible();
    await phone.getButton('Choose another item').click();
    await phone.getButton('Scan a label').click();
    await phone.scanCode('VID0009');
    await expect(phone.getButton('Pair a reader')).toBeVisible();
    await expect(phone.getText('VID0009 · In stock')).toBeVisible();
  });
});
