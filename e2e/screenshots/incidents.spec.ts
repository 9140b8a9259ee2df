import { addPhotos, pushIncident, saveReport } from '../support/incidents';
import { expect, test } from '../support/screenshotFixtures';

const DESCRIPTION = 'Dropped while unloading. The grille is dented and the driver rattles.';

test.describe('with the demo company', () => {
  test.use({ companySpec: 'demo' });

  test('report and detail', async ({ phone, company, capture }) => {
    await phone.navigate('Incidents');
    await capture('incidents');
    await phone.navigate('NewIncident', { eventId: company.getEventId('Harbour Jazz Night') });
    await capture('incident-form');
    await phone.page.getByRole('switch').click();
    await phone.getButton('Save report').click();
    await capture('incident-form-errors');

    await phone.getButton('Scan').click();
    await phone.scanCode('SPK0412');
    await phone.getField('Description').fill(DESCRIPTION);
    await addPhotos(phone, 3);
    await phone.control(({ photos }) => photos.isPermitted.set(false));
    await phone.getButton('Take photo').click();
    await phone.getButton('Open settings').scrollIntoViewIfNeeded();
    await capture('incident-form-camera-denied');
    await phone.getButton('Back').click();
    await capture('incident-form-discard');

    await phone.launch({ isOnline: false });
    await phone.navigate('Incidents');
    await capture('incidents-unfinished-offline');
    await phone.getButton(/Unfinished report/).click();
    await capture('incident-form-restored');
    await phone.getButton('Save report').click();
    await phone.getButton(/driver rattles/).click();
    await expect(phone.getText('Incident reported')).toBeHidden({ timeout: 15_000 });
    await capture('incident-detail-offline');
    await phone.setOnline(true);
    await expect(phone.getText(/uploaded yet/)).toBeHidden();
    await phone.getText('Sent to maintenance').scrollIntoViewIfNeeded();
    await capture('incident-detail');
    await phone.getButton('Photo 2').click();
    await capture('incident-photo-viewer');
  });
});

test('empty states', async ({ phone, company, capture }) => {
  await phone.navigate('Incidents');
  await capture('incidents-empty');
  const incidentId = await pushIncident(company, { category: 'safety', photoIds: [crypto.randomUUID()] });
  await phone.getButton('Loss').click();
  await capture('incidents-no-match');
  await phone.navigate('IncidentDetail', { incidentId });
  await capture('incident-photo-not-uploaded');
  await phone.navigate('IncidentDetail', { incidentId: crypto.randomUUID() });
  await capture('incident-removed');
});

test('photos that do not load', async ({ phone, company, openPhone, capture }) => {
  const author = await openPhone(company.getUser('crew'));
  await author.navigate('NewIncident', {});
  await saveReport(author, DESCRIPTION, 3);
  await expect.poll(() => company.getRecords('photos')).toHaveLength(3);
  await phone.control(({ app }) => app.getState().session?.syncNow());

  // The newest route takes the first request. The last request gets no answer.
  await phone.page.route('**/photos/*', () => undefined);
  await phone.page.route('**/photos/*', (route) => route.abort(), { times: 1 });
  await phone.page.route('**/photos/*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await phone.navigate('Incidents');
  await phone.getButton(/General incident/).click();
  await expect(phone.getText(/Tap to retry/)).toBeVisible();
  await capture('incident-photo-states');
});
