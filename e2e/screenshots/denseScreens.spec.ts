import { createTags } from '../../dev/simulatedReader/tags';
import { pairReader, sweepTags } from '../support/reader';
import { test } from '../support/screenshotFixtures';

const EVENT_NAME = 'Harbour Jazz Night';
const ITEM_COUNT = 12;
/** One more tag than items, which the sweep lists as unknown. */
const TAGS = createTags(ITEM_COUNT + 1);

const items = TAGS.slice(0, ITEM_COUNT).map(({ epc }, index) => ({
  key: `SPK04${index}`,
  qrCode: `SPK04${index}`,
  name: 'Line array top 12″',
  rfidEpc: epc,
  status: index === 0 ? ('in_maintenance' as const) : ('in_stock' as const),
}));
const lines = items.slice(0, -1).map(({ key }, index) => ({
  itemKey: key,
  stage: index < ITEM_COUNT / 2 ? ('pending' as const) : ('loaded' as const),
}));

test.use({ companySpec: { items, events: [{ key: EVENT_NAME, lines }] } });

test('tabs', async ({ phone, capture }) => {
  for (const tab of ['Agenda', 'Equipment', 'Scan', 'Clock', 'Settings'] as const) {
    await phone.openTab(tab);
    await capture(tab.toLowerCase());
  }
  await phone.getText(/^Roadcase \d/).evaluate((element) => element.scrollIntoView());
  await capture('settings-end');
});

test('event and forms', async ({ phone, company, capture }) => {
  const eventId = company.getEventId(EVENT_NAME);
  await phone.navigate('EventDetail', { eventId });
  await capture('event-detail');
  await phone.navigate('Attendance', { eventId });
  await capture('attendance');
  await phone.navigate('NewIncident', { eventId });
  await capture('new-incident');
  await phone.navigate('NewDispatch');
  await capture('new-dispatch');
  await phone.navigate('RegisterItem', {});
  await capture('register-item');
});

test('material check and sweep', async ({ phone, company, capture }) => {
  await pairReader(phone);
  await phone.navigate('MaterialCheck', { eventId: company.getEventId(EVENT_NAME), stage: 'pick' });
  await capture('material-check');
  await phone.getButton('Camera').click();
  await capture('material-check-camera');
  await phone.getButton('Sweep').click();
  await sweepTags(phone, TAGS);
  await capture('sweep-preview');
});
