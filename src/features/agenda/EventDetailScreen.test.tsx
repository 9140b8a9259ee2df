import { act, screen } from '@testing-library/react-native';

import { createEvent, createLine, createUser } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Role } from '../../domain/records';

const lines = (['pending', 'picked', 'loaded', 'loaded', 'returned'] as const).map((stage, index) =>
  createLine({ itemId: `item-${index}`, stage }),
);

function renderEventDetail(role: Role, crewIds = ['user-1']) {
  const records = { events: [createEvent({ crewIds, lat: 38.7, lng: -9.1 })], lines };
  return renderScreen('EventDetail', { eventId: 'event-1' }, { user: createUser({ role }), records });
}

it('counts picked and loaded lines as checked', async () => {
  await renderEventDetail('crew');
  for (const label of ['Pending: 1', 'Checked: 3, 2 loaded', 'Returned: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it("hands the venue to the phone's map app", async () => {
  const { services } = await renderEventDetail('crew');
  await pressControl('Open in maps');
  expect(services.system.mapDestinations).toEqual([{ address: '4 Harbour Road', lat: 38.7, lng: -9.1 }]);
});

it.each([
  ['lead', ['user-1'], true],
  ['lead', [], false],
  ['crew', ['user-1'], false],
] as const)('shows Attendance to a %s with the crew %j: %s', async (role, crewIds, isShown) => {
  await renderEventDetail(role, [...crewIds]);
  expect(screen.queryByRole('button', { name: 'Attendance' }) !== null).toBe(isShown);
});

it('checks a crew member in', async () => {
  await renderEventDetail('crew');
  await pressControl('Check in');
  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
});

it('says so when the office removes the open event', async () => {
  const { api, getSession } = await renderEventDetail('crew');
  await act(() => {
    api.putRecords({ events: [createEvent({ deleted: true })] });
    return getSession().syncNow();
  });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
