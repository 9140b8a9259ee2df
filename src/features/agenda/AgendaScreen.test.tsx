import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createEvent, createUser } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { DEFAULT_NOW_MS, renderApp } from '../../../dev/testing/renderApp';

const DAY_MS = 86_400_000;

function createEventAround(timeMs: number) {
  return createEvent({
    startAt: new Date(timeMs - DAY_MS).toISOString(),
    endAt: new Date(timeMs + DAY_MS).toISOString(),
  });
}

it("offers the company's events to a crew member who has none", async () => {
  await renderApp({
    user: createUser({ role: 'crew' }),
    records: { events: [createEventAround(DEFAULT_NOW_MS)] },
  });
  expect(await screen.findByText('No events this day')).toBeOnTheScreen();

  await pressControl('Show all events');

  expect(screen.getByText('Harbour Jazz Night')).toBeOnTheScreen();
});

it('shows the next week after a swipe to the left', async () => {
  await renderApp({ records: { events: [createEventAround(DEFAULT_NOW_MS + 7 * DAY_MS)] } });
  await screen.findByText('No events this day');

  act(() => fireGestureHandler(getByGestureTestId('week-swipe'), [{ state: State.END, translationX: -120 }]));

  expect(await screen.findByText('Harbour Jazz Night')).toBeOnTheScreen();
});

it('says so while the phone is offline', async () => {
  await renderApp({ prepare: ({ network }) => network.set(false) });
  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
});
