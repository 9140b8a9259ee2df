import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineEntry } from '../../domain/lineGroups';
import { isStageComplete } from '../../domain/progress';
import type { CardListSection } from '../../shared/components/CardList';
import { CardList } from '../../shared/components/CardList';
import { LinkButton } from '../../shared/components/LinkButton';
import { NoResultsState } from '../../shared/components/NoResultsState';
import { useNow } from '../../shared/hooks/useNow';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { useSession } from '../../sync/SessionContext';
import { LineRow } from './LineRow';
import { NoLinesState } from './NoLinesState';
import { StageCompleteCard } from './StageCompleteCard';
import type { StageListState } from './StageListContext';
import { StageListContext } from './StageListContext';
import { useLineGroups } from './useLineGroups';
import { useStageCounts } from './useStageProgress';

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

function GroupedLines({ eventId, stage, query, onSelectLine, onSelectStage }: StageListState): ReactElement {
  const { t } = useTranslation('materialCheck');
  const session = useSession();
  const navigation = useNavigation();
  const nowMs = useNow();
  const groups = useLineGroups(eventId, stage, query);
  const counts = useStageCounts(eventId);
  const hasMissingItems = stage === 'return' && counts.loaded > 0;

  const sections = useMemo(() => {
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
  }, [groups, hasMissingItems, eventId, navigation, t]);

  const renderRow = useCallback(
    (entry: LineEntry) => <LineRow entry={entry} stage={stage} nowMs={nowMs} onPress={onSelectLine} />,
    [stage, nowMs, onSelectLine],
  );

  return (
    <CardList
      hasFooter
      sections={sections}
      getRowKey={({ line }) => line.id}
      renderRow={renderRow}
      onRefresh={session.syncNow}
      header={
        query === '' &&
        isStageComplete(counts, stage) && <StageCompleteCard stage={stage} onSelectStage={onSelectStage} />
      }
      empty={
        query !== '' ? <NoResultsState query={query} /> : <NoLinesState eventId={eventId} stage={stage} />
      }
    />
  );
}
