import { screen } from '@testing-library/react-native';

import { createScenarioRecords } from '../../../dev/testing/checkScenario';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { TAB_ROLE } from '../../shared/components/Touchable';

function renderMissingItems() {
  const records = createScenarioRecords([
    { id: 'mixer', name: 'Digital mixer', stage: 'loaded' },
    { id: 'lamp', name: 'LED wash', stage: 'loaded', status: 'lost' },
    { id: 'cable', stage: 'returned' },
  ]);
  return renderScreen('MissingItems', { eventId: 'event-1' }, { records });
}

describe('Missing items', () => {
  it('shares the items that are not back as text', async () => {
    const { services } = await renderMissingItems();

    await pressControl('Share the list');

    expect(services.system.sharedTexts).toEqual([
      'Missing from Harbour Jazz Night:\n- Digital mixer · MIXER\n- LED wash · LAMP (Lost)',
    ]);
  });

  it('leads to the Return tab of Material check', async () => {
    await renderMissingItems();

    await pressControl('Scan returns');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Return 1/3', selected: true })).toBeOnTheScreen();
  });

  it('reports an item lost after a confirmation', async () => {
    const { getSession } = await renderMissingItems();

    await pressControl(/^Report lost: Digital mixer/);
    await pressControl(/^Report lost$/);

    expect(await screen.findByText('Reported lost')).toBeOnTheScreen();
    expect(getSession().view.getItem('mixer')?.status).toBe('lost');
  });
});
