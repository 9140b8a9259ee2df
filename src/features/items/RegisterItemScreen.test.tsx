import { screen } from '@testing-library/react-native';

import { createItem } from '../../../dev/testing/factories';
import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { CodeRead } from '../../shared/scanTypes';

const renderRegistration = (read?: CodeRead) =>
  renderScreen('RegisterItem', { read }, { records: { items: [createItem()] } });

it('shows each error beside its field, and names the item that has the code', async () => {
  await renderRegistration({ code: 'ITEM-1', method: 'qr' });
  await pressControl('Save');
  for (const message of ['Enter a name.', 'Enter a category.', /already on Stage monitor · ITEM-1/]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

it('saves a tag read under its code type, with a suggested category', async () => {
  const { getSession } = await renderRegistration({ code: '04:a7:1c:5e', method: 'nfc' });
  typeText('Name', 'Subwoofer');
  await pressControl('Audio');
  await pressControl('Save');
  expect(getSession().view.getItemByCode('04A71C5E')).toMatchObject({
    nfcUid: '04A71C5E',
    category: 'Audio',
  });
});

it('keeps the form when the write fails', async () => {
  const { services } = await renderRegistration({ code: 'NEW-1', method: 'qr' });
  typeText('Name', 'Subwoofer');
  await pressControl('Audio');
  services.storage.failCalls('setMany');
  await pressControl('Save');
  expect(await screen.findByText('Couldn’t save on this phone. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Subwoofer')).toBeOnTheScreen();
});
