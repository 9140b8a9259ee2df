import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ScenarioItem } from '../../../dev/testing/checkScenario';
import { createScenarioRecords } from '../../../dev/testing/checkScenario';
import { createUser } from '../../../dev/testing/factories';
import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Role } from '../../domain/records';
import type { CheckStage } from '../../shared/scanTypes';

const MIXER: ScenarioItem = { id: 'mixer', name: 'Digital mixer', stage: 'pending' };

async function renderCheck(items: ScenarioItem[], stage: CheckStage = 'pick', role: Role = 'warehouse') {
  const options = { records: createScenarioRecords(items), user: createUser({ role }) };
  const app = await renderScreen('MaterialCheck', { eventId: 'event-1', stage }, options);
  await pressControl('Camera');
  return {
    ...app,
    scanCode: (code: string, frameCount?: number) =>
      act(async () => app.services.camera.presentCode(code, frameCount)),
    getPushedScans: async () => {
      await act(() => app.getSession().syncNow());
      return app.api.operations.flatMap((operation) => operation.scanEvents ?? []);
    },
  };
}

describe('Material check', () => {
  it('writes one scan and plays one cue per label, however many frames show it', async () => {
    const app = await renderCheck([MIXER, { id: 'cable', stage: 'pending' }]);

    await app.scanCode('MIXER', 40);
    await app.scanCode('CABLE');

    expect(await app.getPushedScans()).toHaveLength(2);
    expect(app.services.cues.haptics).toEqual(['success', 'success']);
    expect(screen.getByText('Everything is picked')).toBeOnTheScreen();
  });

  it('shows an error and no success cue when the write fails', async () => {
    const app = await renderCheck([MIXER]);
    app.services.storage.failCalls('setMany');

    await app.scanCode('MIXER');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(app.services.cues.haptics).toEqual(['refusal']);
    expect(screen.getByTestId('line-pending-MIXER')).toBeOnTheScreen();
  });

  it('names the status of a blocked item and takes the next scan without a tap', async () => {
    const app = await renderCheck([MIXER, { id: 'lamp', status: 'written_off' }]);

    await app.scanCode('LAMP');
    expect(await screen.findByText('Written off')).toBeOnTheScreen();
    await app.scanCode('MIXER');

    expect(await screen.findByTestId('line-checked-MIXER')).toBeOnTheScreen();
  });

  it('shows the status on a picked line whose item is in maintenance', async () => {
    await renderCheck([{ ...MIXER, stage: 'picked', status: 'in_maintenance' }]);

    expect(screen.getByTestId('line-checked-MIXER')).toHaveTextContent(/In maintenance/);
  });

  it('names the job that a loaded item moved from, and undoes both scans from the toast', async () => {
    const app = await renderCheck([{ ...MIXER, otherStage: 'loaded' }], 'load');
    await app.scanCode('MIXER');
    expect(await screen.findByText(/Moved from Founders Summit/)).toBeOnTheScreen();

    await pressControl('Undo');

    expect(await screen.findByTestId('line-pending-MIXER')).toBeOnTheScreen();
    expect(app.getSession().view.getLine('event-2', 'mixer')?.stage).toBe('loaded');
  });

  it('lets a lead add an unlisted item', async () => {
    const app = await renderCheck([MIXER, { id: 'cable' }], 'pick', 'lead');
    await app.scanCode('CABLE');

    await pressControl('Add anyway');

    expect(await screen.findByTestId('line-checked-CABLE')).toBeOnTheScreen();
  });

  it('continues the scan after its unknown code is registered', async () => {
    const app = await renderCheck([MIXER], 'pick', 'lead');
    await app.scanCode('HAZE01');
    await pressControl('Register');
    typeText('Name', 'Haze machine');
    typeText('Category', 'Effects');

    await pressControl(/^Save$/);
    await pressControl('Add anyway');

    expect(await screen.findByTestId('line-checked-HAZE01')).toBeOnTheScreen();
  });

  it('continues the scan after its unknown code is attached to an item', async () => {
    const app = await renderCheck([MIXER]);
    await app.scanCode('NEW-LABEL');
    await pressControl('Attach to an item');
    await pressControl('Choose an item');
    await pressControl(/^Digital mixer/);

    await pressControl('Replace label');

    expect(await screen.findByTestId('line-checked-NEW-LABEL')).toBeOnTheScreen();
  });

  it('names the event and the stage while the camera is open', async () => {
    await renderCheck([MIXER], 'load');

    expect(screen.getByText('Harbour Jazz Night')).toBeOnTheScreen();
    expect(screen.getByText('0/1 loaded')).toBeOnTheScreen();
  });

  it('lists a line that never left as Not dispatched on Return', async () => {
    await renderCheck([MIXER], 'return');

    expect(screen.getByTestId('line-pending-MIXER')).toHaveTextContent(/Not dispatched/);
  });

  it('returns an unlisted item to its own job', async () => {
    const app = await renderCheck([MIXER, { id: 'cable', otherStage: 'loaded' }], 'return');
    await app.scanCode('CABLE');

    await pressControl('Return it there');

    expect(await app.getPushedScans()).toMatchObject([{ eventId: 'event-2', stage: 'return', method: 'qr' }]);
  });

  it('checks a searched line by hand', async () => {
    const app = await renderCheck([MIXER, { id: 'cable', stage: 'pending' }]);
    await pressControl('Close camera');
    await pressControl('Search');
    typeText('Search this list', 'digital');
    expect(screen.queryByTestId('line-pending-CABLE')).toBeNull();

    fireEvent.press(screen.getByTestId('line-pending-MIXER'));
    await pressControl('Mark as picked');

    expect(await app.getPushedScans()).toMatchObject([{ itemId: 'mixer', method: 'manual' }]);
  });

  it('opens Case view for each of two cases that the camera reads together', async () => {
    const app = await renderCheck([
      { id: 'rack', isCase: true, stage: 'pending' },
      { id: 'trunk', isCase: true, stage: 'pending' },
      { ...MIXER, caseId: 'rack' },
      { id: 'cable', caseId: 'trunk', stage: 'pending' },
    ]);
    await act(async () => ['RACK', 'TRUNK'].forEach((code) => app.services.camera.presentCode(code)));

    await pressControl('Check all contents');

    expect(screen.getByTestId('case-row-MIXER')).toBeOnTheScreen();
  });

  it("lists a case's skipped children in the toast", async () => {
    const app = await renderCheck([
      { id: 'rack', isCase: true, stage: 'pending' },
      { ...MIXER, caseId: 'rack' },
      { id: 'mic', name: 'Handheld mic', caseId: 'rack', stage: 'loaded' },
    ]);
    await app.scanCode('RACK');

    await pressControl('Check all contents');

    expect(await screen.findByText('1 item picked')).toBeOnTheScreen();
    expect(screen.getByText('Further along: Handheld mic')).toBeOnTheScreen();
  });
});
