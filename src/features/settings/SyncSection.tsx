import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../shared/components/IconTile';
import { LinkButton } from '../../shared/components/LinkButton';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { useFormat } from '../../shared/i18n/useFormat';
import { useSyncStatus } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';

export function SyncSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const format = useFormat();
  const nowMs = useServerNow();
  const session = useSession();
  const { pendingUploadCount, attentionEntries, isSyncing, lastSyncAtMs } = useSyncStatus((status) => status);
  const hasPendingUploads = pendingUploadCount > 0;
  const needsAttention = attentionEntries.length > 0;

  const lastSyncText =
    lastSyncAtMs === null
      ? t('sync.never')
      : t('sync.lastSync', { time: format.formatRecent(lastSyncAtMs, nowMs) });

  return (
    <>
      <SectionHeader
        title={t('sections.sync')}
        right={
          <LinkButton
            icon="sync"
            label={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
            onPress={() => session.syncNow()}
          />
        }
      />
      <RowGroup>
        <ListRow
          title={hasPendingUploads ? t('sync.pending', { count: pendingUploadCount }) : t('sync.noPending')}
          subtitle={lastSyncText}
          left={
            hasPendingUploads ? (
              <IconTile icon="cloud-upload-outline" tone="warning" />
            ) : (
              <IconTile icon="cloud-check-outline" tone="success" />
            )
          }
        />
        <ListRow
          title={t('attention.title')}
          subtitle={
            needsAttention ? t('attention.summary', { count: attentionEntries.length }) : t('attention.none')
          }
          left={<IconTile icon="alert-outline" tone={needsAttention ? 'danger' : 'neutral'} />}
          hasChevron
          onPress={() => navigation.navigate('NeedsAttention')}
        />
      </RowGroup>
    </>
  );
}
