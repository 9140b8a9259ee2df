import { createTags } from '../../dev/simulatedReader/tags';
import { openCheck } from '../support/materialCheck';
import { pairReader, sweepTags } from '../support/reader';
import { expect, test } from '../support/screenshotFixtures';

const EVENT_NAME = 'Harbour Jazz Night';
const UNLISTED_TAG_COUNT = 3;
const UNKNOWN_TAG_COUNT = 2;
/** The demo company's first event is under way at this hour. */
const LOCAL_HOUR = 11;

/** The sign of an `Etc/GMT` zone is the opposite of its UTC offset. */
function getTimeZoneAtHour(localHour: number): string {
  const hoursBehindUtc = new Date().getUTCHours() - localHour;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

test.use({ companySpec: 'demo', timezoneId: getTimeZoneAtHour(LOCAL_HOUR) });

test('the pictures of the README', async ({ phone, company, capture }) => {
  const eventId = company.getEventId(EVENT_NAME);
  const { listedItems, unlistedItems } = await phone.control(({ app }, id) => {
    const view = app.getState().session?.view;
    const items = [...(view?.getItems() ?? [])].filter(({ rfidEpc }) => rfidEpc !== null);
    return {
      listedItems: items.filter((item) => view?.getLine(id, item.id) && item.status !== 'in_maintenance'),
      unlistedItems: items.filter((item) => !view?.getLine(id, item.id) && item.status === 'in_stock'),
    };
  }, eventId);

  await pairReader(phone);
  await capture('overview-agenda');
  await phone.openTab('Equipment');
  await capture('overview-equipment');

  await openCheck(phone, eventId, 'pick');
  await phone.scanCode('SPK0405');
  await expect(phone.getText('Picked · SPK0405')).toBeVisible();
  await capture('overview-material-check');

  await phone.getButton('Sweep').click();
  const knownTags = [...listedItems, ...unlistedItems.slice(0, UNLISTED_TAG_COUNT)].flatMap(({ rfidEpc }) =>
    rfidEpc ? [{ epc: rfidEpc, rssiDbm: -50 }] : [],
  );
  await sweepTags(phone, [...knownTags, ...createTags(UNKNOWN_TAG_COUNT)]);
  await capture('overview-sweep');
});
