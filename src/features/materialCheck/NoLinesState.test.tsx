import { screen } from '@testing-library/react-native';

import { createEvent, createItem, createUser } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { User } from '../../domain/records';

function renderEmptyList(role: User['role']) {
  const records = { events: [createEvent()], items: [createItem()] };
  return renderScreen('MaterialCheck', { eventId: 'event-1' }, { records, user: createUser({ role }) });
}

it('opens the camera for a lead to build the list', async () => {
  const { services } = await renderEmptyList('lead');

  await pressControl('Scan items');

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  expect(services.camera.isActive.get()).toBe(true);
});

it('offers field crew another sync instead of scanning', async () => {
  await renderEmptyList('crew');

  expect(await screen.findByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan items' })).toBeNull();
});
