import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyState } from '../../rfid/components/BusyState';
import { useReaderManager } from '../../rfid/ReaderContext';
import type { ReaderIdentity } from '../../rfid/readerState';
import { useScanCue } from '../../scanner/input/useScanCue';
import { Banner } from '../../shared/components/Banner';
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

  function pairReader(reader: ReaderIdentity): Promise<void> {
    setAttempt({ name: reader.name, hasFailed: false });
    return manager.pair(reader).then(
      () => playCue('success'),
      () => setAttempt({ name: reader.name, hasFailed: true }),
    );
  }

  if (attempt && !attempt.hasFailed) {
    return (
      <BusyState
        icon="bluetooth-connect"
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
