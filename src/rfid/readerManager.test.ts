import { createFlag } from '../../dev/fakes/flag';
import { createFakeStorage } from '../../dev/fakes/keyValueStore';
import { createSimulatedReader, SIMULATED_READER } from '../../dev/simulatedReader/createSimulatedReader';
import { createEpc, createTags } from '../../dev/simulatedReader/tags';
import { SINGLE_READ_POWER_DBM } from './radio';
import { createReaderManager } from './readerManager';
import { listenForNearestTag } from './singleRead';

const advanceTime = (durationMs = 5_000) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function launchApp(storage = createFakeStorage()) {
  const { transport, controls } = createSimulatedReader();
  const appState = createFlag(true);
  const manager = createReaderManager({ ble: transport, appState, openStore: storage.openStore });
  manager.start();
  return { manager, transport, controls, appState, storage, getState: manager.store.getState };
}

async function launchPairedApp() {
  const app = launchApp();
  await Promise.all([app.manager.pair(SIMULATED_READER), advanceTime()]);
  return app;
}

describe('pairing', () => {
  it('does not touch Bluetooth at launch without a remembered reader', async () => {
    const { transport } = launchApp();
    const spies = (['requestPermission', 'subscribeToState', 'startScan', 'connect'] as const).map((method) =>
      jest.spyOn(transport, method),
    );
    await advanceTime();
    expect(spies.flatMap((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 0]);
  });

  it('restores the reader and the read range after a restart', async () => {
    const { manager, storage } = await launchPairedApp();
    await manager.setReadRange('short');
    const { getState } = launchApp(storage);
    await advanceTime();
    expect(getState()).toMatchObject({
      pairedReader: SIMULATED_READER,
      connection: 'connected',
      batteryPercent: 82,
      readRange: 'short',
    });
  });

  it('remembers nothing when the connection fails', async () => {
    const { manager, controls, getState } = launchApp();
    controls.setRefusingConnections(true);
    await expect(manager.pair(SIMULATED_READER)).rejects.toThrow('refused');
    expect(getState()).toMatchObject({ pairedReader: null, connection: 'unpaired' });
  });

  it('disconnects when the pairing cannot be saved', async () => {
    const { manager, controls, storage } = launchApp();
    storage.failCalls('setMany');
    await Promise.all([expect(manager.pair(SIMULATED_READER)).rejects.toThrow('setMany'), advanceTime()]);
    expect(controls.getState().isConnected).toBe(false);
  });

  it('disconnects an unpaired reader and removes it from storage', async () => {
    const { manager, controls, storage } = await launchPairedApp();
    await manager.unpair();
    const restarted = launchApp(storage);
    await advanceTime();
    expect(controls.getState().isConnected).toBe(false);
    expect(restarted.getState().connection).toBe('unpaired');
  });

  it('stays unpaired when unpairing interrupts a reconnection', async () => {
    const { manager, controls, getState } = launchApp((await launchPairedApp()).storage);
    await advanceTime(1_000);
    await manager.unpair();
    await advanceTime(60_000);
    expect(getState().connection).toBe('unpaired');
    expect(controls.getState().isConnected).toBe(false);
  });
});

describe('reconnection', () => {
  it('retries until the reader is switched on again', async () => {
    const { controls, getState } = await launchPairedApp();
    controls.setPoweredOn(false);
    await advanceTime(120_000);
    expect(getState()).toMatchObject({ connection: 'lost', batteryPercent: null });
    controls.setPoweredOn(true);
    await advanceTime(20_000);
    expect(getState().connection).toBe('connected');
  });

  it.each([
    ['off', 'bluetoothOff'],
    ['unauthorized', 'permissionDenied'],
  ] as const)('reports Bluetooth state %s and connects when it is on', async (bluetoothState, expected) => {
    const { controls, getState } = await launchPairedApp();
    controls.setBluetoothState(bluetoothState);
    expect(getState().connection).toBe(expected);
    controls.setBluetoothState('on');
    await advanceTime();
    expect(getState().connection).toBe('connected');
  });

  it('waits for the foreground', async () => {
    const { controls, appState } = await launchPairedApp();
    appState.set(false);
    controls.dropLink();
    await advanceTime(60_000);
    expect(controls.getState().isConnected).toBe(false);
    appState.set(true);
    await advanceTime();
    expect(controls.getState().isConnected).toBe(true);
  });

  it('finds the reader by name when its device id changes', async () => {
    const { controls, getState } = await launchPairedApp();
    controls.setDeviceId('new-device-id');
    controls.dropLink();
    await advanceTime(40_000);
    expect(getState().connection).toBe('connected');
  });
});

describe('radio', () => {
  async function holdTrigger() {
    const app = await launchPairedApp();
    const listener = { onTag: jest.fn(), onEnd: jest.fn() };
    const release = app.manager.claimRadio({ options: { powerDbm: 30 }, onPull: () => listener });
    app.controls.setTags(createTags(2));
    app.controls.setTrigger(true);
    await advanceTime(100);
    return { ...app, listener, release };
  }
  type HeldTrigger = Awaited<ReturnType<typeof holdTrigger>>;

  it('ignores the trigger without a claim', async () => {
    const { controls } = await launchPairedApp();
    controls.setTrigger(true);
    await advanceTime(100);
    expect(controls.getState().isInventoryRunning).toBe(false);
  });

  it('reads until the trigger is released', async () => {
    const { controls, listener } = await holdTrigger();
    controls.setTrigger(false);
    await advanceTime();
    expect(listener.onTag).toHaveBeenCalledTimes(4);
    expect(listener.onEnd.mock.calls).toEqual([['finished']]);
  });

  it.each<[string, (held: HeldTrigger) => void]>([
    ['the claim is released', ({ release }) => release()],
    ['the app leaves the foreground', ({ appState }) => appState.set(false)],
    ['the link drops', ({ controls }) => controls.dropLink()],
    ['the reader overheats', ({ controls }) => controls.overheat()],
  ])('stops when %s', async (_name, interrupt) => {
    const held = await holdTrigger();
    interrupt(held);
    await advanceTime(100);
    expect(held.controls.getState().isInventoryRunning).toBe(false);
    expect(held.listener.onEnd.mock.calls).toEqual([['interrupted']]);
  });

  it('keeps a fault until the next pull', async () => {
    const { controls, getState } = await holdTrigger();
    controls.overheat();
    controls.setTrigger(false);
    expect(getState().fault).toBe('overheated');
    controls.setTrigger(true);
    expect(getState().fault).toBeNull();
  });

  it('gives reads only to the latest claim', async () => {
    const { manager, controls, listener } = await holdTrigger();
    const laterListener = { onTag: jest.fn(), onEnd: jest.fn() };
    manager.claimRadio({ options: { powerDbm: 30 }, onPull: () => laterListener });
    listener.onTag.mockClear();
    controls.setTrigger(false);
    controls.setTrigger(true);
    await advanceTime(100);
    expect(laterListener.onTag).toHaveBeenCalled();
    expect(listener.onTag).not.toHaveBeenCalled();
  });
});

describe('single read', () => {
  async function pullTrigger(tagStrengthsDbm: number[], holdMs: number) {
    const { manager, controls } = await launchPairedApp();
    const handlers = { onRead: jest.fn(), onMiss: jest.fn() };
    manager.claimRadio({
      options: { powerDbm: SINGLE_READ_POWER_DBM },
      onPull: (finishPull) => listenForNearestTag(finishPull, handlers),
    });
    controls.setTags(tagStrengthsDbm.map((rssiDbm, index) => ({ epc: createEpc(index), rssiDbm })));
    controls.setTrigger(true);
    await advanceTime(holdMs);
    const wasRunningAtRelease = controls.getState().isInventoryRunning;
    controls.setTrigger(false);
    await advanceTime();
    return { ...handlers, wasRunningAtRelease };
  }

  it.each([100, 3_000])('reports the nearest tag once for a pull of %i ms', async (holdMs) => {
    const { onRead, onMiss } = await pullTrigger([-55, -35, -45], holdMs);
    expect(onRead.mock.calls).toEqual([[createEpc(1)]]);
    expect(onMiss).not.toHaveBeenCalled();
  });

  it('stops the inventory after the read while the trigger is held', async () => {
    expect((await pullTrigger([-35], 3_000)).wasRunningAtRelease).toBe(false);
  });

  it('reports a miss when the only tag is out of low-power range', async () => {
    const { onRead, onMiss } = await pullTrigger([-70], 1_000);
    expect(onMiss).toHaveBeenCalledTimes(1);
    expect(onRead).not.toHaveBeenCalled();
  });
});
