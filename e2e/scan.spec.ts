import { createEpc } from '../dev/simulatedReader/tags';
import { expectServerValues, openReturnMode, pushDispatch } from './support/equipment';
import { expect, test } from './support/fixtures';
import { pairReader, sweepTags } from './support/reader';

test.use({
  companySpec: {
    items: [
      { key: 'rack', name: 'Mic rack', qrCode: 'CASE014' },
      { key: 'mic', name: 'Handheld mic', qrCode: 'MIC0088', caseKey: 'rack' },
      { key: 'spot', name: 'Followspot', qrCode: 'LX0101', rfidEpc: createEpc(1) },
      { key: 'mixer', name: 'Digital mixer', qrCode: 'MIX0003', rfidEpc: createEpc(2) },
    ],
    events: [
      {
        key: 'Founders Summit',
        lines: [
          { itemKey: 'rack', stage: 'loaded' },
          { itemKey: 'mic', stage: 'loaded' },
        ],
      },
      { key: 'Harbour Jazz Night', lines: [{ itemKey: 'spot', stage: 'loaded' }] },
    ],
  },
});

test('a mixed return finds and names the job of each item and case', async ({ phone, company }) => {
  await pushDispatch(company, phone, { destination: 'Studio B', itemKeys: ['mixer'] });
  await openReturnMode(phone);
  await phone.scanCode('MIX0003');
  await expect(phone.page.getByTestId('returned-MIX0003')).toContainText('From Studio B');
  await phone.scanCode('LX0101');
  await expect(phone.page.getByTestId('returned-LX0101')).toContainText('From Harbour Jazz Night');
  await phone.scanCode('CASE014');
  await phone.getButton('Check all contents').click();

  await expect(phone.page.getByTestId('returned-MIC0088')).toContainText('From Founders Summit');
  await expect(phone.getText('4 items returned')).toBeVisible();
  await expectServerValues(company, 'lines', 'stage', ['returned', 'returned', 'returned']);
  await expectServerValues(company, 'movements', 'closedAt', [expect.any(String)]);
});

test('a sweep returns items from an event and a dispatch together', async ({ phone, company }) => {
  await pushDispatch(company, phone, { destination: 'Studio B', itemKeys: ['mixer'] });
  await pairReader(phone);
  await openReturnMode(phone);
  await phone.getButton('Sweep').click();
  await sweepTags(
    phone,
    [1, 2].map((index) => ({ epc: createEpc(index), rssiDbm: -45 })),
  );
  await phone.getButton('Confirm 2 items').click();

  await expect(phone.page.getByTestId('returned-MIX0003')).toContainText('From Studio B');
  await expectServerValues(company, 'items', 'status', ['in_stock', 'in_stock', 'out', 'out']);
});

test('a return can be undone from the list after a restart', async ({ phone, company }) => {
  await openReturnMode(phone);
  await phone.scanCode('LX0101');
  await expectServerValues(company, 'lines', 'stage', ['loaded', 'loaded', 'returned']);

  await phone.launch();
  await openReturnMode(phone);
  await phone.page.getByTestId('returned-LX0101').getByRole('button', { name: 'Undo' }).click();

  await expect(phone.page.getByTestId('returned-LX0101')).toBeHidden();
  await expectServerValues(company, 'lines', 'stage', ['loaded', 'loaded', 'loaded']);
});
