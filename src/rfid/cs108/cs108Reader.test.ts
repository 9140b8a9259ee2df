import { createSimulatedReader, SIMULATED_READER } from '../../../dev/simulatedReader/createSimulatedReader';
import { encodeReaderFrame } from '../../../dev/simulatedReader/encoding';
import { createEpc, createTags } from '../../../dev/simulatedReader/tags';
import type { BleTransport } from '../../shared/services/bleTransport';
import { formatHex } from '../bytes';
import { MAX_ATTEMPT_COUNT } from './commandChannel';
import { REPLY_TIMEOUT_MS } from './commands';
import { cs108Driver, POWER_ON_DELAY_MS, RECONFIGURATION_DELAY_MS } from './cs108Reader';
import { EVENT_CODE } from './protocol';

const FIRMWARE_REQUEST = 'A7B30AC2823700008002';
const START = `${FIRMWARE_REQUEST}700100F00F000000`;
const ABORT = `${FIRMWARE_REQUEST}4003000000000000`;
const FULL_POWER = { powerDbm: 30 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Connects through a transport that records writes and can lose them. */
async function connectReader() {
  const { transport, controls } = createSimulatedReader();
  const wire = { writes: [] as string[], lostWriteCount: 0, notify: (_bytes: Uint8Array) => {} };
  const ble: BleTransport = {
    ...transport,
    async connect(deviceId, profile, handlers) {
      const connection = await transport.connect(deviceId, profile, handlers);
      wire.notify = handlers.onNotification;
      return {
        ...connection,
        async write(bytes) {
          wire.writes.push(formatHex(bytes));
          if (wire.lostWriteCount > 0) wire.lostWriteCount -= 1;
          else await connection.write(bytes);
        },
      };
    },
  };
  const reader = cs108Driver.createReader(ble, SIMULATED_READER.deviceId);
  const on = {
    tag: jest.fn(),
    trigger: jest.fn(),
    battery: jest.fn(),
    fault: jest.fn(),
    disconnect: jest.fn(),
  };
  (['tag', 'trigger', 'battery', 'fault', 'disconnect'] as const).forEach((name) =>
    reader.events.on(name, on[name]),
  );
  await Promise.all([reader.connect(), jest.advanceTimersByTimeAsync(POWER_ON_DELAY_MS)]);
  return { reader, controls, wire, on };
}

it('power-cycles the RFID module, aborts and reports the battery on connection', async () => {
  const { wire, on } = await connectReader();
  expect(wire.writes.slice(0, 3)).toEqual(['A7B302C2823700008001', 'A7B302C2823700008000', ABORT]);
  expect(on.battery).toHaveBeenCalledWith(82);
});

it('sets the power and the compact format before it starts an inventory', async () => {
  const { reader, wire } = await connectReader();
  await reader.startInventory(FULL_POWER);
  expect(wire.writes).toContain(`${FIRMWARE_REQUEST}700106072C010000`);
  expect(wire.writes.slice(-2)).toEqual([`${FIRMWARE_REQUEST}7001010903000404`, START]);
});

it('limits the power to 30 dBm', async () => {
  const { reader, controls } = await connectReader();
  await reader.prepareInventory({ powerDbm: 45 });
  expect(controls.getState().powerDbm).toBe(30);
});

it('emits all 1,500 reads of one second', async () => {
  const { reader, controls, on } = await connectReader();
  controls.setTags(createTags(1_500));
  await reader.startInventory(FULL_POWER);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(on.tag.mock.calls.map(([read]) => read.epc)).toEqual(createTags(1_500).map((tag) => tag.epc));
});

it('emits one release when the reader reports it twice', async () => {
  const { reader, controls, on } = await connectReader();
  controls.setTrigger(true);
  await reader.startInventory(FULL_POWER);
  controls.setTrigger(false);
  expect(on.trigger.mock.calls).toEqual([[true], [false]]);
});

it('ignores a repeated release that arrives during the next pull, but not the end of that pull', async () => {
  const { controls, wire, on } = await connectReader();
  [true, false, true].forEach(controls.setTrigger);
  wire.notify(encodeReaderFrame(EVENT_CODE.triggerReleased));
  await jest.advanceTimersByTimeAsync(0);
  expect(on.trigger).toHaveBeenLastCalledWith(true);
  controls.setTrigger(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(on.trigger.mock.calls.flat()).toEqual([true, false, true, false]);
});

it('writes the select mask in EPC order', async () => {
  const { reader, wire } = await connectReader();
  await reader.prepareInventory({ powerDbm: 30, targetEpc: '111122223333' });
  const expected = ['7001040830000000', '7001050811112222', '7001060833330000', '700101090040E001'];
  expect(wire.writes.slice(-4)).toEqual(expected.map((request) => FIRMWARE_REQUEST + request));
});

it('drops other tags that pass the select mask', async () => {
  const { reader, controls, on } = await connectReader();
  controls.setTags(createTags(3));
  await reader.startInventory({ powerDbm: 30, targetEpc: createEpc(2) });
  await jest.advanceTimersByTimeAsync(200);
  expect(new Set(on.tag.mock.calls.map(([read]) => read.epc))).toEqual(new Set([createEpc(2)]));
});

it('never writes a regional register or OEM memory', async () => {
  const { reader, wire } = await connectReader();
  await reader.prepareInventory({ powerDbm: 30, targetEpc: 'AB'.repeat(62) });
  await reader.startInventory(FULL_POWER);
  expect(wire.writes.filter((hex) => /80027001(0[1-4]0C|0[14]03|00F002)/.test(hex))).toEqual([]);
});

it('restarts an inventory with one command', async () => {
  const { reader, wire } = await connectReader();
  await reader.startInventory(FULL_POWER);
  await reader.stopInventory();
  await reader.startInventory(FULL_POWER);
  expect(wire.writes.slice(-3)).toEqual([START, ABORT, START]);
});

it('delays a reconfiguration that follows an abort', async () => {
  const { reader, controls } = await connectReader();
  await reader.startInventory(FULL_POWER);
  await reader.stopInventory();
  void reader.prepareInventory({ powerDbm: 12 });
  await jest.advanceTimersByTimeAsync(RECONFIGURATION_DELAY_MS - 1);
  expect(controls.getState().powerDbm).toBe(30);
  await jest.advanceTimersByTimeAsync(1);
  expect(controls.getState().powerDbm).toBe(12);
});

describe('a command without a reply', () => {
  async function startWithLostWrites(lostWriteCount: number) {
    const connected = await connectReader();
    await connected.reader.prepareInventory(FULL_POWER);
    connected.wire.lostWriteCount = lostWriteCount;
    const result = connected.reader.startInventory(FULL_POWER).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { ...connected, result };
  }

  it('is sent again after the timeout', async () => {
    const { controls } = await startWithLostWrites(2);
    await jest.advanceTimersByTimeAsync(2 * REPLY_TIMEOUT_MS);
    expect(controls.getState().isInventoryRunning).toBe(true);
  });

  it('is sent again at once after an error frame', async () => {
    const { controls, wire } = await startWithLostWrites(1);
    wire.notify(encodeReaderFrame(EVENT_CODE.error, [0, 0]));
    await jest.advanceTimersByTimeAsync(0);
    expect(controls.getState().isInventoryRunning).toBe(true);
  });

  it('closes the link after the last attempt', async () => {
    const { controls, on, result } = await startWithLostWrites(MAX_ATTEMPT_COUNT);
    await jest.advanceTimersByTimeAsync(MAX_ATTEMPT_COUNT * REPLY_TIMEOUT_MS);
    expect(String(await result)).toContain('no response');
    expect(on.disconnect).toHaveBeenCalledTimes(1);
    expect(controls.getState().isConnected).toBe(false);
  });

  it('rejects when the link drops', async () => {
    const { controls, result } = await startWithLostWrites(1);
    controls.dropLink();
    expect(String(await result)).toContain('closed');
  });

  it('rejects on a failure status', async () => {
    const { wire, result } = await startWithLostWrites(1);
    wire.notify(encodeReaderFrame(EVENT_CODE.firmwareRequest, [0xff]));
    expect(String(await result)).toContain('status 255');
  });
});

it('ignores an error frame and a reply while no command is outstanding', async () => {
  const { reader, controls, wire } = await connectReader();
  await reader.startInventory(FULL_POWER);
  wire.notify(encodeReaderFrame(EVENT_CODE.error, [0, 0]));
  wire.notify(encodeReaderFrame(EVENT_CODE.firmwareRequest, [0xff]));
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);
  expect(controls.getState()).toMatchObject({ isConnected: true, isInventoryRunning: true });
});

it('reports a battery fault instead of a percentage', async () => {
  const { wire, on } = await connectReader();
  wire.notify(encodeReaderFrame(EVENT_CODE.battery, [0xff, 0xff]));
  expect(on.fault).toHaveBeenCalledWith('battery');
  expect(on.battery).toHaveBeenCalledTimes(1);
});
