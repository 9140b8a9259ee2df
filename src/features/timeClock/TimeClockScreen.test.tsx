import { act, screen } from '@testing-library/react-native';

import { createPunch } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Punch } from '../../domain/records';

const HOUR_MS = 3_600_000;
const SATURDAY_NIGHT = '2027-02-13T03:10';

function createLocalPunch(type: Punch['type'], localTime: string): Punch {
  return createPunch({ id: `punch-${localTime}`, type, at: new Date(localTime).toISOString() });
}

function renderTimeClock(punches: Punch[] = []) {
  const nowMs = new Date(SATURDAY_NIGHT).getTime();
  return renderScreen('Tabs', { screen: 'Clock' }, { records: { punches }, nowMs });
}

describe('with a pair that is open since Friday 21:40', () => {
  beforeEach(() => renderTimeClock([createLocalPunch('in', '2027-02-12T21:40')]));

  it('offers Punch out as the big button', () => {
    expect(screen.getByTestId('due-punch')).toHaveAccessibleName('Punch out');
  });

  it("counts the whole pair in Saturday's total", () => {
    expect(screen.getByTestId('today-total')).toHaveTextContent('5 h 30 min');
  });
});

it('prompts on a punch out without a punch in', async () => {
  const { getSession } = await renderTimeClock();
  await pressControl('Punch out');
  expect(screen.getByText('You are not punched in')).toBeOnTheScreen();
  expect(getSession().view.getPunches()).toEqual([]);
});

it('disables the big button after a punch, so that a double tap does not end the shift', async () => {
  await renderTimeClock();
  await pressControl('Punch in');
  expect(screen.getByRole('button', { name: 'Punch out' })).toBeDisabled();
});

it('reports a failed save and gives no success cue', async () => {
  const { services } = await renderTimeClock();
  services.storage.failCalls('setMany', { count: Infinity });
  await pressControl('Punch in');
  expect(await screen.findByText('Couldn’t save on this phone. Try again.')).toBeOnTheScreen();
  expect(services.cues.haptics).toEqual([]);
});

it('closes a stale pair at the time that the user enters', async () => {
  const { getSession } = await renderTimeClock([createLocalPunch('in', '2027-02-11T09:00')]);
  await pressControl('Enter time');
  await pressControl('One hour later');
  await pressControl('Five minutes earlier');
  await pressControl('Save punch out');
  const { type, at } = createLocalPunch('out', '2027-02-11T17:55');
  expect(getSession().view.getPunches()).toContainEqual(
    expect.objectContaining({ type, at, isEnteredLater: true }),
  );
});

it("shows an earlier week's total", async () => {
  await renderTimeClock([
    createLocalPunch('in', '2027-02-06T09:00'),
    createLocalPunch('out', '2027-02-06T10:35'),
  ]);
  await pressControl('Previous week');
  expect(screen.getByTestId('week-total')).toHaveTextContent('1 h 35 min');
});

it('saves the punch when the app enters the background during a slow location request', async () => {
  const { services, getSession } = await renderTimeClock();
  services.location.isSlow.set(true);
  await pressControl('Punch in');
  await act(async () => services.appState.set(false));
  expect(getSession().view.getPunches()).toMatchObject([{ type: 'in', lat: null }]);
});

describe('on a phone with a wrong clock', () => {
  it('reports a punch that a sync reveals to be in the future', async () => {
    const { services } = await renderTimeClock();
    await act(async () => services.network.set(false));
    services.clock.advance(2 * HOUR_MS);
    await pressControl('Punch in');

    await act(async () => services.network.set(true));

    expect(await screen.findByText(/In · Sat 13 Feb, 05:10/)).toBeOnTheScreen();
  });

  it('refuses a punch while the clock is earlier than the last sync', async () => {
    const { services, getSession } = await renderTimeClock();
    await act(async () => services.network.set(false));
    services.clock.advance(-2 * HOUR_MS);

    await pressControl('Punch in');

    expect(getSession().view.getPunches()).toEqual([]);
    expect(screen.getByText('This phone’s clock is wrong')).toBeOnTheScreen();
  });
});
