import { expect, test } from './support/fixtures';
import { getLine } from './support/materialCheck';

const CODES = Array.from({ length: 300 }, (_, index) => `CBL${String(index).padStart(3, '0')}`);

test.use({
  companySpec: {
    items: CODES.map((code) => ({ key: code, name: 'Power cable', qrCode: code })),
    events: [{ key: 'festival', lines: CODES.map((itemKey) => ({ itemKey })) }],
  },
});

test('scrolls to the last line of a long material list', async ({ phone, company }) => {
  await phone.navigate('MaterialCheck', { eventId: company.getEventId('festival'), stage: 'pick' });
  await getLine(phone, 'pending', 'CBL001').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    expect(await getLine(phone, 'pending', 'CBL299').isVisible()).toBe(true);
  }).toPass({ timeout: 30_000, intervals: [250] });
});
