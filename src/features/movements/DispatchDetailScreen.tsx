import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMovementName } from '../../domain/jobs';
import type { Movement } from '../../domain/records';
import { useScanCheck } from '../../scanner/check/useScanCheck';
import { useTargetLabel } from '../../scanner/check/useTargetLabel';
import { CameraSummary } from '../../scanner/input/CameraSummary';
import { ScannerLayout } from '../../scanner/input/ScannerLayout';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecord } from '../../sync/hooks';
import { DispatchFacts } from './DispatchFacts';
import { DispatchHeader } from './DispatchHeader';
import { DispatchItemList } from './DispatchItemList';
import { useMovementSummary } from './useMovementSummary';
import { useScannerToggle } from './useScannerToggle';

export function DispatchDetailScreen({ route, navigation }: RootScreenProps<'DispatchDetail'>): ReactElement {
  const { movementId } = route.params;
  const { t } = useTranslation('movements');
  const movement = useRecord((view) => view.getMovement(movementId));
  const goBack = (): void => navigation.goBack();
  if (!movement) return <RemovedScreen title={t('detail.title')} onBack={goBack} />;
  return <DispatchDetail key={movementId} movement={movement} onBack={goBack} />;
}

function DispatchDetail({ movement, onBack }: { movement: Movement; onBack: () => void }): ReactElement {
  const { t } = useTranslation(['movements', 'common']);
  const target = useMemo(() => ({ kind: 'movementReturn', movementId: movement.id }) as const, [movement.id]);
  const { scannerProps, checkByHand } = useScanCheck(target);
  const targetLabel = useTargetLabel(target);
  const scanner = useScannerToggle(scannerProps.scanFeedback);
  const summary = useMovementSummary(movement);
  const name = getMovementName(movement);
  const isOpen = movement.status === 'open';
  const closedBanner = !isOpen && (
    <Banner
      tone="success"
      icon="check-circle-outline"
      title={t('detail.allBackTitle')}
      message={t('detail.allBackMessage')}
    />
  );

  if (scanner.isOpen) {
    return (
      <ScannerLayout
        {...scannerProps}
        initialMode="camera"
        title={targetLabel}
        header={
          <DispatchHeader title={t('detail.return')} name={name} summary={summary} onBack={scanner.close} />
        }
        summary={<CameraSummary text={summary.progressText} progress={summary.progress} />}
        footer={
          <Button
            variant={isOpen ? 'secondary' : 'primary'}
            label={t('common:actions.done')}
            onPress={scanner.close}
          />
        }
      >
        <DispatchItemList movement={movement} header={closedBanner} onReturnByHand={checkByHand} />
      </ScannerLayout>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<DispatchHeader title={t('detail.title')} name={name} summary={summary} onBack={onBack} />}
      banner={<SyncBanner />}
      footer={
        isOpen && <Button isFlexible icon="line-scan" label={t('detail.return')} onPress={scanner.open} />
      }
    >
      <DispatchItemList
        movement={movement}
        header={
          <>
            {closedBanner}
            <DispatchFacts movement={movement} summary={summary} />
          </>
        }
      />
    </Screen>
  );
}
