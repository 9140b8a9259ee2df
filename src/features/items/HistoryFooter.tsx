import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/components/Banner';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { SkeletonRows } from '../../shared/components/SkeletonRows';
import type { ItemHistory } from './useItemHistory';

/** Follows the last entry. A list hides an empty section, so this then shows the section's title. */
export function HistoryFooter({ history }: { history: ItemHistory }): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { state, entries, reload } = history;
  const isEmpty = entries.length === 0;
  return (
    <>
      {isEmpty && <SectionHeader title={t('history.title')} />}
      {state === 'loading' && <SkeletonRows rowCount={2} />}
      {state === 'offline' && <Banner tone="info" icon="cloud-off-outline" title={t('history.offline')} />}
      {state === 'complete' && isEmpty && <Banner tone="info" icon="history" title={t('history.empty')} />}
      {state === 'failed' && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title={t('history.failed')}
          action={{ label: t('common:actions.retry'), onPress: reload }}
        />
      )}
    </>
  );
}
