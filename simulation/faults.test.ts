import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkPhones, checkPredictions, uploadOutboxes } from './convergence';
import { runFaultPhase } from './faultPhase';
import { createLedger } from './ledger';
import { createRandom } from './random';
import { startRealServer, type RealServer } from './realServer';
import { checkServer } from './serverChecks';
import { createWorld } from './world';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const eventCounts = new Map<string, number>();
let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(async () => {
  await server.stop();
  const lines = [...eventCounts].sort().map(([name, count]) => `${String(count).padStart(7)}  ${name}\n`);
  process.stdout.write(lines.join(''));
});

// Only the app's timers are fake. The server shares the real clock, and sockets need the real event loop.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each(seeds)('loses nothing and converges with seed %i', async (seed) => {
  const random = createRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(createRandom(-seed).getFraction);
  const ledger = createLedger(eventCounts);
  const world = await createWorld(server, random, ledger);

  try {
    await runFaultPhase(world);
    await uploadOutboxes(world);
    await checkPredictions(world);
    await checkPhones(world);
    ledger.violations.push(...(await checkServer(server, world.company, ledger)));
  } catch (error) {
    ledger.violations.push(String(error instanceof Error ? error.stack : error));
  }

  if (ledger.violations.length > 0) {
    const tracePath = join(mkdtempSync(join(tmpdir(), 'roadcase-simulation-')), `seed-${seed}.log`);
    writeFileSync(tracePath, ledger.trace.join('\n'));
    ledger.violations.push(`Trace: ${tracePath}`);
  }
  expect([...new Set(ledger.violations)]).toEqual([]);
});
