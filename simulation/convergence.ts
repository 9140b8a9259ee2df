import type { Phone } from './phone';
import { listDifferences, takePullSnapshot, takeViewSnapshot } from './snapshots';
import { drainNetwork, settleWork, startUserAction, type World } from './world';

/** Longer than the longest backoff. */
const RETRY_WAIT_MS = 31_000;
const PREDICTION_COUNT = 6;
/** The fields that the phone derives in the same way as the server. Times can differ by the clock offset. */
const DERIVED_FIELDS = ['stage', 'status', 'qrCode', 'result', 'markedBy'];

function checkUploaded({ ledger }: World, phone: Phone): void {
  const { pendingUploadCount, failure } = phone.session.status.getState();
  if (pendingUploadCount > 0) {
    ledger.violations.push(
      `${phone.name} is left with ${pendingUploadCount} uploads and failure=${failure}.`,
    );
  }
  phone.readAttentionEntries();
}

async function checkView(world: World, phone: Phone, moment: string): Promise<void> {
  const expected = takePullSnapshot(await world.server.pullAllPages(phone.account.credentials.token));
  const differences = listDifferences(takeViewSnapshot(phone.session.view), expected);
  world.ledger.violations.push(
    ...differences.map((text) => `${phone.name} differs from a fresh pull ${moment}: ${text}`),
  );
}

/** Calls `visit` for each user of `phone`: first the current one in the running app, then each other. */
async function visitAccounts(world: World, phone: Phone, visit: () => void | Promise<void>): Promise<void> {
  const otherAccounts = [...phone.accounts.values()].filter((account) => account !== phone.account);
  await visit();
  for (const { credentials } of otherAccounts) {
    await phone.launch(credentials);
    await drainNetwork(world);
    await visit();
  }
}

/** Ends the faults. Users only sign in again, so the phones must upload by themselves. */
export async function uploadOutboxes(world: World): Promise<void> {
  world.canFail = false;
  for (const phone of world.phones) {
    if (phone.isKilled) await phone.launch();
    phone.services.network.set(true);
  }
  await drainNetwork(world);
  for (const { session, account } of world.phones) {
    if (session.status.getState().isSessionExpired) session.renew(account.credentials);
  }
  await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);
  await drainNetwork(world);
  for (const phone of world.phones) await visitAccounts(world, phone, () => checkUploaded(world, phone));
}

/** Each phone equals a fresh pull, on screen and in its storage. */
export async function checkPhones(world: World): Promise<void> {
  for (const phone of world.phones) {
    await visitAccounts(world, phone, async () => {
      void phone.session.syncNow();
      await drainNetwork(world);
      await checkView(world, phone, 'on screen');
      phone.services.network.set(false);
      await phone.launch();
      await checkView(world, phone, 'after an offline restart');
      phone.services.network.set(true);
    });
    phone.kill();
  }
}

/** With no other writer, what a phone shows after an action is what the server then derives. */
export async function checkPredictions(world: World): Promise<void> {
  const phone = world.random.pickOne(world.phones);
  if (!phone) return;
  // An Undo cannot know of a colleague's simultaneous scan, so only actions from here on may be undone.
  phone.account.lastUndoEntries = [];
  void phone.session.syncNow();
  await drainNetwork(world);
  for (let count = 0; count < PREDICTION_COUNT; count++) {
    await startUserAction(world, phone);
    await settleWork();
    const predicted = takeViewSnapshot(phone.session.view);
    await drainNetwork(world);
    const differences = listDifferences(predicted, takeViewSnapshot(phone.session.view), DERIVED_FIELDS);
    const { records } = world.ledger.actions.at(-1) ?? {};
    world.ledger.violations.push(
      ...differences.map((text) => `Wrong prediction for ${JSON.stringify(records)}: ${text}`),
    );
  }
  checkUploaded(world, phone);
}
