import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canAddLine } from '../../domain/unlistedItems';
import { ScannerCameraContext } from '../../scanner/input/ScannerCameraContext';
import { Banner } from '../../shared/components/Banner';
import { EmptyState } from '../../shared/components/EmptyState';
import type { LabelledAction } from '../../shared/components/LinkButton';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import type { CheckStage } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';

const ICON = 'clipboard-text-outline';

/** An event without lines. A lead can build the list by scanning; other roles wait for the back office. */
export function NoLinesState({ eventId, stage }: { eventId: string; stage: CheckStage }): ReactElement {
  const { t } = useTranslation('materialCheck');
  const session = useSession();
  const camera = useRequiredContext(ScannerCameraContext);
  const canAdd = canAddLine(session.view, session.user, { kind: 'event', eventId, stage });
  const message = t(canAdd ? 'empty.leadMessage' : 'empty.message');
  if (camera.isOpen) return <Banner tone="info" icon={ICON} title={message} />;

  const action: LabelledAction = canAdd
    ? { label: t('empty.scanItems'), icon: 'line-scan', onPress: camera.openCamera }
    : { label: t('empty.checkAgain'), icon: 'refresh', onPress: () => session.syncNow() };
  return <EmptyState icon={ICON} title={t('empty.title')} message={message} action={action} />;
}
