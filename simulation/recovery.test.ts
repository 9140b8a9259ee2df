import { getAdapter } from 'axios';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import WebSocket from 'ws';

import { createFakeSyncServices } from '../dev/fakes/syncServices';
import { planChecks, planScan, toCheckRequest } from '../src/domain/planChecks';
import { planRegisterItem } from '../src/domain/registration';
import type { SessionResponse } from '../src/shared/api/types';
import type { ServerConnection } from '../src/shared/services/types';
import { createSession } from '../src/sync/createSession';
import type { Session } from '../src/sync/session';
import { startRealServer, type RealServer } from './realServer';
import { listDifferences, takePullSnapshot, takeViewSnapshot } from './snapshots';

const runProgram = promisify(execFile);

const CLOSE_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid()`;

let server: RealServer;
const sessions: Session[] = [];

beforeAll(async () => {
  server = await startRealServer();
});
afterEach(() => Promise.all(sessions.splice(0).map((session) => session.stop())));
afterAll(() => server.stop());

function connectToServer(): ServerConnection {
  return {
    baseUrl: server.baseUrl,
    httpAdapter: (config) => getAdapter('http')({ ...config, proxy: false }),
    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      socket.on('open', handlers.onOpen).on('close', handlers.onClose);
      socket.on('message', (data) => handlers.onMessage(String(data)));
      // A close event follows each error, and `ws` throws an error that has no listener.
      return socket.on('error', () => undefined);
    },
  };
}

async function startPhone(credentials: SessionResponse) {
  const services = createFakeSyncServices({ server: connectToServer() });
  const session = await createSession(services, { ...credentials, deviceId: crypto.randomUUID() });
  sessions.push(session);
  await session.syncNow();
  const target = { kind: 'event', eventId: session.view.getEvents()[0]!.id, stage: 'pick' } as const;
  return {
    services,
    session,
    target,
    scanCode: (code: string) =>
      session.runAction((context) => planScan(context, target, { code, method: 'qr' })),
    getPickedCodes: () =>
      session.view
        .getEventLines(target.eventId)
        .flatMap((line) => (line.stage === 'picked' ? [session.view.getItem(line.itemId)?.qrCode] : []))
        .sort(),
    listDifferences: async () =>
      listDifferences(
        takeViewSnapshot(session.view),
        takePullSnapshot(await server.pullAllPages(credentials.token)),
      ),
  };
}

async function startCompany(itemCount: number) {
  const codes = Array.from({ length: itemCount }, (_, index) => `ITEM-${index + 1}`);
  const company = await server.createCompany({
    users: ['Ana', 'Jo'].map((key) => ({ key, hasPassword: false })),
    items: codes.map((code) => ({ key: code, qrCode: code })),
    events: [{ key: 'concert', lines: codes.map((itemKey) => ({ itemKey })) }],
  });
  return {
    company,
    ana: await startPhone(company.credentials[0]!),
    jo: await startPhone(company.credentials[1]!),
  };
}

/** Resolves when a pull has made `isDone` true. Nothing here starts that pull. */
function waitForRecords(session: Session, isDone: () => boolean) {
  return new Promise<void>((resolve) => {
    if (isDone()) resolve();
    session.viewState.subscribe(() => isDone() && resolve());
  });
}

/** Dumps the database, and returns a function that restores the dump. */
async function backUpDatabase() {
  const directory = await mkdtemp(join(tmpdir(), 'roadcase-dump-'));
  const path = join(directory, 'database.dump');
  const databaseOption = `--dbname=${server.databaseUrl.replace('+psycopg', '')}`;
  await runProgram('pg_dump', [databaseOption, '--format=custom', `--file=${path}`]);
  return async () => {
    await runProgram('pg_restore', [databaseOption, '--clean', '--single-transaction', path]);
    // A restore is done with the server stopped, so none of its connections survives.
    await runProgram('psql', [databaseOption, `--command=${CLOSE_CONNECTIONS_SQL}`]);
    await rm(directory, { recursive: true });
  };
}

it('converges after a database restore and `sync reset`, and uploads the outbox that waited', async () => {
  const { company, ana, jo } = await startCompany(3);
  await ana.scanCode('ITEM-1');
  await ana.session.syncNow();
  const restoreDatabase = await backUpDatabase();
  await ana.scanCode('ITEM-2');
  await ana.session.runAction((context) =>
    planRegisterItem(context, {
      name: 'Mixer',
      category: 'Audio',
      isCase: false,
      code: 'NEW-1',
      codeType: 'qr',
    }),
  );
  await ana.session.syncNow();
  await jo.session.syncNow();
  for (const phone of [ana, jo]) phone.services.network.set(false);
  await jo.scanCode('ITEM-3');

  await restoreDatabase();
  expect(await server.runCommand(company, 'sync', 'reset')).toMatchObject({ exitCode: 0 });
  for (const phone of [jo, ana]) {
    phone.services.network.set(true);
    await phone.session.syncNow();
  }

  // What the server accepted after the dump is lost with the restore.
  for (const phone of [ana, jo]) {
    await waitForRecords(phone.session, () => phone.getPickedCodes().includes('ITEM-3'));
    expect(phone.getPickedCodes()).toEqual(['ITEM-1', 'ITEM-3']);
    expect(await phone.listDifferences()).toEqual([]);
  }
});

it("shows another phone's sweep of 2,100 items through the live socket", async () => {
  const { ana, jo } = await startCompany(2100);

  await ana.session.runAction((context) =>
    planChecks(
      context,
      ana.target,
      context.view.getItems().map(({ id }) => toCheckRequest(id)),
      'rfid_sweep',
    ),
  );
  await waitForRecords(jo.session, () => jo.getPickedCodes().length === 2100);

  expect(await jo.listDifferences()).toEqual([]);
});
