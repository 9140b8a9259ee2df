import { expect, test } from './support/fixtures';
import { getLine, getStageTab, openCheck } from './support/materialCheck';

const MIC_KEYS = ['MIC1', 'MIC2', 'MIC3', 'MIC4'];

test.use({
  userKey: 'warehouse',
  companySpec: {
    items: [
      { key: 'SPK1', name: 'Line array top', qrCode: 'SPK1' },
      { key: 'SPK2', name: 'Line array top', qrCode: 'SPK2' },
      { key: 'MIX1', name: 'Digital mixer', qrCode: 'MIX1' },
      { key: 'PWR1', name: 'Power distro', qrCode: 'PWR1' },
      { key: 'CASE1', name: 'Mic rack', qrCode: 'CASE1' },
      ...MIC_KEYS.map((key) => ({ key, name: 'Handheld mic', qrCode: key, caseKey: 'CASE1' })),
    ],
    events: [
      { key: 'jazz', lines: ['SPK1', 'MIX1', 'PWR1'].map((itemKey) => ({ itemKey })) },
      { key: 'summit', lines: ['CASE1', ...MIC_KEYS].map((itemKey) => ({ itemKey })) },
    ],
  },
});

test('acceptance 2: a QR pick checks the line and writes a scan', async ({ phone, company }) => {
  await openCheck(phone, company.getEventId('jazz'), 'pick');

  await phone.scanCode('SPK1');

  await expect(getLine(phone, 'checked', 'SPK1')).toBeVisible();
  await expect(phone.getText('1/3 picked')).toBeVisible();
  await expect
    .poll(() => company.getRecords('scanEvents'))
    .toMatchObject([{ itemId: company.getItemId('SPK1'), stage: 'pick', method: 'qr' }]);
});

test('acceptance 3: a repeated scan shows Already checked and writes nothing', async ({ phone, company }) => {
  await openCheck(phone, company.getEventId('jazz'), 'pick');
  await phone.scanCode('SPK1');
  await expect(phone.getText('1/3 picked')).toBeVisible();

  await phone.scanCode('SPK1');

  await expect(phone.getText('Already checked')).toBeVisible();
  await phone.getButton('Close camera').click();
  await expect(phone.getText('Synced')).toBeVisible();
  expect(await company.getRecords('scanEvents')).toHaveLength(1);
});

test('acceptance 4: a case scan and Check all contents load all five lines', async ({ phone, company }) => {
  const eventId = company.getEventId('summit');
  await openCheck(phone, eventId, 'load');

  await phone.scanCode('CASE1');
  await phone.getButton('Check all contents').click();

  await expect(phone.getText('4 items loaded')).toBeVisible();
  await expect(getStageTab(phone, 'Loading 5/5')).toBeVisible();
  await expect
    .poll(async () => (await company.getRecords('lines')).filter((line) => line.eventId === eventId))
    .toMatchObject(Array.from({ length: 5 }, () => ({ stage: 'loaded' })));
});

test('acceptance 6: offline scans upload by themselves and reach a second phone', async ({
  phone,
  company,
  openPhone,
}) => {
  const eventId = company.getEventId('jazz');
  const secondPhone = await openPhone(company.getUser('crew'));
  await secondPhone.navigate('MaterialCheck', { eventId, stage: 'pick' });
  await phone.setOnline(false);
  await openCheck(phone, eventId, 'pick');

  await phone.scanCode('SPK1');
  await phone.scanCode('MIX1');
  await phone.getButton('Close camera').click();
  await expect(getLine(phone, 'checked', 'SPK1')).toBeVisible();
  await expect(getLine(phone, 'checked', 'MIX1')).toBeVisible();
  await expect(phone.getText('2 pending uploads')).toBeVisible();
  await expect(getStageTab(secondPhone, 'Picking 0/3')).toBeVisible();

  await phone.setOnline(true);
  await expect(phone.getText('Synced')).toBeVisible();
  await expect(getStageTab(secondPhone, 'Picking 2/3')).toBeVisible();
  await expect(getLine(secondPhone, 'checked', 'MIX1')).toContainText(company.getUser('warehouse').name);
});

test('acceptance 11: a denied camera offers manual code entry', async ({ phone, company }) => {
  await phone.control(({ camera }) => camera.isPermitted.set(false));
  await openCheck(phone, company.getEventId('jazz'), 'pick');
  await expect(phone.getButton('Open settings')).toBeVisible();

  await phone.getField('Code').fill('spk1');
  await phone.getField('Code').press('Enter');

  await expect(getStageTab(phone, 'Picking 1/3')).toBeVisible();
  await expect.poll(() => company.getRecords('scanEvents')).toMatchObject([{ method: 'manual' }]);
});

test('an undo after upload and a restart reaches a second phone', async ({ phone, company, openPhone }) => {
  const eventId = company.getEventId('jazz');
  const secondPhone = await openPhone(company.getUser('crew'));
  await secondPhone.navigate('MaterialCheck', { eventId, stage: 'load' });
  await openCheck(phone, eventId, 'load');
  await phone.scanCode('MIX1');
  await expect(getLine(secondPhone, 'checked', 'MIX1')).toBeVisible();
  await phone.launch();
  await phone.navigate('MaterialCheck', { eventId, stage: 'load' });

  await getLine(phone, 'checked', 'MIX1').click();
  await phone.getButton('Undo load').click();

  await expect(getLine(phone, 'pending', 'MIX1')).toBeVisible();
  await expect(getLine(secondPhone, 'pending', 'MIX1')).toBeVisible();
  expect(await company.getRecords('scanEvents')).toHaveLength(1);
  expect(await company.getRecords('scanReversals')).toHaveLength(1);
});

test('a swap and its undo reach a second phone', async ({ phone, company, openPhone }) => {
  const eventId = company.getEventId('jazz');
  const secondPhone = await openPhone(company.getUser('crew'));
  await secondPhone.navigate('MaterialCheck', { eventId, stage: 'pick' });
  await openCheck(phone, eventId, 'pick');

  await phone.scanCode('SPK2');
  await phone.getButton('Swap for SPK1').click();
  await expect(getLine(secondPhone, 'checked', 'SPK2')).toBeVisible();
  await expect(getStageTab(secondPhone, 'Picking 1/3')).toBeVisible();

  await phone.getButton('Close camera').click();
  await getLine(phone, 'checked', 'SPK2').click();
  await phone.getButton('Undo pick').click();
  await expect(getLine(secondPhone, 'pending', 'SPK1')).toBeVisible();
  await expect(getStageTab(secondPhone, 'Picking 0/3')).toBeVisible();
});

test('scanning continues through an expired session and uploads after sign-in', async ({
  phone,
  company,
  server,
}) => {
  const user = company.getUser('warehouse');
  await openCheck(phone, company.getEventId('jazz'), 'pick');
  await server.revokeTokens(user.id);

  await phone.scanCode('SPK1');
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.scanCode('MIX1');
  await expect(phone.getText('2/3 picked')).toBeVisible();
  expect(await company.getRecords('scanEvents')).toEqual([]);

  await phone.getButton('Sign in').click();
  await phone.getField('Password').fill(user.password);
  await phone.getField('Password').press('Enter');

  await expect.poll(() => company.getRecords('scanEvents')).toHaveLength(2);
  await expect(phone.getText('2/3 picked')).toBeVisible();
});
