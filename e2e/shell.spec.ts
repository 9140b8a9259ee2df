import { commitRecords, createPickRecords } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({
  companySpec: {
    items: [{ key: 'speaker' }, { key: 'mixer' }],
    events: [{ key: 'jazz', referencePoint: 'Blue gate', lines: [{ itemKey: 'speaker' }] }],
  },
});

test('a notice opens its event', async ({ phone, company }) => {
  await phone.control(
    ({ pushGateway }, eventId) =>
      pushGateway.emitMessage({ title: 'Call time moved', body: 'Now 17:00.', eventId }),
    company.getEventId('jazz'),
  );
  await phone.getButton(/Call time moved/).click();
  await expect(phone.getText('Blue gate')).toBeVisible();
});

test('recovers from a render error with the outbox intact', async ({ phone, company }) => {
  await phone.setOnline(false);
  await commitRecords(phone, createPickRecords(company.getEventId('jazz'), company.getItemId('speaker')));
  await phone.control(({ hasRenderError }) => hasRenderError.set(true));
  await expect(phone.getText(/This screen stopped working/)).toBeVisible();

  await phone.control(({ hasRenderError }) => hasRenderError.set(false));
  await phone.getButton('Try again').click();
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await expect(phone.getText('1 pending upload').last()).toBeVisible();
});

test('lists a rejected scan under Needs attention until it is dismissed', async ({ phone, company }) => {
  await commitRecords(phone, createPickRecords(company.getEventId('jazz'), company.getItemId('mixer')));
  await phone.openTab('Settings');
  await phone.getText('1 change wasn’t accepted').click();
  await expect(phone.getText('mixer · jazz')).toBeVisible();
  await expect(phone.getText('The item isn’t on this event’s list.').first()).toBeVisible();
  await phone.getButton('Dismiss Picking scan').click();
  await expect(phone.getText('Nothing needs attention')).toBeVisible();
});

test('remembers the theme across a restart', async ({ phone }) => {
  const darkOption = phone.page.getByRole('radio', { name: 'Dark' });
  await phone.openTab('Settings');
  await darkOption.click();
  await expect(darkOption).toBeChecked();
  await phone.launch();
  await phone.openTab('Settings');
  await expect(darkOption).toBeChecked();
});
