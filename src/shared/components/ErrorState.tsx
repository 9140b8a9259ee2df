import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '../hooks/useAsyncPress';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry, message }: { onRetry: PressHandler; message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
