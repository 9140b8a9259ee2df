import { openReturnMode, pushDispatch } from '../support/equipment';
import { test } from '../support/screenshotFixtures';

test.use({
  companySpec: {
    items: [
      { key: 'spot', name: 'Followspot 1200', category: 'Lighting', qrCode: 'LX0101' },
      { key: 'mixer', name: 'Digital mixer 32 ch', qrCode: 'MIX0003' },
    ],
    events: [{ key: 'Founders Summit', lines: [{ itemKey: 'spot', stage: 'loaded' }] }],
  },
});

test('look up', async ({ phone, capture }) => {
  await phone.openTab('Scan');
  await capture('scan-look-up');
  await phone.scanCode('NEW0001');
  await capture('scan-not-registered');
  await phone.getButton('Ignore').click();
  await phone.getButton('Close camera').click();
  await capture('scan-camera-closed');
});

test('mixed return', async ({ phone, company, capture }) => {
  await pushDispatch(company, phone, { destination: 'Riverside Studios', itemKeys: ['mixer'] });
  await openReturnMode(phone);
  await phone.getButton('Close camera').click();
  await capture('scan-return-empty');
  await phone.getButton('Camera').click();
  await phone.scanCode('LX0101');
  await phone.scanCode('MIX0003');
  await capture('scan-return');
  await phone.getButton('Close camera').click();
  await capture('scan-return-list');
});
