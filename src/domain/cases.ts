import type { CheckTarget, ItemEvaluation } from './evaluateScan';
import { evaluateItem } from './evaluateScan';
import { sortByItemName } from './itemOrder';
import type { CheckRequest } from './planChecks';
import { toCheckRequest } from './planChecks';
import type { Item } from './records';
import type { RecordView } from './recordView';

export interface CaseContent {
  item: Item;
  /** 0 for a direct child. */
  depth: number;
}

/** Everything in the case, each nested case followed by its own contents. */
export function listCaseContents(view: RecordView, caseId: string, { isSorted = true } = {}): CaseContent[] {
  const contents: CaseContent[] = [];
  const addChildren = (parentId: string, depth: number): void => {
    const children = view.getCaseItems(parentId);
    for (const item of isSorted ? sortByItemName(children, (child) => child) : children) {
      // An item has one parent, so a cycle can only lead back to the root.
      if (item.id === caseId) continue;
      contents.push({ item, depth });
      addChildren(item.id, depth + 1);
    }
  };
  addChildren(caseId, 0);
  return contents;
}

export interface EvaluatedContent {
  evaluation: ItemEvaluation;
  depth: number;
}

export function evaluateCaseContents(
  view: RecordView,
  target: CheckTarget,
  caseId: string,
): EvaluatedContent[] {
  return listCaseContents(view, caseId).map(({ item, depth }) => ({
    evaluation: evaluateItem(view, target, item),
    depth,
  }));
}

/** A refused case opens only when something in it can be checked. */
export function shouldOpenCase(
  view: RecordView,
  target: CheckTarget,
  { kind, item }: ItemEvaluation,
): boolean {
  if (!item.isCase) return false;
  if (kind === 'accepted' || kind === 'alreadyChecked') return true;
  return evaluateCaseContents(view, target, item.id).some(({ evaluation }) => evaluation.kind === 'accepted');
}

/** A lost item starts unticked: the case's label does not show that it is inside. */
export function isTickedByDefault({ kind, item }: ItemEvaluation): boolean {
  return kind === 'accepted' && item.status !== 'lost';
}

/** The ticked rows, and the skipped ones so that the result lists them. A request would mark a lost item as found. */
export function getCaseRequests(
  evaluations: readonly ItemEvaluation[],
  isTicked: (evaluation: ItemEvaluation) => boolean,
): CheckRequest[] {
  return evaluations
    .filter((evaluation) =>
      evaluation.kind === 'accepted' ? isTicked(evaluation) : evaluation.item.status !== 'lost',
    )
    .map(({ item }) => toCheckRequest(item.id));
}
