import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecentReturns } from '../../domain/recentReturns';
import { listUndoEntries } from '../../scanner/check/undoHistory';
import { useScanCheck } from '../../scanner/check/useScanCheck';
import { CameraSummary } from '../../scanner/input/CameraSummary';
import { ScannerLayout } from '../../scanner/input/ScannerLayout';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Text } from '../../shared/components/Text';
import type { ScanTarget } from '../../shared/scanTypes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useViewState } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { RecentReturnList } from './RecentReturnList';
import { useLookUp } from './useLookUp';

type ScanPurpose = 'lookUp' | 'return';

const RETURN_TARGET: ScanTarget = { kind: 'anyReturn' };

export function ScanScreen(): ReactElement {
  const { t } = useTranslation(['scan', 'check']);
  const session = useSession();
  const viewState = useViewState();
  const [purpose, setPurpose] = useState<ScanPurpose>('lookUp');
  const { scannerProps, undoEntry } = useScanCheck(RETURN_TARGET);
  const { scanFeedback } = scannerProps;
  const lookUp = useLookUp(scanFeedback);
  const isReturning = purpose === 'return';
  const returns = useMemo(() => {
    const undoEntries = isReturning ? listUndoEntries(session.values) : [];
    return listRecentReturns(viewState.view, session.user.id, undoEntries, session.getNowMs());
  }, [isReturning, session, viewState]);

  function selectPurpose(nextPurpose: ScanPurpose): void {
    // A prompt that is still open would act for the previous purpose.
    scanFeedback.clearFeedback();
    setPurpose(nextPurpose);
  }

  const hasReturns = returns.length > 0;
  const summary = hasReturns ? t('return.count', { count: returns.length }) : t(`${purpose}.hint`);
  const title = t(isReturning ? 'check:target.anyReturn' : 'lookUp.title');
  return (
    <ScannerLayout
      hasTabBar
      initialMode="camera"
      title={title}
      header={
        <Header title={title}>
          {hasReturns && (
            <Text variant="section" color="onBrand" isCentered>
              {summary}
            </Text>
          )}
        </Header>
      }
      summary={<CameraSummary text={summary} />}
      scanFeedback={scanFeedback}
      onRead={isReturning ? scannerProps.onRead : lookUp}
      onSweep={isReturning ? scannerProps.onSweep : undefined}
      isCameraExpanded={!hasReturns}
      footer={
        <SegmentedControl
          accessibilityLabel={t('purpose')}
          options={[
            { value: 'lookUp', label: t('lookUp.mode'), icon: 'magnify' },
            { value: 'return', label: t('return.mode'), icon: 'keyboard-return', tone: 'info' },
          ]}
          value={purpose}
          onChange={selectPurpose}
        />
      }
    >
      <SyncBanner />
      {hasReturns ? (
        <RecentReturnList returns={returns} onUndo={undoEntry} />
      ) : (
        <EmptyState
          icon={isReturning ? 'keyboard-return' : 'line-scan'}
          title={t(`${purpose}.emptyTitle`)}
          message={t(`${purpose}.emptyMessage`)}
        />
      )}
    </ScannerLayout>
  );
}
