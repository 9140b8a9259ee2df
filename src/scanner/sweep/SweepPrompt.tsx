import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReaderRequiredState } from '../../rfid/components/ReaderRequiredState';
import { ReaderStatusCard } from '../../rfid/components/ReaderStatusCard';
import { ReaderWarning } from '../../rfid/components/ReaderWarning';
import { useIsReaderConnected } from '../../rfid/ReaderContext';
import type { SweepState } from '../../rfid/tagCollector';
import { EmptyState } from '../../shared/components/EmptyState';

const PROMPT_STYLES = {
  ready: { icon: 'radar', tone: 'success' },
  more: { icon: 'radar', tone: 'success' },
  reading: { icon: 'access-point', tone: 'info' },
  empty: { icon: 'tag-off-outline', tone: 'warning' },
} as const;

function getPrompt({ phase, tagCount, isEmptyResult }: SweepState): keyof typeof PROMPT_STYLES {
  if (phase === 'reading') return 'reading';
  if (isEmptyResult) return 'empty';
  return tagCount > 0 ? 'more' : 'ready';
}

/** What the Sweep screen shows before and during a pull. */
export function SweepPrompt({ sweep }: { sweep: SweepState }): ReactElement {
  const { t } = useTranslation('sweep');
  const navigation = useNavigation();
  const isConnected = useIsReaderConnected();
  if (!isConnected) return <ReaderRequiredState />;

  const prompt = getPrompt(sweep);
  return (
    <>
      <ReaderWarning />
      <EmptyState
        {...PROMPT_STYLES[prompt]}
        title={t(`prompt.${prompt}.title`)}
        message={t(`prompt.${prompt}.message`)}
      />
      <ReaderStatusCard onPress={() => navigation.navigate('ReaderPairing')} />
    </>
  );
}
