import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { evaluateCaseContents, getCaseRequests, isTickedByDefault } from '../../domain/cases';
import type { ItemEvaluation } from '../../domain/evaluateScan';
import { evaluateItem } from '../../domain/evaluateScan';
import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { RemovedState } from '../../shared/components/RemovedState';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import type { RootScreenProps } from '../../shared/routes';
import { useRecords } from '../../sync/hooks';
import { CaseRow } from './CaseRow';
import { useBulkCheck } from './useBulkCheck';
import { useCheckTarget } from './useCheckTarget';
import { useTargetLabel } from './useTargetLabel';

export function CaseViewScreen({ route, navigation }: RootScreenProps<'CaseView'>): ReactElement {
  const { target, caseId, method } = route.params;
  const { t } = useTranslation(['check', 'common']);
  const checkTarget = useCheckTarget(target);
  const targetLabel = useTargetLabel(target);
  const checkItems = useBulkCheck(target);
  const [ticksByItemId, setTicksByItemId] = useState<Record<string, boolean>>({});
  const caseItem = useRecords((view) => view.getItem(caseId), [caseId]);
  const caseEvaluation = useRecords(
    (view) => caseItem && evaluateItem(view, checkTarget, caseItem),
    [caseItem, checkTarget],
  );
  const contents = useRecords(
    (view) => evaluateCaseContents(view, checkTarget, caseId),
    [caseId, checkTarget],
  );

  const goBack = (): void => navigation.goBack();
  const header = (
    <Header title={t('case.title')} onBack={goBack}>
      <Text variant="rowTitle" color="onBrand" isCentered>
        {targetLabel}
      </Text>
    </Header>
  );
  if (!caseEvaluation) {
    return (
      <Screen header={header}>
        <RemovedState onBack={goBack} />
      </Screen>
    );
  }

  const isTicked = (evaluation: ItemEvaluation): boolean =>
    ticksByItemId[evaluation.item.id] ?? isTickedByDefault(evaluation);
  // The case's own line is still open when the user came from the list instead of a scan.
  const evaluations = [
    ...(caseEvaluation.kind === 'accepted' ? [caseEvaluation] : []),
    ...contents.map(({ evaluation }) => evaluation),
  ];
  const checkableItems = evaluations.filter(({ kind }) => kind === 'accepted');
  const tickedCount = checkableItems.filter(isTicked).length;

  async function checkTickedItems(): Promise<void> {
    if (await checkItems(getCaseRequests(evaluations, isTicked), method)) goBack();
  }

  const footer =
    checkableItems.length === 0 ? (
      <Button isFlexible label={t('common:actions.done')} onPress={goBack} />
    ) : (
      <Button
        isFlexible
        icon="check-all"
        label={
          tickedCount === checkableItems.length
            ? t('case.checkAll')
            : t('case.checkSome', { count: tickedCount })
        }
        isDisabled={tickedCount === 0}
        onPress={checkTickedItems}
      />
    );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <CardList
        hasFooter
        sections={[
          { key: 'case', rows: [{ evaluation: caseEvaluation, depth: 0 }] },
          { key: 'contents', title: t('case.contents'), count: contents.length, rows: contents },
        ]}
        getRowKey={({ evaluation }) => evaluation.item.id}
        renderRow={({ evaluation, depth }) => (
          <CaseRow
            evaluation={evaluation}
            target={target}
            isNested={depth > 0}
            isTicked={isTicked(evaluation)}
            onChange={(value) => setTicksByItemId((ticks) => ({ ...ticks, [evaluation.item.id]: value }))}
          />
        )}
        footer={
          contents.length === 0 && (
            <EmptyState
              icon="package-variant"
              title={t('case.emptyTitle')}
              message={t('case.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
