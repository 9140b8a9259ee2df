import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsReaderConnected } from '../../rfid/ReaderContext';
import { Banner } from '../../shared/components/Banner';
import { useServices } from '../../shared/services/ServicesContext';
import { CodeField } from './CodeField';
import type { ScanInputs } from './useScanInputs';

/** Says how to use the selected input, or why it does not work and what to do instead. */
export function ModePanel({ inputs }: { inputs: ScanInputs }): ReactElement | null {
  switch (inputs.mode) {
    case 'camera':
      return <CameraFault inputs={inputs} />;
    case 'nfc':
      return <NfcHint isEnabled={inputs.nfcAvailability === 'ready'} />;
    case 'rfid':
      return <RfidHint />;
    case 'keyboard':
      return <CodeField hasAutoFocus onSubmit={inputs.reportTypedCode} />;
    case null:
      return null;
  }
}

function CameraFault({ inputs }: { inputs: ScanInputs }): ReactElement | null {
  const { t } = useTranslation(['scanner', 'common']);
  const { system } = useServices();
  const { isUnavailable, status, retry } = inputs.cameraAccess;
  if (!isUnavailable) return null;

  const fault =
    status === 'denied'
      ? {
          title: t('camera.denied'),
          action: { label: t('common:actions.openSettings'), onPress: () => system.openSettings() },
        }
      : { title: t('camera.failed'), action: { label: t('common:actions.retry'), onPress: retry } };

  return (
    <>
      <Banner tone="warning" icon="camera-off-outline" {...fault} />
      <CodeField hasAutoFocus={false} onSubmit={inputs.reportTypedCode} />
    </>
  );
}

function NfcHint({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { nfc } = useServices();
  if (isEnabled) return <Banner tone="success" icon="cellphone-nfc" title={t('nfc.hint')} />;

  const action = { label: t('common:actions.openSettings'), onPress: () => nfc.openSettings() };
  return <Banner tone="warning" icon="cellphone-nfc-off" title={t('nfc.disabled')} action={action} />;
}

function RfidHint(): ReactElement {
  const { t } = useTranslation('scanner');
  return useIsReaderConnected() ? (
    <Banner tone="success" icon="access-point" title={t('rfid.hint')} />
  ) : (
    <Banner tone="warning" icon="bluetooth-off" title={t('rfid.disconnected')} />
  );
}
