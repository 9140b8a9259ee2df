import type { KeyValueStore, SyncServices } from '../src/shared/services/types';
import type { Ledger } from './ledger';
import type { Random } from './random';

const MAX_STORAGE_LATENCY_MS = 4;
const WRITE_FAILURE_PROBABILITY = 0.04;
const KILL_PROBABILITY = 0.015;

/** One run of the app. After `kill` it reaches neither the disk nor the network, and no call of it returns. */
export interface AppProcess {
  services: SyncServices;
  isKilled: boolean;
  kill(): void;
}

export interface ProcessEnvironment {
  random: Random;
  ledger: Ledger;
  canFail: () => boolean;
}

const waitForever = (): Promise<never> => new Promise(() => undefined);

export function startAppProcess(phoneServices: SyncServices, environment: ProcessEnvironment): AppProcess {
  const { random, ledger, canFail } = environment;

  async function passKillPoint(description: string): Promise<void> {
    if (!appProcess.isKilled && canFail() && random.hasChance(KILL_PROBABILITY)) {
      ledger.log(`phone: kill ${description}`);
      appProcess.kill();
    }
    if (appProcess.isKilled) await waitForever();
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, random.getInteger(0, MAX_STORAGE_LATENCY_MS)));
    await passKillPoint('before a write');
    if (canFail() && random.hasChance(WRITE_FAILURE_PROBABILITY)) {
      ledger.log('phone: failed write');
      throw new Error('Injected write failure');
    }
    await write();
    await passKillPoint('after a write');
  }

  function openStore(name: string): KeyValueStore {
    const store = phoneServices.openStore(name);
    return {
      ...store,
      setMany: (entries) => runWrite(() => store.setMany(entries)),
      removeMany: (keys) => runWrite(() => store.removeMany(keys)),
    };
  }

  const { server } = phoneServices;
  const appProcess: AppProcess = {
    services: {
      ...phoneServices,
      openStore,
      server: {
        ...server,
        httpAdapter: (config) => (appProcess.isKilled ? waitForever() : server.httpAdapter(config)),
      },
    },
    isKilled: false,
    kill() {
      appProcess.isKilled = true;
    },
  };
  return appProcess;
}
