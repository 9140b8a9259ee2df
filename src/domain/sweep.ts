import type { AcceptedItem, CheckTarget, SkippedItem } from './evaluateScan';
import { evaluateScan } from './evaluateScan';
import { sortByItemName } from './itemOrder';
import type { Job } from './jobs';
import type { CheckRequest } from './planChecks';
import { toCheckRequest } from './planChecks';
import { countStages, getProgress } from './progress';
import type { Item, User } from './records';
import type { RecordView } from './recordView';
import type { Swap } from './unlistedItems';
import { findSwaps } from './unlistedItems';

/** Why a tag may have been read from the shelf or the next truck. */
export type StrayReason = { kind: 'outOnOtherJob'; job: Job } | { kind: 'neverPicked' };

export interface SweepCandidate extends AcceptedItem {
  /** A row with a reason starts unticked. */
  strayReason: StrayReason | null;
}

export interface SweepPreview {
  /** Rows with a `strayReason` come first. */
  willCheck: SweepCandidate[];
  alreadyDone: SkippedItem[];
  /** Not in this event, or not on this dispatch. */
  notListed: SkippedItem[];
  /** Blocked or not dispatched. */
  refused: SkippedItem[];
  unknownCodes: string[];
  /** The items of `notListed` that this user can swap in. */
  swaps: Swap[];
}

const GROUPS_BY_KIND = {
  alreadyChecked: 'alreadyDone',
  notOut: 'alreadyDone',
  notInEvent: 'notListed',
  notOnDispatch: 'notListed',
  blocked: 'refused',
  notDispatched: 'refused',
} as const;

function findStrayReason(view: RecordView, target: CheckTarget, accepted: AcceptedItem): StrayReason | null {
  if (target.kind === 'anyReturn') return null;
  const [job] = accepted.returnsFrom;
  if (job) return { kind: 'outOnOtherJob', job };
  if (target.kind !== 'event' || target.stage !== 'load') return null;

  const hasPickedLines = getProgress(countStages(view.getEventLines(target.eventId)), 'pick').doneCount > 0;
  const isPending = view.getLine(target.eventId, accepted.item.id)?.stage === 'pending';
  return isPending && hasPickedLines ? { kind: 'neverPicked' } : null;
}

/** Groups the tags of a sweep. A case's tag counts for the case alone. */
export function previewSweep(
  view: RecordView,
  user: User,
  target: CheckTarget,
  epcs: readonly string[],
): SweepPreview {
  const evaluations = epcs.map((code) => evaluateScan(view, target, { code, method: 'rfid_sweep' }));
  const unknownCodes = evaluations.flatMap((evaluation) =>
    evaluation.kind === 'unknown' ? evaluation.read.code : [],
  );
  const itemEvaluations = evaluations.filter((evaluation) => evaluation.kind !== 'unknown');

  const preview: SweepPreview = {
    willCheck: [],
    alreadyDone: [],
    notListed: [],
    refused: [],
    unknownCodes,
    swaps: [],
  };
  const strays: SweepCandidate[] = [];
  const presentItemIds = new Set<string>();
  for (const evaluation of sortByItemName(itemEvaluations, ({ item }) => item)) {
    if (evaluation.kind !== 'blocked') presentItemIds.add(evaluation.item.id);
    if (evaluation.kind === 'accepted') {
      const strayReason = findStrayReason(view, target, evaluation);
      (strayReason ? strays : preview.willCheck).push({ ...evaluation, strayReason });
    } else {
      preview[GROUPS_BY_KIND[evaluation.kind]].push(evaluation);
    }
  }
  const unlistedItems = preview.notListed.map(({ item }) => item);
  return {
    ...preview,
    willCheck: [...strays, ...preview.willCheck],
    swaps: findSwaps(view, user, target, unlistedItems, presentItemIds),
  };
}

/** What Confirm passes to `planChecks`. Lost items of the other groups are included, to be recorded as found. */
export function getSweepRequests(
  preview: SweepPreview,
  tickedItemIds: Iterable<string>,
  swaps: readonly Swap[] = [],
): CheckRequest[] {
  const lostItems: Item[] = [...preview.alreadyDone, ...preview.notListed, ...preview.refused]
    .map(({ item }) => item)
    .filter((item) => item.status === 'lost');
  return [
    ...Array.from(tickedItemIds, toCheckRequest),
    ...lostItems.map((item) => toCheckRequest(item.id)),
    ...swaps.map(({ item, replacedItem }): CheckRequest => ({
      kind: 'swap',
      itemId: item.id,
      replacedItemId: replacedItem.id,
    })),
  ];
}
