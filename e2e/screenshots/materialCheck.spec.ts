import { getLine, getStageTab, openCheck } from '../support/materialCheck';
import { expect, test } from '../support/screenshotFixtures';

const MIC_KEYS = ['MIC0088', 'MIC0089', 'MIC0090'];
const toLines = (stage: 'pending' | 'picked' | 'loaded' | 'returned', ...itemKeys: string[]) =>
  itemKeys.map((itemKey) => ({ itemKey, stage }));

test.use({
  companySpec: {
    items: [
      { key: 'CASE014', name: 'Wireless mic rack A' },
      ...MIC_KEYS.map((key) => ({ key, name: 'Handheld mic', caseKey: 'CASE014' })),
      { key: 'ANT0004', name: 'Antenna splitter', caseKey: 'CASE014' },
      { key: 'SPK0412', name: 'Line array top 12″' },
      { key: 'SPK0413', name: 'Line array top 12″' },
      { key: 'SPK0414', name: 'Line array top 12″' },
      { key: 'LX0207', name: 'LED wash', category: 'Lighting', status: 'in_maintenance' as const },
      { key: 'MIX0003', name: 'Digital mixer 32 ch' },
      { key: 'VID0009', name: 'Projector 12k', category: 'Video' },
      {
        key: 'PWR0031',
        name: 'Power distro 63 A with integrated residual current protection',
        category: 'Power',
      },
      { key: 'LX0101', name: 'Followspot 1200', category: 'Lighting' },
      { key: 'SPK0520', name: 'Stage monitor' },
    ].map((item) => ({ ...item, qrCode: item.key })),
    events: [
      {
        key: 'jazz',
        name: 'Harbour Jazz Night',
        lines: [
          ...toLines('pending', 'CASE014', 'MIC0088', 'MIC0089', 'SPK0412', 'SPK0413', 'LX0207', 'PWR0031'),
          ...toLines('picked', 'MIC0090', 'MIX0003'),
        ],
      },
      {
        key: 'gala',
        name: 'Lantern Charity Gala',
        lines: [
          ...toLines('loaded', 'VID0009', 'LX0101', 'PWR0031'),
          ...toLines('returned', 'SPK0520'),
          ...toLines('picked', 'SPK0414'),
        ],
      },
      { key: 'lecture', name: 'Medical Society Lecture', lines: toLines('returned', 'SPK0520') },
      { key: 'wedding', name: 'Okafor Wedding' },
    ],
  },
});

test('list, details and search', async ({ phone, company, capture }) => {
  await phone.navigate('MaterialCheck', { eventId: company.getEventId('jazz') });
  await capture('material-check');
  await getLine(phone, 'pending', 'MIC0088').click();
  await capture('material-check-line-details');
  await phone.getButton('Mark as picked').click();
  await phone.getButton('Search').click();
  await phone.getField('Search this list').fill('mic');
  await capture('material-check-search');
  await phone.getField('Search this list').fill('smoke');
  await capture('material-check-no-results');
});

test('scan results', async ({ phone, company, capture }) => {
  await openCheck(phone, company.getEventId('jazz'), 'pick');
  for (const [name, code] of [
    ['picked', 'SPK0412'],
    ['repeat', 'SPK0412'],
    ['other-job', 'PWR0031'],
    ['maintenance', 'LX0207'],
    ['unlisted', 'SPK0414'],
    ['unknown', 'https://gear.example/q/Ab7k'],
  ] as const) {
    await phone.scanCode(code);
    await capture(`material-check-${name}`);
  }
  await phone.control(({ storage }) => storage.failCalls('setMany'));
  await phone.scanCode('SPK0413');
  await capture('material-check-not-saved');
});

test('case', async ({ phone, company, capture }) => {
  await openCheck(phone, company.getEventId('jazz'), 'pick');
  await phone.scanCode('CASE014');
  await expect(phone.getButton('Check all contents')).toBeVisible();
  await capture('case-view');
  await phone.getButton('Check all contents').click();
  await capture('material-check-case-result');
});

test('return and missing items', async ({ phone, company, capture }) => {
  await phone.setOnline(false);
  await phone.navigate('MaterialCheck', { eventId: company.getEventId('gala') });
  await capture('material-check-return-offline');
  await phone.getButton('Missing items').click();
  await phone.getButton(/^Report lost: Followspot/).click();
  await capture('missing-items-confirm');
  await phone.getButton('Report lost').click();
  await capture('missing-items');
});

test('completed stages', async ({ phone, company, capture }) => {
  const eventId = company.getEventId('lecture');
  await phone.navigate('MaterialCheck', { eventId });
  await capture('material-check-all-back');
  await getStageTab(phone, /^Picking/).click();
  await capture('material-check-complete');
  await phone.navigate('MissingItems', { eventId });
  await capture('missing-items-empty');
});

test('no lines and camera denied', async ({ phone, company, capture }) => {
  await phone.navigate('MaterialCheck', { eventId: company.getEventId('wedding') });
  await capture('material-check-empty');
  await phone.control(({ camera }) => camera.isPermitted.set(false));
  await phone.getButton('Camera').click();
  await capture('material-check-camera-denied');
});

test('removed event', async ({ phone, capture }) => {
  await phone.navigate('MaterialCheck', { eventId: crypto.randomUUID() });
  await capture('material-check-removed');
});
