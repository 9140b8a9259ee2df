import { runBackOfficeEdit } from './backOffice';
import type { Phone } from './phone';
import { startUserAction, type World } from './world';

const STEP_COUNT = 220;
const HOUR_MS = 3_600_000;
/** Around one storage call, so that a step often lands between two. */
const MAX_STEP_MS = 8;
const MAX_PAUSE_MS = 5_000;

interface Step {
  weight: number;
  /** Steps that log more precise events themselves have none. */
  name?: string;
  run: (world: World, phone: Phone) => unknown;
}

function dismissAttentionEntry(_world: World, phone: Phone): void {
  const [id] = phone.readAttentionEntries();
  // The write can fail or be killed. The entry then stays, which the final checks accept.
  if (id) void Promise.allSettled([phone.session.dismissAttentionEntry(id)]);
}

const STEPS: Step[] = [
  { weight: 70, run: startUserAction },
  { weight: 70, run: ({ network }) => network.deliverPacket(true) },
  { weight: 4, run: ({ network }) => network.announceChange() },
  { weight: 6, run: ({ random }) => jest.advanceTimersByTimeAsync(random.getInteger(0, MAX_PAUSE_MS)) },
  {
    weight: 4,
    run: ({ server, company, random, ledger }) => runBackOfficeEdit(server, company, random, ledger),
  },
  { weight: 2, run: dismissAttentionEntry },
  {
    weight: 8,
    run: (_world, { session, account }) =>
      session.status.getState().isSessionExpired && session.renew(account.credentials),
  },
  { weight: 3, name: 'offline', run: (_world, phone) => phone.services.network.set(false) },
  { weight: 7, name: 'online', run: (_world, phone) => phone.services.network.set(true) },
  {
    weight: 2,
    name: 'background or foreground',
    run: (_world, { services }) => services.appState.set(!services.appState.get()),
  },
  { weight: 2, name: 'kill', run: (_world, phone) => phone.launch() },
  {
    weight: 1,
    name: 'another user',
    run: ({ company, random }, phone) => phone.launch(random.pickOne(company.credentials)),
  },
  {
    weight: 2,
    name: 'wrong clock',
    run: ({ random }, phone) => phone.services.clock.advance(random.getInteger(-48, 48) * HOUR_MS),
  },
];

/** Users act on every phone while the network, the disks and the clocks misbehave. */
export async function runFaultPhase(world: World): Promise<void> {
  const { random, ledger, phones } = world;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const phone = random.pickOne(phones);
    if (!phone) throw new Error('The world has no phone.');
    if (phone.isKilled) await phone.launch();
    const step = random.pickWeighted(STEPS);
    if (step.name) ledger.log(`phone: ${step.name}`, phone.name);
    await step.run(world, phone);
    await jest.advanceTimersByTimeAsync(random.getInteger(0, MAX_STEP_MS));
  }
}
