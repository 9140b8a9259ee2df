import { act, fireEvent, screen } from '@testing-library/react-native';

import { createItem } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const MIXER = createItem({ id: 'mixer', name: 'Digital mixer', qrCode: '004170' });
const CABLE = createItem({ id: 'cable', name: 'XLR cable', qrCode: '4170' });

/** Types `code` and presses Enter, as a barcode scanner in keyboard mode does. */
async function submitCode(items: (typeof MIXER)[], code: string): Promise<void> {
  await renderScreen('AttachLabel', {}, { records: { items } });
  await pressControl('Choose an item');
  const field = screen.getByRole('searchbox');
  fireEvent.changeText(field, code);
  await act(async () => fireEvent(field, 'submitEditing', { nativeEvent: { text: code } }));
}

it('picks the item with the submitted code, although another code contains it', async () => {
  await submitCode([MIXER, CABLE], '4170');
  expect(screen.queryByRole('searchbox')).toBeNull();
  expect(screen.getByText('XLR cable')).toBeOnTheScreen();
});

it('picks no item whose code only contains the submitted code', async () => {
  await submitCode([MIXER], '4170');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
