import { act, screen } from '@testing-library/react-native';

import { createItem, createMovement } from '../../../dev/testing/factories';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const records = {
  items: [
    createItem({ id: 'rack', isCase: true, status: 'out' }),
    createItem({ id: 'mic', caseId: 'rack', status: 'out' }),
    createItem({ id: 'cable', name: 'XLR cable', caseId: 'rack' }),
  ],
  movements: [createMovement({ itemIds: ['rack', 'mic'] })],
};

describe('Check all contents on a return', () => {
  beforeEach(async () => {
    const { services } = await renderScreen('DispatchDetail', { movementId: 'movement-1' }, { records });
    await pressControl('Return');
    await act(async () => services.camera.presentCode('RACK'));
    await pressControl('Check all contents');
  });

  it('returns the case and its dispatched contents', async () => {
    expect(await screen.findByText('2/2 returned')).toBeOnTheScreen();
  });

  it('lists a child that is not on the dispatch', async () => {
    expect(await screen.findByText('Not on this dispatch: XLR cable')).toBeOnTheScreen();
  });
});
