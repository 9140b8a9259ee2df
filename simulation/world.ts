import { COMPANY_SPEC } from './company';
import type { Ledger } from './ledger';
import { createNetwork, type Network } from './network';
import { Phone } from './phone';
import type { Random } from './random';
import type { Company, RealServer } from './realServer';
import { createReplayCheck } from './replayCheck';
import { planUserAction, USER_ACTIONS } from './userActions';

/** Long enough for a chain of storage calls, and shorter than the first retry. */
const SETTLE_MS = 50;
const MAX_DRAIN_PACKET_COUNT = 500;

export interface World {
  server: RealServer;
  company: Company;
  random: Random;
  ledger: Ledger;
  network: Network;
  phones: Phone[];
  /** Whether the network and the disks inject faults. */
  canFail: boolean;
}

export const settleWork = (): Promise<void> => jest.advanceTimersByTimeAsync(SETTLE_MS);

/** Delivers every packet without a fault, until the phones send no more. */
export async function drainNetwork({ network }: World): Promise<void> {
  for (let packetCount = 0; packetCount < MAX_DRAIN_PACKET_COUNT; packetCount++) {
    await settleWork();
    if (network.getPacketCount() === 0) return;
    await network.deliverPacket(false);
  }
  throw new Error(`The phones are still sending after ${MAX_DRAIN_PACKET_COUNT} requests.`);
}

/** A new company with one phone for each user. Their first syncs are under way. */
export async function createWorld(server: RealServer, random: Random, ledger: Ledger): Promise<World> {
  const company = await server.createCompany(COMPANY_SPEC);
  const checkReplay = createReplayCheck(server, company.credentials[0]?.token ?? '', ledger);
  const network = createNetwork(server.baseUrl, random, ledger, checkReplay);
  const world: World = { server, company, random, ledger, network, phones: [], canFail: true };
  for (const [index, credentials] of company.credentials.entries()) {
    const phone = new Phone(`phone-${index + 1}`, network.connection, {
      random,
      ledger,
      canFail: () => world.canFail,
    });
    world.phones.push(phone);
    await phone.launch(credentials);
  }
  return world;
}

export async function startUserAction({ random, ledger }: World, phone: Phone): Promise<void> {
  const action = random.pickWeighted(USER_ACTIONS);
  const { account, services } = phone;
  services.photos.setPickCount(action.photoCount ?? 0);
  const pick = await services.photos.pickPhotos('library', action.photoCount ?? 0);
  const photoIds = pick.kind === 'picked' ? pick.photoIds : [];
  phone.startAction((context) => {
    const plan = planUserAction(action, { context, random, account, photoIds });
    if (plan.records) ledger.log(`action: ${action.name}`, phone.name);
    return plan;
  });
}
