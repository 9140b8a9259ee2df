import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResultsState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="info"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage', { query })}
    />
  );
}
