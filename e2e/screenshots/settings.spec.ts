import { commitRecords, createPickRecords } from '../support/actions';
import { expect, test } from '../support/screenshotFixtures';

test.use({
  companySpec: {
    items: [
      { key: 'speaker', name: 'Line array top 12″' },
      { key: 'mixer', name: 'Digital mixer 32 ch', qrCode: 'MIX0003' },
    ],
    events: [{ key: 'jazz', name: 'Harbour Jazz Night', lines: [{ itemKey: 'speaker' }] }],
  },
});

test('settings', async ({ phone, capture }) => {
  await phone.openTab('Settings');
  await capture('settings');
  await phone.getText(/^Roadcase \d/).evaluate((element) => element.scrollIntoView());
  await capture('settings-end');
});

test('sign-out with pending uploads', async ({ phone, company, capture }) => {
  await phone.setOnline(false);
  await commitRecords(phone, createPickRecords(company.getEventId('jazz'), company.getItemId('speaker')));
  await phone.openTab('Settings');
  await capture('settings-offline');
  await phone.getButton('Sign out').click();
  await expect(phone.getButton('Sign out anyway')).toBeVisible();
  await capture('sign-out-warning');
  await phone.getButton('Sign out anyway').click();
  await expect(phone.getField('Email')).toBeVisible();
  await capture('sign-in-waiting-uploads');
});

test('needs attention', async ({ phone, company, capture }) => {
  await phone.navigate('NeedsAttention');
  await capture('needs-attention-empty');
  await commitRecords(phone, createPickRecords(company.getEventId('jazz'), company.getItemId('mixer')));
  await commitRecords(phone, {
    codeAssignments: [
      {
        id: crypto.randomUUID(),
        itemId: company.getItemId('speaker'),
        codeType: 'qr',
        code: 'MIX0003',
        at: new Date().toISOString(),
      },
    ],
  });
  await expect(phone.getButton(/^Dismiss/)).toHaveCount(2);
  await capture('needs-attention');
});
