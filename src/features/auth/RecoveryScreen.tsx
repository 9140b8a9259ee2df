import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../shared/components/ErrorState';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import type { PressHandler } from '../../shared/hooks/useAsyncPress';

interface RecoveryScreenProps {
  cause: 'render' | 'storage';
  onRetry: PressHandler;
}

/** Replaces the whole app, so it uses neither the navigator nor the session. */
export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Screen header={<Header title={t('appName')} />}>
      <ErrorState message={t(`recovery.${cause}`)} onRetry={onRetry} />
    </Screen>
  );
}
