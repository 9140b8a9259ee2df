import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayCode } from '../../domain/codes';
import type { ItemEvaluation } from '../../domain/evaluateScan';
import { CheckboxRow } from '../../shared/components/CheckboxRow';
import { Chip } from '../../shared/components/Chip';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { ListRow } from '../../shared/components/ListRow';
import type { ScanTarget } from '../../shared/scanTypes';
import { joinParts } from '../../shared/utils/joinText';
import { useSession } from '../../sync/SessionContext';
import { describeConflicts, describeOutcome, describeSkip } from './checkText';

interface CaseRowProps {
  evaluation: ItemEvaluation;
  target: ScanTarget;
  isNested: boolean;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
}

/** A checkbox for an item that can be checked; otherwise the reason why it is skipped. */
export function CaseRow({ evaluation, target, isNested, isTicked, onChange }: CaseRowProps): ReactElement {
  const { t } = useTranslation(['check', 'common']);
  const { view } = useSession();
  const { item } = evaluation;
  const parentCase = isNested && item.caseId ? view.getItem(item.caseId) : undefined;
  const isDone = evaluation.kind === 'alreadyChecked';
  const content = {
    testID: `case-row-${getDisplayCode(item) ?? item.id}`,
    title: item.name,
    subtitle: joinParts([
      getDisplayCode(item),
      parentCase && t('case.inside', { name: parentCase.name }),
      item.status === 'lost' && t('common:itemStatus.lost'),
      ...(evaluation.kind === 'accepted'
        ? describeConflicts(t, view, item, [...evaluation.returnsFrom, ...evaluation.conflictingJobs])
        : []),
    ]),
    left: <ItemIconTile item={item} tone={isDone ? 'success' : undefined} />,
  };

  switch (evaluation.kind) {
    case 'accepted':
      return <CheckboxRow {...content} isChecked={isTicked} onChange={onChange} />;
    case 'blocked':
      return <ListRow {...content} right={<ItemStatusChip status={evaluation.status} />} />;
    case 'alreadyChecked': {
      const line = target.kind === 'event' ? view.getLine(target.eventId, item.id) : undefined;
      const label = line ? t(`common:lineStage.${line.stage}`) : describeOutcome(t, target);
      return <ListRow {...content} right={<Chip label={label} tone="success" icon="check" />} />;
    }
    default:
      return <ListRow {...content} right={<Chip label={describeSkip(t, evaluation)} tone="warning" />} />;
  }
}
