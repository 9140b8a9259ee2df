import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReaderManager } from '../../rfid/ReaderContext';
import type { ReaderIdentity } from '../../rfid/readerState';
import { useScanCue } from '../../scanner/input/useScanCue';
import { Banner } from '../../shared/components/Banner';
import { EmptyState } from '../../shared/components/EmptyState';
import { NearbyReaderList } from './NearbyReaderList';

interface PairingAttempt {
  name: string;
  hasFailed: boolean;
}

export function PairingPanel(): ReactElement {
  const { t } = useTranslation('reader');
  const manager = useReaderManager();
  const playCue = useScanCue();
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);

  function pairReader(reader: ReaderIdentity): void {
    setAttempt({ name: reader.name, hasFailed: false });
    manager.pair(reader).then(
      () => playCue('success'),
      () => setAttempt({ name: reader.name, hasFailed: true }),
    );
  }

  if (attempt && !attempt.hasFailed) {
    return (
      <EmptyState
        icon="bluetooth-connect"
        tone="info"
        title={t('pair.connecting', { name: attempt.name })}
        message={t('pair.connectingHint')}
      />
    );
  }
  return (
    <>
      {attempt && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('pair.failedTitle', { name: attempt.name })}
          message={t('pair.failedMessage')}
        />
      )}
      <NearbyReaderList onPair={pairReader} />
    </>
  );
}
