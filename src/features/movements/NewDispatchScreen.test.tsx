import { act, screen, waitFor } from '@testing-library/react-native';

import { createItem } from '../../../dev/testing/factories';
import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

async function renderDraftWithItem() {
  const app = await renderScreen('NewDispatch', undefined, { records: { items: [createItem()] } });
  typeText('Destination', 'Studio B');
  await pressControl('Add by name');
  await pressControl(/Stage monitor/);
  return app;
}

it('asks for a destination or reason, and for items', async () => {
  await renderScreen('NewDispatch', undefined);
  await pressControl('Save dispatch');
  expect(await screen.findByText('Enter a destination or a reason.')).toBeOnTheScreen();
  expect(screen.getByText('Scan at least one item.')).toBeOnTheScreen();
});

it('hides the refusal after an edit, and keeps the remaining field error', async () => {
  await renderScreen('NewDispatch', undefined);
  await pressControl('Save dispatch');
  await screen.findByText('Not saved yet');

  typeText('Destination', 'Studio B');

  await waitFor(() => expect(screen.queryByText('Enter a destination or a reason.')).toBeNull());
  expect(screen.queryByText('Not saved yet')).toBeNull();
  expect(screen.getByText('Scan at least one item.')).toBeOnTheScreen();
});

it('refuses to save an item that entered maintenance after it was added', async () => {
  const { api, getSession } = await renderDraftWithItem();
  await act(() => {
    api.putRecords({ items: [createItem({ status: 'in_maintenance' })] });
    return getSession().syncNow();
  });
  await pressControl('Save dispatch');
  // The message shows beside the list and in the toast.
  expect(await screen.findAllByText(/Stage monitor · ITEM-1 can’t go out/)).toHaveLength(2);
  expect(getSession().view.getMovements()).toEqual([]);
});

it('removes an item from the draft', async () => {
  await renderDraftWithItem();
  await pressControl('Remove Stage monitor');
  expect(await screen.findByText('No items yet.')).toBeOnTheScreen();
});

it('clears the text and the items when the draft is discarded', async () => {
  const { navigate } = await renderDraftWithItem();
  await pressControl('Discard draft');
  await pressControl('Discard');
  await navigate('NewDispatch');
  expect(await screen.findByText('No items yet.')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Studio B')).toBeNull();
});
