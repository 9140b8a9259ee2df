import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/components/EmptyState';
import { useReaderState } from '../ReaderContext';
import { BusyState } from './BusyState';

/** Stands in for content that needs a connected reader. */
export function ReaderRequiredState(): ReactElement {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const connection = useReaderState((state) => state.connection);
  const onPress = (): void => navigation.navigate('ReaderPairing');

  if (connection === 'connecting') {
    return (
      <BusyState
        icon="bluetooth-connect"
        title={t('connection.connecting')}
        message={t('pair.connectingHint')}
      />
    );
  }
  const isPaired = connection !== 'unpaired' && connection !== 'connected';
  return (
    <EmptyState
      icon={isPaired ? 'bluetooth-off' : 'access-point'}
      tone={isPaired ? 'warning' : 'success'}
      title={isPaired ? t(`connection.${connection}`) : t('required.title')}
      message={isPaired ? t(`reconnectHints.${connection}.message`) : t('required.message')}
      action={{ label: t(connection === 'lost' ? 'required.settingsAction' : 'required.action'), onPress }}
    />
  );
}
