import { act, fireEvent, screen } from '@testing-library/react-native';

import { createItem, createMovement } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const items = [
  createItem({ id: 'mixer', name: 'Digital mixer', status: 'out' }),
  createItem({ id: 'drape', name: 'Décor drape', category: 'Staging' }),
];
const movements = [createMovement({ itemIds: ['mixer'], expectedReturn: '2020-01-01' })];
const renderEquipment = () =>
  renderScreen('Tabs', { screen: 'Equipment' }, { records: { items, movements } });

it('counts open and overdue dispatches on their tile', async () => {
  await renderEquipment();
  expect(await screen.findByRole('button', { name: 'Dispatches, 1 open · 1 overdue' })).toBeOnTheScreen();
});

it('searches regardless of case, accents and word order', async () => {
  await renderEquipment();
  fireEvent.changeText(screen.getByPlaceholderText('Search by name or code'), 'DRAPE decor');
  expect(await screen.findByText('Décor drape')).toBeOnTheScreen();
  expect(screen.queryByText('Digital mixer')).toBeNull();
});

it('filters by status, and names the job of an item that is out', async () => {
  await renderEquipment();
  await pressControl('Lost');
  expect(screen.getByText('Nothing with this status')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Out'));
  expect(screen.getByText('MIXER · Studio B')).toBeOnTheScreen();
  expect(screen.queryByText('Décor drape')).toBeNull();
});

it('does not read the catalogue while covered, and shows the changes when focused again', async () => {
  const { api, getSession, navigate } = await renderEquipment();
  await navigate('Dispatches');
  const getItems = jest.spyOn(getSession().view, 'getItems');
  await act(() => {
    api.putRecords({ items: [createItem({ id: 'hazer', name: 'Hazer' })] });
    return getSession().syncNow();
  });
  expect(getItems).not.toHaveBeenCalled();

  await pressControl('Back');
  expect(await screen.findByText('Hazer')).toBeOnTheScreen();
});
