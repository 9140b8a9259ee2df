import { expect, test } from './support/fixtures';

test.use({
  viewport: { width: 1280, height: 900 },
  companySpec: {
    items: [{ key: 'speaker', qrCode: 'SPK0412' }],
    events: [{ key: 'jazz', lines: [{ itemKey: 'speaker' }] }],
  },
});

test('the dev panel presents a label of the open event to the camera', async ({
  phone: { page },
  company,
}) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByText('jazz').click();
  await app.getByRole('button', { name: 'Material check' }).click();
  await app.getByRole('button', { name: 'Camera', exact: true }).click();
  await page.getByRole('button', { name: 'SPK0412' }).click();

  await expect(page.getByText('speaker · picked')).toBeVisible();
  await expect.poll(() => company.getRecords('scanEvents')).toHaveLength(1);
});
