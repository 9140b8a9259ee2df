import { createEpc } from '../dev/simulatedReader/tags';
import { expectServerValues, pushDispatch } from './support/equipment';
import { expect, test } from './support/fixtures';
import { pairReader, sweepTags } from './support/reader';

const TAGS = [1, 2].map((index) => ({ epc: createEpc(index), rssiDbm: -45 }));

test.describe('with gear in stock', () => {
  test.use({
    companySpec: {
      items: [
        { key: 'mixer', name: 'Digital mixer', qrCode: 'MIX0003', rfidEpc: createEpc(1) },
        { key: 'spot', name: 'Followspot', qrCode: 'LX0101', rfidEpc: createEpc(2) },
      ],
    },
  });

  test('acceptance 7: a dispatch of 2 items closes when both are returned', async ({ phone, company }) => {
    await phone.openTab('Equipment');
    await phone.getButton('Dispatches, None open').click();
    await phone.getButton('New dispatch').click();
    await phone.getField('Destination').fill('Studio B');
    await phone.getButton('Scan items').click();
    await phone.scanCode('MIX0003');
    await phone.scanCode('LX0101');
    await expect(phone.getText('2 items')).toBeVisible();
    await phone.getButton('Done').click();
    await phone.getButton('Save dispatch').click();
    await expectServerValues(company, 'items', 'status', ['out', 'out']);

    await phone.getText('Studio B').click();
    await phone.getButton('Return').click();
    await phone.scanCode('MIX0003');
    await expect(phone.getText('1/2 returned')).toBeVisible();
    await phone.scanCode('LX0101');

    await expect(phone.getText('Everything is back.')).toBeVisible();
    await expectServerValues(company, 'movements', 'closedAt', [expect.any(String)]);
    await expectServerValues(company, 'items', 'status', ['in_stock', 'in_stock']);
    await phone.getButton('Done').click();
    await phone.getButton('Back').click();
    await expect(phone.getText('No open dispatches')).toBeVisible();
  });

  test('a draft keeps its text, date and items across a restart', async ({ phone, company }) => {
    await phone.navigate('NewDispatch');
    await phone.getField('Destination').fill('Studio B');
    await phone.getField('Reason').fill('Rehearsal');
    await phone.getButton('Today').click();
    await phone.getButton('Scan items').click();
    await phone.scanCode('MIX0003');
    await expect(phone.getText('1 item')).toBeVisible();

    await phone.launch();
    await phone.navigate('Dispatches');
    await phone.getButton(/Continue your draft/).click();
    await phone.getButton('Save dispatch').click();

    const expectedReturn = new Date().toISOString().slice(0, 10);
    await expect
      .poll(() => company.getRecords('movements'))
      .toMatchObject([{ destination: 'Studio B', reason: 'Rehearsal', expectedReturn }]);
    await expectServerValues(company, 'scanEvents', 'itemId', [company.getItemId('mixer')]);
    await expect(phone.getButton(/Continue your draft/)).toBeHidden();
  });

  test('a sweep fills a new dispatch', async ({ phone, company }) => {
    await pairReader(phone);
    await phone.navigate('NewDispatch');
    await phone.getField('Reason').fill('Demo');
    await phone.getButton('Scan items').click();
    await phone.getButton('Sweep').click();
    await sweepTags(phone, TAGS);
    await phone.getButton('Confirm 2 items').click();
    await phone.getButton('Done').click();
    await phone.getButton('Save dispatch').click();

    await expectServerValues(company, 'scanEvents', 'method', ['rfid_sweep', 'rfid_sweep']);
  });

  test('a sweep returns only the items of the dispatch', async ({ phone, company }) => {
    const movementId = await pushDispatch(company, phone, { destination: 'Studio B', itemKeys: ['mixer'] });
    await pairReader(phone);
    await phone.navigate('DispatchDetail', { movementId });
    await phone.getButton('Return').click();
    await phone.getButton('Sweep').click();
    await sweepTags(phone, TAGS);
    await expect(phone.getButton('Not on this dispatch: 1')).toBeVisible();
    await phone.getButton('Confirm 1 item').click();

    await expect(phone.getText('Everything is back.')).toBeVisible();
    await expectServerValues(company, 'scanEvents', 'stage', ['adhoc_out', 'adhoc_in']);
  });

  test('Return refuses an item that is not on the dispatch', async ({ phone, company }) => {
    const movementId = await pushDispatch(company, phone, { destination: 'Studio B', itemKeys: ['mixer'] });
    await phone.navigate('DispatchDetail', { movementId });
    await phone.getButton('Return').click();
    await phone.scanCode('LX0101');

    await expect(phone.getText('Not on this dispatch')).toBeVisible();
    await expect(phone.getText('0/1 returned')).toBeVisible();
  });
});

test.describe('with a case that is out on an event', () => {
  test.use({
    companySpec: {
      items: [
        { key: 'rack', name: 'Mic rack', qrCode: 'CASE014' },
        { key: 'mic', name: 'Handheld mic', qrCode: 'MIC0088', caseKey: 'rack' },
      ],
      events: [
        {
          key: 'Founders Summit',
          lines: [
            { itemKey: 'rack', stage: 'loaded' },
            { itemKey: 'mic', stage: 'loaded' },
          ],
        },
      ],
    },
  });

  test('a dispatch moves the case and its contents from venue to venue', async ({ phone, company }) => {
    await phone.navigate('NewDispatch');
    await phone.getField('Destination').fill('Pier 4');
    await phone.getButton('Scan items').click();
    await phone.scanCode('CASE014');
    await phone.getButton('Check all contents').click();
    await expect(phone.getText('2 items')).toBeVisible();
    await phone.getButton('Done').click();
    await phone.getButton('Save dispatch').click();

    await expect(phone.getText('Moved from Founders Summit')).toBeVisible();
    await expectServerValues(company, 'lines', 'stage', ['returned', 'returned']);
    await expectServerValues(company, 'items', 'status', ['out', 'out']);
  });
});
