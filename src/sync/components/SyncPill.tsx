import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../shared/components/Chip';
import type { IconName } from '../../shared/components/Icon';
import { useSyncStatus } from '../hooks';

/** The sync status in a few words, for a gradient header. */
export function SyncPill(): ReactElement {
  const { t } = useTranslation('sync');
  const { pendingUploadCount, attentionEntries, isOnline, isSessionExpired, failure } = useSyncStatus(
    (status) => status,
  );

  function getAppearance(): { icon: IconName; label: string } {
    if (pendingUploadCount > 0) {
      return { icon: 'cloud-upload-outline', label: t('pendingUploads', { count: pendingUploadCount }) };
    }
    if (attentionEntries.length > 0) {
      return { icon: 'alert-circle-outline', label: t('needsAttention', { count: attentionEntries.length }) };
    }
    if (!isOnline) return { icon: 'cloud-off-outline', label: t('offline') };
    if (isSessionExpired || failure) return { icon: 'cloud-alert-outline', label: t('notSynced') };
    return { icon: 'cloud-check-outline', label: t('synced') };
  }

  return <Chip tone="onBrand" {...getAppearance()} />;
}
