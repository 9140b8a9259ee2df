import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { PushRequest, PushResponse } from '../src/shared/api/types';
import type { ServerConnection, SocketHandlers } from '../src/shared/services/types';
import type { Ledger } from './ledger';
import type { Random } from './random';
import type { ReplayCheck } from './replayCheck';

/** Differs from every cursor, so a phone that receives it pulls. */
const CHANGE_MESSAGE = JSON.stringify({ version: -1 });

const FAULTS = [
  { weight: 70, name: 'none' },
  { weight: 12, name: 'slow response' },
  { weight: 3, name: 'lost request' },
  { weight: 5, name: 'lost response' },
  { weight: 3, name: 'timeout, then late arrival' },
  { weight: 3, name: 'repeated request' },
  { weight: 2, name: '500 after the commit', status: 500 },
  ...[401, 409, 413, 500, 503].map((status) => ({ weight: 1, name: `refusal with ${status}`, status })),
];

/** One leg of a request, which waits until the simulation delivers it. */
type Packet = (canFail: boolean) => void | Promise<void>;

export interface Network {
  connection: ServerConnection;
  getPacketCount(): number;
  deliverPacket(canFail: boolean): Promise<void>;
  /** Sends a live message to some phones. */
  announceChange(): void;
}

function createStatusError(config: InternalAxiosRequestConfig, status: number): AxiosError {
  const response = { status, statusText: '', headers: {}, config, data: '' };
  return new AxiosError('Injected status', AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

function parsePush(config: InternalAxiosRequestConfig): PushRequest | null {
  return config.url === '/sync/push' ? (JSON.parse(config.data as string) as PushRequest) : null;
}

/** The server must answer every request with success, since all of them are valid. */
function forwardRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  return getAdapter('http')({ ...config, signal: undefined, proxy: false }).catch((error: AxiosError) => {
    throw new Error(`${config.url} failed: ${error.message} ${String(error.response?.data)}`);
  });
}

/** Carries the phones' requests to the real server one at a time, in a seeded order and with seeded faults. */
export function createNetwork(
  baseUrl: string,
  random: Random,
  ledger: Ledger,
  checkReplay: ReplayCheck,
): Network {
  const packets: Packet[] = [];
  const sockets = new Set<SocketHandlers>();

  async function callServer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const push = parsePush(config);
    if (!push) return forwardRequest(config);
    const response = await checkReplay(push, () => forwardRequest(config));
    ledger.recordPush(push, JSON.parse(response.data as string) as PushResponse);
    return response;
  }

  function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    return new Promise((resolve, reject) => {
      const failWithCode = (code: string): void => reject(new AxiosError('Injected failure', code, config));
      const queueCopy = (): number => packets.push(async () => void (await callServer(config)));

      packets.push(async (canFail) => {
        const { name, status } = canFail ? random.pickWeighted(FAULTS) : { name: 'none', status: undefined };
        // A 413 for a single operation is final, and no proxy refuses one as small as these.
        const canSplit = (parsePush(config)?.operations.length ?? 0) > 1;
        const isPossible = status === 413 ? canSplit : status !== 409 || config.url === '/sync/push';
        if (!isPossible) return resolve(await callServer(config));
        ledger.log(`network: ${name}`, config.url);

        if (name === 'lost request') return failWithCode(AxiosError.ERR_NETWORK);
        if (name === 'timeout, then late arrival') {
          queueCopy();
          return failWithCode(AxiosError.ETIMEDOUT);
        }
        if (status && name.startsWith('refusal')) return reject(createStatusError(config, status));

        const response = await callServer(config);
        if (name === 'repeated request') queueCopy();
        if (status) reject(createStatusError(config, status));
        else if (name === 'lost response') failWithCode(AxiosError.ERR_NETWORK);
        else if (name === 'slow response') packets.push(() => resolve(response));
        else resolve(response);
      });
    });
  }

  return {
    connection: {
      baseUrl,
      httpAdapter: sendRequest,
      openSocket(_url, handlers) {
        sockets.add(handlers);
        return { send: () => undefined, close: () => sockets.delete(handlers) };
      },
    },
    getPacketCount: () => packets.length,
    async deliverPacket(canFail) {
      const [packet] = packets.splice(random.getInteger(0, packets.length - 1), 1);
      await packet?.(canFail);
    },
    announceChange: () =>
      random.pickSome([...sockets], 0.7).forEach((socket) => socket.onMessage(CHANGE_MESSAGE)),
  };
}
