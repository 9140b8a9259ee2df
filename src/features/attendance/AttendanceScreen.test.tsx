import { screen } from '@testing-library/react-native';

import { createAttendance, createEvent, createUser } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Role } from '../../domain/records';

const colleague = createUser({ id: 'user-2', name: 'Jo Marsh', role: 'crew', email: 'jo@example.com' });
const records = {
  events: [createEvent({ crewIds: ['user-1', colleague.id] })],
  attendance: [
    createAttendance({ userId: colleague.id, status: 'late', markedBy: 'user-1', isMarkedByLead: true }),
  ],
};

function renderAttendance(role: Role) {
  return renderScreen(
    'Attendance',
    { eventId: 'event-1' },
    { user: createUser({ role }), otherUsers: [colleague], records },
  );
}

it('says who made a mark', async () => {
  await renderAttendance('lead');
  expect(await screen.findByText(/^Marked by you · /)).toBeOnTheScreen();
});

it('marks the rest present and keeps the other marks', async () => {
  await renderAttendance('lead');
  await pressControl('Mark the rest present');
  expect(await screen.findByLabelText('Present: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Late: 1')).toBeOnTheScreen();
});

it('offers no toggles to field crew', async () => {
  await renderAttendance('crew');
  expect(screen.getByText('For this event’s lead')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});
