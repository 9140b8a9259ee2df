import type { TFunction } from 'i18next';

import type { AcceptedItem, SkippedItem } from '../../domain/evaluateScan';
import type { Job } from '../../domain/jobs';
import { getJobName } from '../../domain/jobs';
import type { CheckResult } from '../../domain/planChecks';
import type { Item } from '../../domain/records';
import type { RecordView } from '../../domain/recordView';
import { LINE_STAGES } from '../../domain/stages';
import type { ScanTarget } from '../../shared/scanTypes';

export type CheckTranslator = TFunction<['check', 'common']>;

const MAX_LISTED_NAME_COUNT = 3;

export function describeSkip(t: CheckTranslator, skipped: SkippedItem): string {
  return skipped.kind === 'blocked' ? t(`common:itemStatus.${skipped.status}`) : t(`skip.${skipped.kind}`);
}

/** What a check against `target` makes of an item. */
export function getOutcome(target: ScanTarget): 'picked' | 'loaded' | 'returned' | 'added' {
  if (target.kind === 'event') return LINE_STAGES[target.stage];
  return target.kind === 'dispatchDraft' ? 'added' : 'returned';
}

export function describeOutcome(t: CheckTranslator, target: ScanTarget): string {
  const outcome = getOutcome(target);
  return outcome === 'added' ? t('added') : t(`common:lineStage.${outcome}`);
}

/** Says for each of `jobs` whether it has the item out or has only picked it. */
export function describeConflicts(
  t: CheckTranslator,
  view: RecordView,
  item: Item,
  jobs: readonly Job[],
): string[] {
  return jobs.map((job) => {
    const isOnlyPicked = job.kind === 'event' && view.getLine(job.event.id, item.id)?.stage === 'picked';
    return t(isOnlyPicked ? 'pickedFor' : 'outOn', { job: getJobName(job) });
  });
}

/** One line per other job that the checked items came from or are needed on. */
export function describeOtherJobs(
  t: CheckTranslator,
  view: RecordView,
  target: ScanTarget,
  checked: readonly AcceptedItem[],
): string[] {
  const key = target.kind === 'event' ? 'movedFrom' : target.kind === 'anyReturn' ? 'returnedFrom' : 'outOn';
  const lines = checked.flatMap(({ item, returnsFrom, conflictingJobs }) => [
    ...returnsFrom.map((job) => t(key, { job: getJobName(job) })),
    ...describeConflicts(t, view, item, conflictingJobs),
  ]);
  return Array.from(new Set(lines));
}

function joinItemNames(t: CheckTranslator, items: readonly Item[]): string {
  const names = items
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((item) => item.name)
    .join(', ');
  const count = items.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('summary.moreNames', { names, count }) : names;
}

function isFurtherAlong(view: RecordView, target: ScanTarget, { kind, item }: SkippedItem): boolean {
  if (kind !== 'alreadyChecked' || target.kind !== 'event') return false;
  return view.getLine(target.eventId, item.id)?.stage !== LINE_STAGES[target.stage];
}

/** One line per reason, naming the items that were skipped for it. */
export function describeSkippedItems(
  t: CheckTranslator,
  view: RecordView,
  target: ScanTarget,
  skippedItems: CheckResult['skipped'],
): string[] {
  const itemsByReason = new Map<string, Item[]>();
  for (const skipped of skippedItems) {
    const reason = isFurtherAlong(view, target, skipped) ? t('skip.furtherAlong') : describeSkip(t, skipped);
    const items = itemsByReason.get(reason) ?? [];
    items.push(skipped.item);
    itemsByReason.set(reason, items);
  }
  return Array.from(itemsByReason, ([reason, items]) =>
    t('summary.skipped', { reason, names: joinItemNames(t, items) }),
  );
}
