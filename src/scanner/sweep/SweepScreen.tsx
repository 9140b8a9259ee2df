import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import type { RootScreenProps } from '../../shared/routes';
import { useRecord } from '../../sync/hooks';
import { SweepHeader } from './SweepHeader';
import { SweepPreviewList } from './SweepPreviewList';
import { SweepPrompt } from './SweepPrompt';
import { useSweep } from './useSweep';

export function SweepScreen({ navigation, route }: RootScreenProps<'Sweep'>): ReactElement {
  const { t } = useTranslation(['sweep', 'common']);
  const { target } = route.params;
  const sweep = useSweep(target);
  const allowLeave = useDiscardGuard(sweep.tagCount > 0);
  const isRemoved = useRecord((view) => target.kind === 'event' && !view.getEvent(target.eventId));
  const isPreview = sweep.phase === 'preview';

  function leaveScreen(): void {
    allowLeave();
    navigation.goBack();
  }

  async function confirmAndLeave(): Promise<void> {
    if (await sweep.confirmSweep()) leaveScreen();
  }

  function renderFooter(): ReactNode {
    if (sweep.phase === 'reading' || sweep.tagCount === 0) return null;
    if (!isPreview)
      return <Button label={t('showPreview')} isFlexible onPress={() => sweep.setPhase('preview')} />;
    const count = sweep.tickedCount;
    return (
      <>
        <Button label={t('common:actions.discard')} variant="secondary" isFlexible onPress={leaveScreen} />
        <Button
          label={count > 0 ? t('confirm', { count }) : t('common:actions.confirm')}
          isDisabled={!sweep.canConfirm}
          isFlexible
          onPress={confirmAndLeave}
        />
      </>
    );
  }

  if (isRemoved) return <RemovedScreen title={t('title')} onBack={leaveScreen} />;
  return (
    <Screen
      header={
        <SweepHeader
          target={target}
          tagCount={sweep.tagCount}
          isPreview={isPreview}
          onBack={() => navigation.goBack()}
        />
      }
      footer={renderFooter()}
      isScrollable={!isPreview}
    >
      {isPreview ? <SweepPreviewList target={target} sweep={sweep} /> : <SweepPrompt sweep={sweep} />}
    </Screen>
  );
}
