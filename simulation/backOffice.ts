import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { EVENT_REFERENCES, ITEM_CODES, NEW_CODES } from './company';
import type { Ledger } from './ledger';
import type { Random } from './random';
import type { Company, RealServer } from './realServer';

/** Runs one `roadcase` command. It may refuse, as it does to cancel an event with gear out. */
export async function runBackOfficeEdit(
  server: RealServer,
  company: Company,
  random: Random,
  ledger: Ledger,
): Promise<void> {
  const reference = random.pickOne(EVENT_REFERENCES) ?? '';

  async function runImport(kind: string, rows: string[]): ReturnType<RealServer['runCommand']> {
    const directory = await mkdtemp(join(tmpdir(), 'roadcase-simulation-'));
    const path = join(directory, 'import.csv');
    await writeFile(path, rows.join('\n'));
    return server.runCommand(company, 'import', kind, path).finally(() => rm(directory, { recursive: true }));
  }

  async function restoreEvent(): ReturnType<RealServer['runCommand']> {
    const events = await server.getRows<{ reference: string; isCancelled: boolean }>(company, 'events');
    const [cancelledReference] = events
      .flatMap((event) => (event.isCancelled ? [event.reference] : []))
      .sort();
    return server.runCommand(company, 'event', 'restore', cancelledReference ?? reference);
  }

  async function voidPunch(): ReturnType<RealServer['runCommand']> {
    const [punch] = await server.getRows<{ id: string }>(company, 'punches');
    return server.runCommand(
      company,
      'punch',
      'void',
      punch?.id ?? crypto.randomUUID(),
      '--reason',
      'A mistake',
    );
  }

  const itemRow = `Model ${random.getInteger(0, 2)},Audio,${random.pickOne([...ITEM_CODES.slice(1), ...NEW_CODES])}`;
  const lineRows = random.pickSome(ITEM_CODES, 0.6).map((code) => `${reference},${code}`);
  const { user } = random.pickOne(company.credentials) ?? {};
  const staffRow = `${user?.name},${user?.email},${random.pickOne(['lead', 'lead', 'warehouse', 'crew'])}`;
  const { name, run } = random.pickWeighted([
    { weight: 3, name: 'pick list', run: () => runImport('pick-list', ['event,code', ...lineRows]) },
    { weight: 2, name: 'item', run: () => runImport('items', ['name,category,qr_code', itemRow]) },
    { weight: 1, name: 'role', run: () => runImport('staff', ['name,email,role', staffRow]) },
    { weight: 2, name: 'cancel', run: () => server.runCommand(company, 'event', 'cancel', reference) },
    { weight: 2, name: 'restore', run: restoreEvent },
    { weight: 1, name: 'void punch', run: voidPunch },
    { weight: 1, name: 'sync reset', run: () => server.runCommand(company, 'sync', 'reset') },
  ]);
  const { exitCode, output } = await run();
  ledger.log(`back office: ${name}${exitCode === 0 ? '' : ' (refused)'}`, output.trim());
}
