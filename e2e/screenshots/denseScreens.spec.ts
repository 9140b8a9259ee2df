import { createTags } from '../../dev/simulatedReader/tags';
import { pairReader, sweepTags } from '../support/reader';
import { test } from '../support/screenshotFixtures';

test.use({ companySpec: 'demo' });

test('dense screens', async ({ phone, company, capture }) => {
  const eventId = company.getEventId('Harbour Jazz Night');
  await capture('agenda');
  for (const tab of ['Equipment', 'Scan', 'Clock', 'Settings'] as const) {
    await phone.openTab(tab);
    await capture(tab.toLowerCase());
  }
  await phone.navigate('NewDispatch');
  await capture('new-dispatch');
  await phone.navigate('RegisterItem', {});
  await capture('register-item');
  await phone.navigate('EventDetail', { eventId });
  await capture('event-detail');
  await phone.navigate('Attendance', { eventId });
  await capture('attendance');

  await pairReader(phone);
  await phone.navigate('MaterialCheck', { eventId });
  await capture('material-check');
  await phone.getButton('Camera').click();
  await capture('material-check-camera');
  await phone.getButton('Sweep').click();
  await sweepTags(phone, createTags(20));
  await capture('sweep-preview');
});
