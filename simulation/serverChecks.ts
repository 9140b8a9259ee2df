import { getLineId, type LineStage } from '../src/domain/records';
import { listRecords, type Ledger } from './ledger';
import type { Company, RealServer } from './realServer';
import { SCAN_RANKS, STAGE_RANKS } from './stageMonitor';

/** The pushed lists whose records each become a row with the same id. */
const TABLES_BY_LIST = {
  items: 'items',
  movements: 'movements',
  scanEvents: 'scanEvents',
  scanReversals: 'scanReversals',
  incidents: 'incidents',
  maintenanceOrders: 'orders',
  punches: 'punches',
  photos: 'photos',
};

interface LineRow {
  eventId: string;
  itemId: string;
  stage: LineStage;
  isRemoved: boolean;
}

interface ScanRow {
  eventId: string | null;
  itemId: string;
  stage: string;
  reversalId: string | null;
}

/** Every action that showed success was accepted once, under its own user, or is listed in Needs attention. */
function checkActions({ actions, acceptedOperations, listedOperations }: Ledger): string[] {
  const accepted = [...acceptedOperations.values()].flatMap(({ userId, operation }) =>
    listRecords(operation).map(({ text }) => userId + text),
  );
  const listed = new Set([...listedOperations.values()].flatMap(listRecords).map(({ text }) => text));
  return actions.flatMap(({ userId, records, outcome }) =>
    listRecords(records).flatMap(({ text }) => {
      const count = accepted.filter((entry) => entry === userId + text).length + Number(listed.has(text));
      const expectedCounts = { succeeded: [1], failed: [0], interrupted: [0, 1] }[outcome];
      return expectedCounts.includes(count)
        ? []
        : [`An action that ${outcome} is accepted or listed ${count} times: ${text}`];
    }),
  );
}

/** Every accepted record, and every photo of an accepted incident, is in the database. */
async function checkRows(server: RealServer, company: Company, ledger: Ledger): Promise<string[]> {
  const records = [...ledger.acceptedOperations.values()].flatMap(({ operation }) => [
    ...listRecords(operation),
    ...(operation.incidents ?? []).flatMap(({ photoIds = [] }) =>
      photoIds.map((id) => ({ list: 'photos', id })),
    ),
  ]);
  const violations: string[] = [];
  for (const [listName, table] of Object.entries(TABLES_BY_LIST)) {
    const rows = await server.getRows<{ id: string }>(company, table);
    for (const { id } of records.filter(({ list }) => list === listName)) {
      const rowCount = rows.filter((row) => row.id === id).length;
      if (rowCount !== 1) violations.push(`The database has ${rowCount} rows for ${listName} ${id}.`);
    }
  }
  return violations;
}

/** Every line with a scan that is not undone is on its list, at the furthest such scan. */
async function checkStages(server: RealServer, company: Company): Promise<string[]> {
  const ranks = new Map<string, number>();
  for (const { eventId, itemId, stage, reversalId } of await server.getRows<ScanRow>(company, 'scanEvents')) {
    const lineId = getLineId(eventId ?? '', itemId);
    if (reversalId === null) ranks.set(lineId, Math.max(ranks.get(lineId) ?? 0, SCAN_RANKS[stage] ?? 0));
  }
  return (await server.getRows<LineRow>(company, 'lines')).flatMap((line) => {
    const expectedRank = ranks.get(getLineId(line.eventId, line.itemId)) ?? 0;
    const rank = line.isRemoved ? 0 : STAGE_RANKS[line.stage];
    return rank === expectedRank
      ? []
      : [`The server's line ${JSON.stringify(line)} has scans of rank ${expectedRank}.`];
  });
}

export async function checkServer(server: RealServer, company: Company, ledger: Ledger): Promise<string[]> {
  return [
    ...checkActions(ledger),
    ...(await checkRows(server, company, ledger)),
    ...(await checkStages(server, company)),
  ];
}
