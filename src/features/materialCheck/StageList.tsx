import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineEntry } from '../../domain/lineGroups';
import { groupLines } from '../../domain/lineGroups';
import { isStageComplete } from '../../domain/progress';
import type { CardListSection } from '../../shared/components/CardList';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { LinkButton } from '../../shared/components/LinkButton';
import { NoResultsState } from '../../shared/components/NoResultsState';
import { useNow } from '../../shared/hooks/useNow';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { useSession } from '../../sync/SessionContext';
import { LineRow } from './LineRow';
import { StageCompleteCard } from './StageCompleteCard';
import type { StageListState } from './StageListContext';
import { StageListContext } from './StageListContext';
import { useMatchingLines } from './useMatchingLines';

const GROUP_TONES = [
  ['pending', 'warning'],
  ['checked', 'success'],
  ['returned', 'info'],
] as const;

/** One tab. Only the selected tab holds a list, so a scan regroups the lines once. */
export function StageList(): ReactElement | null {
  const state = useRequiredContext(StageListContext);
  return useRoute().name === state.stage ? <GroupedLines {...state} /> : null;
}

function GroupedLines({
  eventId,
  stage,
  lines,
  counts,
  query,
  onSelectLine,
  onSelectStage,
}: StageListState): ReactElement {
  const { t } = useTranslation('materialCheck');
  const session = useSession();
  const navigation = useNavigation();
  const nowMs = useNow();
  const matchingLines = useMatchingLines(lines, query);
  const hasMissingItems = stage === 'return' && counts.loaded > 0;

  const sections = useMemo(() => {
    const groups = groupLines(matchingLines, stage);
    const missingItemsLink = hasMissingItems && (
      <LinkButton
        label={t('missing.title')}
        onPress={() => navigation.navigate('MissingItems', { eventId })}
      />
    );
    return GROUP_TONES.map(([name, tone]): CardListSection<LineEntry> => ({
      key: name,
      title: t(`groups.${name}`),
      count: groups[name].length,
      tone,
      rows: groups[name],
      right: name === 'pending' && missingItemsLink,
    }));
  }, [matchingLines, stage, hasMissingItems, eventId, navigation, t]);

  return (
    <CardList
      hasFooter
      sections={sections}
      getRowKey={({ line }) => line.id}
      renderRow={(entry) => <LineRow entry={entry} stage={stage} nowMs={nowMs} onPress={onSelectLine} />}
      onRefresh={session.syncNow}
      header={
        query === '' &&
        isStageComplete(counts, stage) && <StageCompleteCard stage={stage} onSelectStage={onSelectStage} />
      }
      empty={
        lines.byName.length > 0 ? (
          <NoResultsState query={query} />
        ) : (
          <EmptyState icon="clipboard-text-outline" title={t('empty.title')} message={t('empty.message')} />
        )
      }
    />
  );
}
