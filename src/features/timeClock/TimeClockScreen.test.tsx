import { screen } from '@testing-library/react-native';
import { addMinutes, startOfHour, subDays, subMinutes, subWeeks } from 'date-fns';

import { createPunch } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Punch } from '../../domain/records';

function renderTimeClock(punches: Punch[] = []) {
  return renderScreen('Tabs', { screen: 'Clock' }, { records: { punches } });
}

function createOpenPunch(ageMinutes: number): Punch {
  return createPunch({ at: subMinutes(Date.now(), ageMinutes).toISOString() });
}

it('offers Punch out as the big button and counts the open pair', async () => {
  await renderTimeClock([createOpenPunch(330)]);
  expect(screen.getByTestId('due-punch')).toHaveAccessibleName('Punch out');
  expect(screen.getByTestId('today-total')).toHaveTextContent(/^5 h 3\d min$/);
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
  const startTime = startOfHour(subDays(Date.now(), 2));
  const punchIn = createPunch({ at: startTime.toISOString() });
  const { getSession } = await renderTimeClock([punchIn]);
  await pressControl('Enter time');
  await pressControl('One hour later');
  await pressControl('Five minutes earlier');
  await pressControl('Save punch out');
  expect(getSession().view.getPunches()).toContainEqual(
    expect.objectContaining({
      type: 'out',
      at: addMinutes(startTime, 8 * 60 + 55).toISOString(),
      isEnteredLater: true,
    }),
  );
});

it("shows an earlier week's total", async () => {
  const startMs = subWeeks(Date.now(), 1).getTime();
  await renderTimeClock([
    createPunch({ at: new Date(startMs).toISOString() }),
    createPunch({ id: 'punch-2', type: 'out', at: new Date(startMs + 95 * 60_000).toISOString() }),
  ]);
  await pressControl('Previous week');
  expect(screen.getByTestId('week-total')).toHaveTextContent('1 h 35 min');
});
