import { getDisplayCode } from '../../domain/codes';
import type { AcceptedItem, SkippedItem } from '../../domain/evaluateScan';
import { getCodeOrName, getItemLabel } from '../../domain/itemText';
import { getJobName } from '../../domain/jobs';
import type { CheckRequest, CheckResult } from '../../domain/planChecks';
import { toCheckRequest } from '../../domain/planChecks';
import type { Item } from '../../domain/records';
import type { RecordView } from '../../domain/recordView';
import type { UnlistedOptions } from '../../domain/unlistedItems';
import type { LabelledAction } from '../../shared/components/LinkButton';
import type { CodeRead, ScanTarget } from '../../shared/scanTypes';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import type { ScanFeedback } from '../input/useScanFeedback';
import type { CheckTranslator } from './checkText';
import {
  describeOtherJobs,
  describeOutcome,
  describeSkip,
  describeSkippedItems,
  getOutcome,
} from './checkText';

export interface FeedbackContext {
  t: CheckTranslator;
  view: RecordView;
  target: ScanTarget;
  result: CheckResult;
  onUndo: () => void;
}

/** Pressing any action clears the prompt, so a dismissal has nothing left to do. */
function createDismissAction(label: string): LabelledAction {
  return { label, onPress: () => undefined };
}

export function createFailureFeedback(t: CheckTranslator): ScanFeedback {
  return {
    cue: 'refusal',
    title: t('saveFailed.title'),
    detail: t('saveFailed.detail'),
    actions: [createDismissAction(t('common:actions.ok'))],
    isPersistent: true,
  };
}

export function createUnknownFeedback(
  t: CheckTranslator,
  read: CodeRead,
  onOpenForm: (route: 'RegisterItem' | 'AttachLabel') => void,
): ScanFeedback {
  return {
    cue: 'refusal',
    title: t('unknown.title'),
    detail: read.code,
    actions: [
      { label: t('unknown.register'), onPress: () => onOpenForm('RegisterItem') },
      { label: t('unknown.attach'), onPress: () => onOpenForm('AttachLabel') },
      createDismissAction(t('unlisted.ignore')),
    ],
    isPersistent: true,
  };
}

export function createAcceptedFeedback(context: FeedbackContext, accepted: AcceptedItem): ScanFeedback {
  const { t, view, target, result } = context;
  const replacedLine = result.undoEntries[0]?.replacedLine;
  const replacedItem = replacedLine && view.getItem(replacedLine.itemId);
  return {
    cue: 'success',
    tone: accepted.conflictingJobs.length > 0 ? 'warning' : undefined,
    title: accepted.item.name,
    detail: joinLines([
      joinParts([describeOutcome(t, target), getDisplayCode(accepted.item)]),
      replacedItem && t('swappedFor', { code: getCodeOrName(replacedItem) }),
      result.foundItems.length > 0 && t('found'),
      ...describeOtherJobs(t, view, target, [accepted]),
    ]),
    actions: [{ label: t('common:actions.undo'), onPress: context.onUndo }],
  };
}

export function createSkippedFeedback({ t, result }: FeedbackContext, skipped: SkippedItem): ScanFeedback {
  const title = describeSkip(t, skipped);
  const item = getItemLabel(skipped.item);
  if (skipped.kind === 'blocked') {
    const actions = [createDismissAction(t('common:actions.ok'))];
    return { cue: 'refusal', title, detail: t('blockedDetail', { item }), actions, isPersistent: true };
  }
  const isRepeat = skipped.kind === 'alreadyChecked' || skipped.kind === 'notOut';
  const detail = joinLines([item, result.foundItems.length > 0 && t('found')]);
  return { cue: isRepeat ? 'repeat' : 'refusal', title, detail };
}

export function createUnlistedFeedback(
  context: FeedbackContext,
  item: Item,
  { canAdd, swap, openJobs }: UnlistedOptions,
  onCheck: (target: ScanTarget, request: CheckRequest) => void,
): ScanFeedback {
  const { t, target } = context;
  const actions: LabelledAction[] = [];
  if (swap) {
    const { replacedItem } = swap;
    actions.push({
      label: t('unlisted.swap', { code: getCodeOrName(replacedItem) }),
      onPress: () => onCheck(target, { kind: 'swap', itemId: item.id, replacedItemId: replacedItem.id }),
    });
  }
  if (canAdd) {
    actions.push({
      label: t('unlisted.add'),
      onPress: () => onCheck(target, { kind: 'add', itemId: item.id }),
    });
  }
  if (openJobs.length > 0) {
    const onPress = (): void => onCheck({ kind: 'anyReturn' }, toCheckRequest(item.id));
    actions.push({ label: t('unlisted.returnThere'), onPress });
  }

  const feedback = createSkippedFeedback(context, { kind: 'notInEvent', item });
  return {
    ...feedback,
    detail: joinLines([feedback.detail, ...openJobs.map((job) => t('outOn', { job: getJobName(job) }))]),
    actions: [...actions, createDismissAction(t('unlisted.ignore'))],
    isPersistent: true,
  };
}

/** The result of a case's contents or a sweep. It stays on screen when it lists skipped items. */
export function createSummaryFeedback({ t, view, target, result, onUndo }: FeedbackContext): ScanFeedback {
  const { checked, skipped, foundItems } = result;
  const detail = joinLines([
    ...describeSkippedItems(t, view, target, skipped),
    foundItems.length > 0 && t('foundCount', { count: foundItems.length }),
    ...describeOtherJobs(t, view, target, checked),
  ]);
  if (checked.length === 0) return { cue: 'repeat', title: t('summary.nothing'), detail };

  const undoAction = { label: t('common:actions.undo'), onPress: onUndo };
  const isPersistent = skipped.length > 0;
  return {
    cue: 'success',
    title: t(`summary.${getOutcome(target)}`, { count: checked.length }),
    detail,
    actions: isPersistent ? [undoAction, createDismissAction(t('common:actions.ok'))] : [undoAction],
    isPersistent,
  };
}
