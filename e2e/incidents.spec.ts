import { expect, test } from './support/fixtures';
import { addPhotos, pushIncident, saveReport } from './support/incidents';

const DESCRIPTION = 'Dropped while unloading. The grille is dented.';

test.use({
  companySpec: {
    items: [{ key: 'speaker', name: 'Line array top', qrCode: 'SPK0412' }],
    events: [{ key: 'jazz', name: 'Harbour Jazz Night' }],
  },
});

test('an offline incident survives a restart, uploads its photos after the record and reaches a second phone', async ({
  phone,
  company,
  openPhone,
}) => {
  await phone.setOnline(false);
  await phone.navigate('EventDetail', { eventId: company.getEventId('jazz') });
  await phone.getButton('Report incident').click();
  await phone.getButton('Search').click();
  await phone.getButton(/Line array top/).click();
  await saveReport(phone, DESCRIPTION, 2);

  await phone.launch({ isOnline: false });
  await phone.navigate('Incidents');
  await phone.getButton(/Line array top/).click();
  await expect(phone.getButton('Photo 2')).toBeVisible();
  await expect(phone.getText('2 photos haven’t uploaded yet.')).toBeVisible();
  expect(await company.getRecords('incidents')).toEqual([]);

  const uploadPaths: string[] = [];
  phone.page.on('request', (request) => {
    if (request.method() === 'POST') uploadPaths.push(new URL(request.url()).pathname);
  });
  await phone.setOnline(true);
  await expect(phone.getText(/uploaded yet/)).toBeHidden();
  expect(uploadPaths).toEqual(['/sync/push', '/photos', '/photos']);

  const secondPhone = await openPhone(company.getUser('crew'));
  await secondPhone.navigate('Incidents');
  await secondPhone.getButton(/Line array top/).click();
  await expect(secondPhone.getText(DESCRIPTION)).toBeVisible();
  await expect(secondPhone.getButton(/Harbour Jazz Night/)).toBeVisible();
  await secondPhone.getButton('Photo 1').click();
  await secondPhone.getButton('Next photo').click();
  await expect(secondPhone.getText('2 of 2')).toBeVisible();
  await expect(secondPhone.page.getByRole('dialog').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a draft survives a restart', async ({ phone, company }) => {
  await phone.navigate('NewIncident', { itemId: company.getItemId('speaker') });
  await phone.getField('Description').fill(DESCRIPTION);
  await addPhotos(phone, 1);

  await phone.launch();
  await phone.navigate('Incidents');
  await phone.getButton(/Unfinished report/).click();
  await expect(phone.getField('Description')).toHaveValue(DESCRIPTION);
  await expect(phone.getText('Line array top')).toBeVisible();
  await expect(phone.getButton('Photo 1')).toBeVisible();
});

test('the form reopens with the new photo after the app is killed behind the camera', async ({ phone }) => {
  await phone.navigate('NewIncident', {});
  await phone.getField('Description').fill(DESCRIPTION);
  const interruption = phone.control(({ photos }) => photos.interruptNextPick());
  await phone.getButton('Take photo').click();
  await interruption;

  await phone.launch();
  await expect(phone.getField('Description')).toHaveValue(DESCRIPTION);
  await expect(phone.getButton('Photo 1')).toBeVisible();
  await expect(phone.getButton('Save report')).toBeEnabled();
});

test('says that a colleague’s photo has not been uploaded', async ({ phone, company }) => {
  const incidentId = await pushIncident(company, { photoIds: [crypto.randomUUID()] });
  await phone.navigate('IncidentDetail', { incidentId });
  await expect(phone.getText('Not uploaded yet')).toBeVisible();
});

test('a photo loads after a reconnect and a retry', async ({ phone, company, openPhone }) => {
  await phone.navigate('NewIncident', {});
  await saveReport(phone, DESCRIPTION, 1);
  await expect.poll(() => company.getRecords('photos')).toHaveLength(1);
  const secondPhone = await openPhone(company.getUser('crew'));
  await secondPhone.setOnline(false);
  await secondPhone.navigate('Incidents');
  await secondPhone.getButton(/General incident/).click();
  await expect(secondPhone.getText('Needs a connection')).toBeVisible();

  await secondPhone.page.route('**/photos/*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await secondPhone.setOnline(true);
  await secondPhone.getButton(/Tap to retry/).click();
  await expect(secondPhone.getButton('Photo 1')).toBeVisible();
});
