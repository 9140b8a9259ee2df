import type { BleConnection } from '../../shared/services/bleTransport';
import { formatHex } from '../bytes';
import type { Command } from './commands';
import type { Cs108Event } from './decoder';

export const MAX_ATTEMPT_COUNT = 5;

export class CommandTimeoutError extends Error {}

/** Replies carry no request id, so the caller must await each call before the next. */
export interface CommandChannel {
  /** Retransmits after a timeout, a failed write or an error frame. Rejects on a non-zero status. */
  sendCommands(commands: Command[]): Promise<void>;
  waitFor(durationMs: number): Promise<void>;
  handleEvent(event: Cs108Event): void;
  /** Rejects the call in progress and every later one. */
  close(): void;
}

/** Null when the wait ended without a response. */
type Outcome = Cs108Event | null;

export function createCommandChannel(connection: BleConnection): CommandChannel {
  let pending: { command: Command | null; settle(outcome: Outcome): void } | null = null;
  let isClosed = false;

  async function awaitOutcome(command: Command | null, timeoutMs: number): Promise<Outcome> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const outcome = await new Promise<Outcome>((settle) => {
      if (isClosed) return settle(null);
      pending = { command, settle };
      timer = setTimeout(() => settle(null), timeoutMs);
      if (command) connection.write(command.bytes).catch(() => settle(null));
      return undefined;
    });
    clearTimeout(timer);
    pending = null;
    if (isClosed) throw new Error('The CS108 connection is closed');
    return outcome;
  }

  async function sendCommand(command: Command): Promise<void> {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const response = await awaitOutcome(command, command.timeoutMs);
      if (response && 'status' in response && response.status !== 0) {
        throw new Error(`CS108 command ${formatHex(command.bytes)} failed with status ${response.status}`);
      }
      if (response) return;
    }
    throw new CommandTimeoutError(
      `CS108 command ${formatHex(command.bytes)} had no response in ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  return {
    async sendCommands(commands) {
      for (const command of commands) await sendCommand(command);
    },
    async waitFor(durationMs) {
      if (durationMs > 0) await awaitOutcome(null, durationMs);
    },
    handleEvent(event) {
      if (!pending?.command) return;
      if (pending.command.isResponse(event)) pending.settle(event);
      else if (event.type === 'error') pending.settle(null);
    },
    close() {
      isClosed = true;
      pending?.settle(null);
    },
  };
}
