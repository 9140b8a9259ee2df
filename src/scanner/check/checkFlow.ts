import { shouldOpenCase } from '../../domain/cases';
import type { ItemEvaluation } from '../../domain/evaluateScan';
import { getItemLabel } from '../../domain/itemText';
import type { CheckRequest, CheckResult } from '../../domain/planChecks';
import type { UndoEntry } from '../../domain/records';
import { planUndo } from '../../domain/undo';
import { getUnlistedOptions } from '../../domain/unlistedItems';
import type { RootRoutes } from '../../shared/routes';
import type { CodeRead, ReadMethod, ScanTarget } from '../../shared/scanTypes';
import type { Session } from '../../sync/session';
import type { ScanFeedback } from '../input/useScanFeedback';
import type { FeedbackContext } from './checkFeedback';
import {
  createAcceptedFeedback,
  createFailureFeedback,
  createSkippedFeedback,
  createSummaryFeedback,
  createUnknownFeedback,
  createUnlistedFeedback,
} from './checkFeedback';
import type { CheckTranslator } from './checkText';
import { commitChecks, commitScan, getCheckTarget } from './commitChecks';
import { removeFromDraft } from './dispatchDraft';

interface CheckFlowOptions {
  session: Session;
  t: CheckTranslator;
  showFeedback: (feedback: ScanFeedback) => void;
  openCase: (params: RootRoutes['CaseView']) => void;
  openCodeForm: (route: 'RegisterItem' | 'AttachLabel', read: CodeRead) => void;
}

/** No promise rejects: a failed write becomes an error prompt. */
export interface CheckFlow {
  checkRead: (target: ScanTarget, read: CodeRead) => Promise<void>;
  checkItem: (target: ScanTarget, request: CheckRequest, method: ReadMethod) => Promise<void>;
  undoEntries: (entries: readonly UndoEntry[]) => Promise<void>;
  showSummary: (target: ScanTarget, result: CheckResult) => void;
}

/** Takes each action through evaluation and commit, and only then to its cue and toast. */
export function createCheckFlow({
  session,
  t,
  showFeedback,
  openCase,
  openCodeForm,
}: CheckFlowOptions): CheckFlow {
  function showFailure(): void {
    showFeedback(createFailureFeedback(t));
  }

  function showUndone(itemIds: readonly string[]): void {
    const [itemId] = itemIds;
    if (itemId === undefined) {
      showFeedback({ cue: 'refusal', title: t('undo.tooLate'), detail: t('undo.tooLateDetail') });
      return;
    }
    const item = itemIds.length === 1 ? session.view.getItem(itemId) : undefined;
    const detail = item ? getItemLabel(item) : t('common:itemCount', { count: itemIds.length });
    showFeedback({ cue: 'repeat', tone: 'info', title: t('undo.done'), detail });
  }

  function undoEntries(entries: readonly UndoEntry[]): Promise<void> {
    return session
      .runAction((context) => planUndo(context, entries))
      .then((undoneEntries) => showUndone(undoneEntries.map((entry) => entry.itemId)), showFailure);
  }

  function undoResult(target: ScanTarget, result: CheckResult): Promise<void> {
    if (target.kind !== 'dispatchDraft') return undoEntries(result.undoEntries);
    const itemIds = result.checked.map(({ item }) => item.id);
    return removeFromDraft(session, itemIds).then(() => showUndone(itemIds), showFailure);
  }

  function createContext(target: ScanTarget, result: CheckResult): FeedbackContext {
    return { t, view: session.view, target, result, onUndo: () => void undoResult(target, result) };
  }

  function createItemFeedback(
    context: FeedbackContext,
    evaluation: ItemEvaluation,
    method: ReadMethod,
  ): ScanFeedback {
    if (evaluation.kind === 'accepted') return createAcceptedFeedback(context, evaluation);
    if (evaluation.kind !== 'notInEvent') return createSkippedFeedback(context, evaluation);

    const { item } = evaluation;
    const options = getUnlistedOptions(
      session.view,
      session.user,
      getCheckTarget(session, context.target),
      item,
    );
    return createUnlistedFeedback(
      context,
      item,
      options,
      (target, request) => void checkItem(target, request, method),
    );
  }

  function checkItem(target: ScanTarget, request: CheckRequest, method: ReadMethod): Promise<void> {
    return commitChecks(session, target, [request], method).then((result) => {
      const evaluation = result.checked[0] ?? result.skipped[0];
      if (evaluation) showFeedback(createItemFeedback(createContext(target, result), evaluation, method));
    }, showFailure);
  }

  function checkRead(target: ScanTarget, read: CodeRead): Promise<void> {
    return commitScan(session, target, read).then((result) => {
      const { evaluation } = result;
      if (evaluation.kind === 'unknown') {
        showFeedback(createUnknownFeedback(t, read, (route) => openCodeForm(route, read)));
        return;
      }
      showFeedback(createItemFeedback(createContext(target, result), evaluation, read.method));
      // The target of a large draft takes time to build.
      if (
        evaluation.item.isCase &&
        shouldOpenCase(session.view, getCheckTarget(session, target), evaluation)
      ) {
        openCase({ target, caseId: evaluation.item.id, method: read.method });
      }
    }, showFailure);
  }

  return {
    checkRead,
    checkItem,
    undoEntries,
    showSummary: (target, result) => showFeedback(createSummaryFeedback(createContext(target, result))),
  };
}
