import { toTimestamp, type ActionContext, type ActionPlan } from '../src/domain/action';
import { planLeadMark, planMarkRestPresent, planSelfCheckIn } from '../src/domain/attendance';
import { listCaseContents } from '../src/domain/cases';
import { planSaveDispatch } from '../src/domain/dispatches';
import type { CheckTarget } from '../src/domain/evaluateScan';
import { planMarkFound, planReportIncident } from '../src/domain/incidents';
import { planCloseOrders } from '../src/domain/maintenance';
import { planReportLost } from '../src/domain/missingItems';
import {
  planChecks,
  planScan,
  toCheckRequest,
  type CheckRequest,
  type CheckResult,
} from '../src/domain/planChecks';
import { planLatePunchOut, planPunch } from '../src/domain/punches';
import type { Item } from '../src/domain/records';
import { planAttachCode, planRegisterItem } from '../src/domain/registration';
import { planUndo } from '../src/domain/undo';
import { findSwaps } from '../src/domain/unlistedItems';
import type { CheckStage } from '../src/shared/scanTypes';
import { ITEM_CODES, NEW_CODES } from './company';
import type { Account } from './phone';
import type { Random } from './random';

const DAY_MS = 86_400_000;
const STAGES: CheckStage[] = ['pick', 'pick', 'load', 'load', 'return'];
const NO_PLAN: ActionPlan<null> = { records: null, result: null };

/** What a user has in front of them. Ids are random, so every list is in an order that the seed alone decides. */
interface Scene {
  context: ActionContext;
  random: Random;
  account: Account;
  items: Item[];
  item: Item;
  eventId: string;
  target: CheckTarget;
  /** Photos that the user has taken, for an action with `photoCount`. */
  photoIds: string[];
}

export interface UserAction {
  name: string;
  weight: number;
  photoCount?: number;
  plan: (scene: Scene) => ActionPlan<unknown>;
}

function rememberUndo({ account }: Scene, plan: ActionPlan<CheckResult>): ActionPlan<unknown> {
  if (plan.result.undoEntries.length > 0) account.lastUndoEntries = plan.result.undoEntries;
  return plan;
}

const planRequests = (scene: Scene, requests: CheckRequest[], target = scene.target): ActionPlan<unknown> =>
  rememberUndo(scene, planChecks(scene.context, target, requests, 'rfid_sweep'));

const planSweep = (scene: Scene, target = scene.target): ActionPlan<unknown> =>
  planRequests(
    scene,
    scene.random.pickSome(scene.items, 0.3).map(({ id }) => toCheckRequest(id)),
    target,
  );

function planSingleScan(scene: Scene): ActionPlan<unknown> {
  const { context, random, items, eventId, target } = scene;
  const item = random.pickOne(items.filter(({ id }) => context.view.getLine(eventId, id)));
  return rememberUndo(scene, planScan(context, target, { code: item?.qrCode ?? 'UNKNOWN', method: 'qr' }));
}

function planCaseCheck(scene: Scene): ActionPlan<unknown> {
  const caseId = scene.items.find((item) => item.isCase)?.id ?? '';
  return planRequests(
    scene,
    listCaseContents(scene.context.view, caseId).map(({ item }) => toCheckRequest(item.id)),
  );
}

function planSwap(scene: Scene): ActionPlan<unknown> {
  const { context, items, item, eventId, target } = scene;
  const replacedItem = items.find(
    ({ id, name }) => name === item.name && context.view.getLine(eventId, id)?.stage === 'pending',
  );
  if (!replacedItem || findSwaps(context.view, context.user, target, [item]).length === 0) return NO_PLAN;
  return planRequests(scene, [{ kind: 'swap', itemId: item.id, replacedItemId: replacedItem.id }]);
}

/** Many items are registered in order to go on a list at once. */
function planAddition(scene: Scene): ActionPlan<unknown> {
  const newItem = scene.random.pickOne(
    scene.items.filter(({ qrCode }) => !ITEM_CODES.includes(qrCode ?? '')),
  );
  return planRequests(scene, [{ kind: 'add', itemId: (newItem ?? scene.item).id }]);
}

function planDispatch({ context, random, items }: Scene): ActionPlan<unknown> {
  return planSaveDispatch(context, {
    destination: `Studio ${random.getInteger(1000, 9999)}`,
    reason: '',
    expectedReturn: toTimestamp(context.nowMs + 2 * DAY_MS).slice(0, 'YYYY-MM-DD'.length),
    entries: random.pickSome(items, 0.15).map(({ id }) => ({ itemId: id, method: 'qr' })),
  });
}

function planDispatchReturn(scene: Scene): ActionPlan<unknown> {
  const movement = scene.random.pickOne(
    sortByText(scene.context.view.getMovements(), (row) => row.destination),
  );
  if (!movement) return NO_PLAN;
  const returnedItems = scene.random.pickSome(
    scene.items.filter(({ id }) => movement.itemIds.includes(id)),
    0.7,
  );
  const requests = returnedItems.map(({ id }) => toCheckRequest(id));
  return planRequests(scene, requests, { kind: 'movementReturn', movementId: movement.id });
}

function planIncident({ context, random, item, eventId, photoIds }: Scene): ActionPlan<unknown> {
  return planReportIncident(context, {
    itemId: item.id,
    eventId: random.hasChance(0.5) ? eventId : null,
    category: random.hasChance(0.3) ? 'loss' : 'damage',
    description: 'Reported during the show.',
    photoIds,
    sendToMaintenance: random.hasChance(0.5),
  });
}

function planMaintenanceReturn({ context, random, items }: Scene): ActionPlan<unknown> {
  const item = random.pickOne(items.filter(({ status }) => status === 'in_maintenance'));
  const orderIds = context.view.getItemOrders(item?.id ?? '').map((order) => order.id);
  return planCloseOrders(context, orderIds, random.hasChance(0.2) ? 'written_off' : 'repaired');
}

function planLostReport({ context, random, items, eventId }: Scene): ActionPlan<unknown> {
  const item = random.pickOne(
    items.filter(({ id }) => context.view.getLine(eventId, id)?.stage === 'loaded'),
  );
  return planReportLost(context, {
    eventId,
    itemId: item?.id ?? '',
    description: 'Not returned from the event.',
  });
}

function planAttendanceMark({ context, random, eventId }: Scene): ActionPlan<unknown> {
  const member = random.pickOne(sortByText(context.view.getCrew(), ({ name }) => name));
  return planLeadMark(context, eventId, member?.id ?? '', random.hasChance(0.5) ? 'late' : 'absent');
}

const pickNewCode = (random: Random): { code: string; codeType: 'qr' } => ({
  code: random.pickOne(NEW_CODES) ?? '',
  codeType: 'qr',
});

export const USER_ACTIONS: UserAction[] = [
  { name: 'scan', weight: 12, plan: planSingleScan },
  { name: 'sweep', weight: 2, plan: planSweep },
  { name: 'case', weight: 1, plan: planCaseCheck },
  { name: 'add anyway', weight: 4, plan: planAddition },
  { name: 'swap', weight: 4, plan: planSwap },
  { name: 'mixed return', weight: 1, plan: (scene) => planSweep(scene, { kind: 'anyReturn' }) },
  { name: 'undo', weight: 3, plan: ({ context, account }) => planUndo(context, account.lastUndoEntries) },
  { name: 'dispatch', weight: 2, plan: planDispatch },
  { name: 'dispatch return', weight: 3, plan: planDispatchReturn },
  { name: 'incident', weight: 1, plan: planIncident },
  { name: 'incident with photos', weight: 1, photoCount: 2, plan: planIncident },
  { name: 'maintenance return', weight: 2, plan: planMaintenanceReturn },
  { name: 'report lost', weight: 2, plan: planLostReport },
  {
    name: 'mark found',
    weight: 1,
    plan: ({ context, items }) =>
      planMarkFound(context, items.find(({ status }) => status === 'lost')?.id ?? '', 'manual'),
  },
  {
    name: 'register',
    weight: 3,
    plan: ({ context, random }) =>
      planRegisterItem(context, {
        name: 'Model 1',
        category: 'Audio',
        isCase: false,
        ...pickNewCode(random),
      }),
  },
  {
    name: 'attach label',
    weight: 1,
    plan: ({ context, random, item }) => planAttachCode(context, item.id, pickNewCode(random)),
  },
  {
    name: 'punch',
    weight: 3,
    plan: ({ context, random }) =>
      planPunch(context, {
        type: random.hasChance(0.6) ? 'in' : 'out',
        timeMs: context.nowMs,
        coordinates: null,
      }),
  },
  { name: 'late punch out', weight: 1, plan: ({ context }) => planLatePunchOut(context, context.nowMs) },
  { name: 'check in', weight: 1, plan: ({ context, eventId }) => planSelfCheckIn(context, eventId) },
  { name: 'mark attendance', weight: 2, plan: planAttendanceMark },
  { name: 'mark the rest', weight: 1, plan: ({ context, eventId }) => planMarkRestPresent(context, eventId) },
];

function sortByText<Row>(rows: readonly Row[], getText: (row: Row) => string): Row[] {
  return [...rows].sort((left, right) => getText(left).localeCompare(getText(right)));
}

export function planUserAction(
  action: UserAction,
  scene: Pick<Scene, 'context' | 'random' | 'account' | 'photoIds'>,
): ActionPlan<unknown> {
  const { context, random } = scene;
  const items = sortByText(context.view.getItems(), (item) => item.qrCode ?? '');
  const item = random.pickOne(items);
  const eventId = random.pickOne(sortByText(context.view.getEvents(), (event) => event.name))?.id;
  if (!item || !eventId) return NO_PLAN;
  const target: CheckTarget = { kind: 'event', eventId, stage: random.pickOne(STAGES) ?? 'pick' };
  return action.plan({ ...scene, items, item, eventId, target });
}
