import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { EmptyState } from '../../shared/components/EmptyState';
import { useServices } from '../../shared/services/ServicesContext';
import { needsLocationForBluetooth } from '../../shared/utils/bluetoothPermission';

interface BluetoothBlockedStateProps {
  state: 'off' | 'unsupported' | 'unauthorized';
  onRequestAgain: () => Promise<void>;
}

function getDeniedMessageKey(): 'deniedLocation' | 'deniedNearbyDevices' | 'deniedBluetooth' {
  if (needsLocationForBluetooth()) return 'deniedLocation';
  return Platform.OS === 'android' ? 'deniedNearbyDevices' : 'deniedBluetooth';
}

export function BluetoothBlockedState({ state, onRequestAgain }: BluetoothBlockedStateProps): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  const { system } = useServices();

  if (state !== 'unauthorized') {
    return (
      <EmptyState
        icon="bluetooth-off"
        tone="warning"
        title={t(`access.${state}.title`)}
        message={t(`access.${state}.message`)}
      />
    );
  }
  return (
    <EmptyState
      icon="shield-lock-outline"
      tone="warning"
      title={t('access.deniedTitle')}
      message={t(`access.${getDeniedMessageKey()}`)}
      action={{ label: t('common:actions.openSettings'), onPress: () => system.openSettings() }}
      secondaryAction={{ label: t('common:actions.retry'), onPress: onRequestAgain }}
    />
  );
}
