import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

it('hides the refusal after an edit, and keeps the remaining field error', async () => {
  await renderScreen('NewDispatch', undefined);
  await pressControl('Save dispatch');
  await screen.findByText('Not saved yet');

  typeText('Destination', 'Studio B');

  await waitFor(() => expect(screen.queryByText('Enter a destination or a reason.')).toBeNull());
  expect(screen.queryByText('Not saved yet')).toBeNull();
  expect(screen.getByText('Scan at least one item.')).toBeOnTheScreen();
});
