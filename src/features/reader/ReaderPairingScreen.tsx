import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReaderState } from '../../rfid/ReaderContext';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { SkeletonRows } from '../../shared/components/SkeletonRows';
import type { RootScreenProps } from '../../shared/routes';
import { BluetoothBlockedState } from './BluetoothBlockedState';
import { PairedReaderPanel } from './PairedReaderPanel';
import { PairingPanel } from './PairingPanel';
import { useBluetoothAccess } from './useBluetoothAccess';

export function ReaderPairingScreen({ navigation }: RootScreenProps<'ReaderPairing'>): ReactElement {
  const { t } = useTranslation('reader');
  const pairedReader = useReaderState((state) => state.pairedReader);
  const { bluetoothState, requestAgain } = useBluetoothAccess();

  function renderContent(): ReactElement {
    if (pairedReader) {
      return (
        <PairedReaderPanel name={pairedReader.name} isPermissionDenied={bluetoothState === 'unauthorized'} />
      );
    }
    if (bluetoothState === 'unknown') return <SkeletonRows rowCount={2} />;
    if (bluetoothState === 'on') return <PairingPanel />;
    return <BluetoothBlockedState state={bluetoothState} onRequestAgain={requestAgain} />;
  }

  return (
    <Screen header={<Header title={t('title')} onBack={() => navigation.goBack()} />}>
      {renderContent()}
    </Screen>
  );
}
