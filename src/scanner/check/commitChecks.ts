import type { ActionContext, ActionPlan } from '../../domain/action';
import type { CheckTarget } from '../../domain/evaluateScan';
import type { CheckRequest, CheckResult, ScanResult } from '../../domain/planChecks';
import { planChecks, planScan } from '../../domain/planChecks';
import type { CodeRead, ReadMethod, ScanTarget } from '../../shared/scanTypes';
import type { ValueWrite } from '../../store/storedValues';
import { createValueWrite } from '../../store/storedValues';
import type { Session } from '../../sync/session';
import { DISPATCH_DRAFT, toCheckTarget } from './dispatchDraft';
import { createUndoWrites } from './undoHistory';

export function getCheckTarget(session: Session, target: ScanTarget): CheckTarget {
  return toCheckTarget(session.view, target, session.values.get(DISPATCH_DRAFT));
}

function createDraftWrites(session: Session, { checked }: CheckResult, method: ReadMethod): ValueWrite[] {
  if (checked.length === 0) return [];
  const addedEntries = checked.map(({ item }) => ({ itemId: item.id, method }));
  return [createValueWrite(DISPATCH_DRAFT, [...addedEntries, ...session.values.get(DISPATCH_DRAFT)])];
}

/** The scans commit in one transaction with the draft or the undo history. */
function commitPlan<Result extends CheckResult>(
  session: Session,
  target: ScanTarget,
  method: ReadMethod,
  plan: (context: ActionContext, checkTarget: CheckTarget) => ActionPlan<Result>,
): Promise<Result> {
  return session.runAction(
    (context) => plan(context, getCheckTarget(session, target)),
    (result) =>
      target.kind === 'dispatchDraft'
        ? createDraftWrites(session, result, method)
        : createUndoWrites(session.values, result.undoEntries),
  );
}

export function commitScan(session: Session, target: ScanTarget, read: CodeRead): Promise<ScanResult> {
  return commitPlan(session, target, read.method, (context, checkTarget) =>
    planScan(context, checkTarget, read),
  );
}

export function commitChecks(
  session: Session,
  target: ScanTarget,
  requests: readonly CheckRequest[],
  method: ReadMethod,
): Promise<CheckResult> {
  return commitPlan(session, target, method, (context, checkTarget) =>
    planChecks(context, checkTarget, requests, method),
  );
}
