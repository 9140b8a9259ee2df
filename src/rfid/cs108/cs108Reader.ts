import EventEmitter from 'eventemitter3';

import type { BleConnection, BleTransport } from '../../shared/services/bleTransport';
import { createTaskQueue } from '../../shared/utils/taskQueue';
import type { InventoryOptions, ReaderDriver, RfidReader, RfidReaderEvents } from '../rfidReader';
import { getBatteryPercent } from './battery';
import { type CommandChannel, CommandTimeoutError, createCommandChannel } from './commandChannel';
import {
  ABORT_COMMAND,
  createConfigurationCommands,
  POWER_CYCLE_COMMANDS,
  SETUP_COMMANDS,
  START_INVENTORY_COMMAND,
  TRIGGER_STATE_COMMAND,
} from './commands';
import { createCs108Decoder, type Cs108Event } from './decoder';
import { BATTERY_FAULT_MILLIVOLTS, CS108_PROFILE } from './protocol';

export const POWER_ON_DELAY_MS = 3_000;
/** The vendor requires this delay between aborting an inventory and reconfiguring. A restart needs none. */
export const RECONFIGURATION_DELAY_MS = 2_000;

/** The reader repeats a release about 500 ms later, by which time the next pull can have begun. */
const REPEATED_RELEASE_WINDOW_MS = 1_000;
const OVERTEMPERATURE_STATUSES = [0x0305, 0x0306, 0x0307, 0x0308];

function createCs108Reader(ble: BleTransport, deviceId: string): RfidReader {
  const events = new EventEmitter<RfidReaderEvents>();
  const decoder = createCs108Decoder();
  const enqueue = createTaskQueue();
  let link: { connection: BleConnection; channel: CommandChannel } | null = null;
  let isClosed = false;
  let isTriggerPressed = false;
  let isInventoryRunning = false;
  let appliedOptions: InventoryOptions | null = null;
  let lastAbortTimeMs = -Infinity;
  let lastReleaseTimeMs = -Infinity;

  function setTriggerPressed(isPressed: boolean): void {
    if (isPressed === isTriggerPressed) return;
    isTriggerPressed = isPressed;
    if (!isPressed) lastReleaseTimeMs = Date.now();
    events.emit('trigger', isPressed);
  }

  /** A release that may repeat the previous one is checked against the trigger's actual state. */
  function handleRelease(): void {
    const isAmbiguous = isTriggerPressed && Date.now() - lastReleaseTimeMs < REPEATED_RELEASE_WINDOW_MS;
    if (!isAmbiguous) return setTriggerPressed(false);
    runOperation((channel) => channel.sendCommands([TRIGGER_STATE_COMMAND])).catch(() =>
      setTriggerPressed(false),
    );
  }

  function handleEvent(event: Cs108Event): void {
    link?.channel.handleEvent(event);
    if (event.type === 'tag') {
      // The reader's select mask lets other tags through, so the host compares the EPC too.
      const isExpected = (appliedOptions?.targetEpc ?? event.epc) === event.epc;
      if (isInventoryRunning && isExpected) events.emit('tag', { epc: event.epc, rssiDbm: event.rssiDbm });
    } else if (event.type === 'trigger' && !event.isPressed) {
      handleRelease();
    } else if (event.type === 'trigger' || event.type === 'triggerState') {
      setTriggerPressed(event.isPressed);
    } else if (event.type === 'battery') {
      if (event.millivolts === BATTERY_FAULT_MILLIVOLTS) events.emit('fault', 'battery');
      else events.emit('battery', getBatteryPercent(event.millivolts, isInventoryRunning));
    } else if (event.type === 'commandEnd' && event.status !== 0) {
      events.emit('fault', OVERTEMPERATURE_STATUSES.includes(event.status) ? 'overheated' : 'radio');
    }
  }

  function markClosed(): void {
    isClosed = true;
    link?.channel.close();
  }

  function handleLinkLoss(): void {
    if (isClosed) return;
    markClosed();
    events.emit('disconnect');
  }

  async function disconnect(): Promise<void> {
    markClosed();
    events.removeAllListeners();
    await link?.connection.disconnect();
  }

  /** A reader that stops answering is dropped, because only a new connection resets its RFID module. */
  function runOperation(operation: (channel: CommandChannel) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (!link) throw new Error(`CS108 ${deviceId} is not connected`);
      try {
        await operation(link.channel);
      } catch (error) {
        if (error instanceof CommandTimeoutError) {
          markClosed();
          await link.connection.disconnect();
          events.emit('disconnect');
        }
        throw error;
      }
    });
  }

  async function abortInventory(channel: CommandChannel): Promise<void> {
    if (!isInventoryRunning) return;
    await channel.sendCommands([ABORT_COMMAND]);
    isInventoryRunning = false;
    lastAbortTimeMs = Date.now();
  }

  async function applyOptions(channel: CommandChannel, options: InventoryOptions): Promise<void> {
    if (appliedOptions?.powerDbm === options.powerDbm && appliedOptions.targetEpc === options.targetEpc)
      return;
    const commands = createConfigurationCommands(options);
    await abortInventory(channel);
    await channel.waitFor(RECONFIGURATION_DELAY_MS - Math.abs(Date.now() - lastAbortTimeMs));
    appliedOptions = null;
    await channel.sendCommands(commands);
    appliedOptions = options;
  }

  async function connect(): Promise<void> {
    const connection = await ble.connect(deviceId, CS108_PROFILE, {
      onNotification: (bytes) => decoder.decodeChunk(bytes).forEach(handleEvent),
      onDisconnect: handleLinkLoss,
    });
    const channel = createCommandChannel(connection);
    link = { connection, channel };
    if (isClosed) channel.close();
    try {
      await channel.sendCommands(POWER_CYCLE_COMMANDS);
      await channel.waitFor(POWER_ON_DELAY_MS);
      await channel.sendCommands(SETUP_COMMANDS);
    } catch (error) {
      await disconnect();
      throw error;
    }
  }

  return {
    events,
    connect: () => enqueue(connect),
    prepareInventory: (options) => runOperation((channel) => applyOptions(channel, options)),
    startInventory: (options) =>
      runOperation(async (channel) => {
        await applyOptions(channel, options);
        if (isInventoryRunning) return;
        isInventoryRunning = true;
        await channel.sendCommands([START_INVENTORY_COMMAND]);
      }),
    stopInventory: () => runOperation(abortInventory),
    disconnect,
  };
}

export const cs108Driver: ReaderDriver = {
  serviceUuid: CS108_PROFILE.serviceUuid,
  modelName: 'CS108',
  createReader: createCs108Reader,
};
