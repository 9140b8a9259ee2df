import type { ReactElement, ReactNode } from 'react';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineEntry } from '../../domain/lineGroups';
import type { Event } from '../../domain/records';
import { useScanCheck } from '../../scanner/check/useScanCheck';
import { CameraSummary } from '../../scanner/input/CameraSummary';
import { ScannerLayout } from '../../scanner/input/ScannerLayout';
import { SearchField } from '../../shared/components/SearchField';
import { useAndroidBack } from '../../shared/hooks/useAndroidBack';
import type { CheckStage } from '../../shared/scanTypes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecord } from '../../sync/hooks';
import { CheckHeader } from './CheckHeader';
import { styles } from './CheckLayout.styles';
import { LineDetailsSheet } from './LineDetailsSheet';
import { StageListContext } from './StageListContext';
import { StageTabs } from './StageTabs';
import { useStageProgress } from './useStageProgress';

interface CheckLayoutProps {
  event: Event;
  stage: CheckStage;
  onSelectStage: (stage: CheckStage) => void;
  onBack: () => void;
  children: ReactNode;
}

function StageSummary({ eventId, stage }: { eventId: string; stage: CheckStage }): ReactElement {
  const { summary, ratio } = useStageProgress(eventId, stage);
  return <CameraSummary text={summary} progress={ratio} />;
}

/**
 * What the three tabs share: the scanner, the header, the search and the line details. A scan does not render it,
 * because each part that shows a count reads the records itself.
 */
export function CheckLayout({
  event,
  stage,
  onSelectStage,
  onBack,
  children,
}: CheckLayoutProps): ReactElement {
  const eventId = event.id;
  const { t } = useTranslation('materialCheck');
  const target = useMemo(() => ({ kind: 'event', eventId, stage }) as const, [eventId, stage]);
  const scanCheck = useScanCheck(target);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedLine = useRecord((view) =>
    selectedItemId === null ? undefined : view.getLine(eventId, selectedItemId),
  );
  const selectLine = useCallback(({ line }: LineEntry) => setSelectedItemId(line.itemId), []);
  useAndroidBack(query !== null, () => setQuery(null));

  const { clearFeedback } = scanCheck.scannerProps.scanFeedback;
  const selectStage = useCallback(
    (nextStage: CheckStage) => {
      // A prompt that is still open would act on the previous stage.
      clearFeedback();
      onSelectStage(nextStage);
    },
    [clearFeedback, onSelectStage],
  );
  const listState = useMemo(
    () => ({
      eventId,
      stage,
      query: query?.trim() ?? '',
      onSelectLine: selectLine,
      onSelectStage: selectStage,
    }),
    [eventId, stage, query, selectLine, selectStage],
  );

  return (
    <ScannerLayout
      {...scanCheck.scannerProps}
      title={event.name}
      summary={<StageSummary eventId={eventId} stage={stage} />}
      isPaused={selectedLine !== undefined}
      header={
        <CheckHeader
          title={event.name}
          stage={stage}
          eventId={eventId}
          isSearchOpen={query !== null}
          onToggleSearch={() => setQuery(query === null ? '' : null)}
          onBack={onBack}
        />
      }
      footer={<StageTabs eventId={eventId} stage={stage} onSelect={selectStage} />}
    >
      <SyncBanner />
      {query !== null && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('search.placeholder')}
          />
        </View>
      )}
      <StageListContext value={listState}>{children}</StageListContext>
      {selectedLine && (
        <LineDetailsSheet
          line={selectedLine}
          target={target}
          scanCheck={scanCheck}
          onClose={() => setSelectedItemId(null)}
        />
      )}
    </ScannerLayout>
  );
}
