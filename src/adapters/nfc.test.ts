import { Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';

import { createNfcService, IOS_SESSION_RESTART_DELAY_MS } from './nfc';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: Object.fromEntries(
    [
      ...['start', 'isSupported', 'isEnabled', 'setEventListener', 'registerTagEvent', 'unregisterTagEvent'],
      ...['requestTechnology', 'restartTechnologyRequestIOS', 'cancelTechnologyRequest', 'getTag'],
    ].map((method) => [method, jest.fn()]),
  ),
  NfcAdapter: {},
  NfcError: { Timeout: class extends Error {}, UserCancel: class extends Error {} },
  NfcEvents: { DiscoverTag: 'NfcManagerDiscoverTag' },
  NfcTech: { Ndef: 'Ndef' },
}));

const manager = jest.mocked(NfcManager);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});
afterEach(() => jest.useRealTimers());

async function startReading(service = createNfcService()) {
  const handlers = { onTag: jest.fn(), onEnd: jest.fn() };
  const stop = service.startReading({ prompt: 'Hold near a tag', ...handlers });
  await flushPromises();
  return { ...handlers, stop, service };
}

it.each([
  [false, false, 'unsupported'],
  [true, false, 'disabled'],
  [true, true, 'ready'],
])('maps supported %s and enabled %s to %s', async (isSupported, isEnabled, expected) => {
  manager.isSupported.mockResolvedValue(isSupported);
  manager.isEnabled.mockResolvedValue(isEnabled);
  expect(await createNfcService().getAvailability()).toBe(expected);
});

it('reports a failure to start', async () => {
  manager.start.mockRejectedValue(new Error('no nfc support'));
  expect((await startReading()).onEnd).toHaveBeenCalledWith(new Error('no nfc support'));
});

if (Platform.OS === 'android') {
  it.each([
    ['android.nfc.tech.NfcV', 'CD34AB12500104E0', 'E004015012AB34CD'],
    ['android.nfc.tech.NfcA', '04a71c5eb26080', '04A71C5EB26080'],
  ])('normalises the UID of a %s tag', async (tech, id, expected) => {
    const { onTag } = await startReading();
    (NfcManager.setEventListener as jest.Mock).mock.calls[0][1]({ id, techTypes: [tech] });
    expect(onTag).toHaveBeenCalledWith(expected);
  });

  it('unregisters one reading before it registers the next', async () => {
    const first = await startReading();
    first.stop();
    await startReading(first.service);
    const [unregisterOrder = Infinity] = manager.unregisterTagEvent.mock.invocationCallOrder;
    expect(manager.registerTagEvent.mock.invocationCallOrder[1]).toBeGreaterThan(unregisterOrder);
    expect(first.onEnd).not.toHaveBeenCalled();
  });
} else {
  it('reads several tags in one session until the user closes the sheet', async () => {
    manager.getTag
      .mockResolvedValueOnce({ id: 'E004015012AB34CD' })
      .mockResolvedValueOnce({ id: '04A71C5EB26080' });
    manager.restartTechnologyRequestIOS
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new NfcError.UserCancel());
    const { onTag, onEnd } = await startReading();
    expect(onTag.mock.calls.flat()).toEqual(['E004015012AB34CD', '04A71C5EB26080']);
    expect(manager.requestTechnology).toHaveBeenCalledTimes(1);
    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('reopens a session that timed out after a read, but not an idle one', async () => {
    manager.requestTechnology.mockResolvedValueOnce(null).mockRejectedValueOnce(new NfcError.Timeout());
    manager.restartTechnologyRequestIOS.mockRejectedValueOnce(new NfcError.Timeout());
    const { onEnd } = await startReading();
    await jest.advanceTimersByTimeAsync(3 * IOS_SESSION_RESTART_DELAY_MS);
    expect(manager.requestTechnology).toHaveBeenCalledTimes(2);
    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('cancels the pending request on stop without reporting an end', async () => {
    manager.requestTechnology.mockReturnValue(
      new Promise((_resolve, reject) => {
        manager.cancelTechnologyRequest.mockImplementation(async () => reject(new NfcError.UserCancel()));
      }),
    );
    const { stop, onEnd } = await startReading();
    stop();
    await flushPromises();
    expect(manager.cancelTechnologyRequest).toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });
}
