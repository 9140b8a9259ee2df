import { addDays, addHours, format, startOfWeek, subHours } from 'date-fns';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** This week's Saturday for a phone that is `offsetHours` from UTC, as a date in the test's own time zone. */
function getSaturday(offsetHours: number): Date {
  const phoneDate = addHours(Date.now(), offsetHours).toISOString().slice(0, 10);
  return addDays(startOfWeek(`${phoneDate}T12:00`), 6);
}

function getDayTab(phone: Phone, date: Date) {
  return phone.page.getByRole('tab', { name: format(date, 'EEEE d MMMM yyyy') });
}

test.describe('with an event on Saturday', () => {
  const saturday = getSaturday(0);
  const startAt = `${format(saturday, 'yyyy-MM-dd')}T19:00:00.000Z`;
  test.use({ companySpec: { events: [{ key: 'Harbour Jazz Night', startAt }] } });

  test('acceptance 1: the week strip shows seven days and the event on Saturday', async ({ phone }) => {
    const days = phone.page.getByTestId('week-strip').getByRole('tab');
    await expect(days).toHaveText([/^Sun/, /^Mon/, /^Tue/, /^Wed/, /^Thu/, /^Fri/, /^Sat/]);
    await expect(days.last()).toBeInViewport({ ratio: 1 });

    await days.nth(5).click();
    await expect(phone.getText('No events this day')).toBeVisible();
    await days.last().click();
    await expect(phone.getText('Harbour Jazz Night')).toBeVisible();
  });

  test('a swipe shows the next week, and Today returns', async ({ phone }) => {
    await getDayTab(phone, saturday).hover();
    await phone.page.mouse.down();
    const strip = await phone.page.getByTestId('week-strip').boundingBox();
    await phone.page.mouse.move(60, (strip?.y ?? 0) + 30, { steps: 8 });
    await phone.page.mouse.up();
    await expect(getDayTab(phone, addDays(saturday, 7))).toBeVisible();

    await phone.getButton('Today').click();
    await expect(getDayTab(phone, saturday)).toBeVisible();
  });
});

test.describe('on a phone at UTC−3', () => {
  const saturday = getSaturday(-3);
  const sunday = addDays(saturday, 1);
  const date = format(sunday, 'yyyy-MM-dd');
  test.use({
    timezoneId: 'America/Sao_Paulo',
    companySpec: {
      events: [{ key: 'Night market', startAt: `${date}T01:00:00.000Z`, endAt: `${date}T07:00:00.000Z` }],
    },
  });

  test('an overnight event shows on Saturday and on Sunday of the next week', async ({ phone }) => {
    await getDayTab(phone, saturday).click();
    await expect(phone.getText('22:00 – 04:00 Sun')).toBeVisible();

    await phone.getButton('Next week').click();
    await getDayTab(phone, sunday).click();
    await expect(phone.getText('22:00 Sat – 04:00')).toBeVisible();
  });
});

test.describe('after an event with a loaded item', () => {
  test.use({
    companySpec: {
      items: [{ key: 'Projector 12k' }],
      events: [
        {
          key: 'Gala',
          startAt: subHours(Date.now(), 72).toISOString(),
          lines: [{ itemKey: 'Projector 12k', stage: 'loaded' }],
        },
      ],
    },
  });

  test('the agenda leads to the gear that is still out', async ({ phone }) => {
    await phone.getButton(/Gear still out/).click();
    await phone.getButton(/Gala.*1 item/).click();
    await expect(phone.getText('Projector 12k')).toBeVisible();
  });
});
