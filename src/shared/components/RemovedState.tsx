import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function RemovedState({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="archive-remove-outline"
      tone="warning"
      title={t('states.removedTitle')}
      message={t('states.removedMessage')}
      action={{ label: t('actions.goBack'), onPress: onBack }}
    />
  );
}
