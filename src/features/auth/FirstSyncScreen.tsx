import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Text } from '../../shared/components/Text';
import { useVoiceOverUpdate } from '../../shared/hooks/useVoiceOverUpdate';
import { useTheme } from '../../shared/theme/useTheme';
import { useAccounts } from '../../sync/AccountProvider';
import { useSyncStatus } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import type { SyncStatus } from '../../sync/syncStatus';
import { BrandScreen } from './BrandScreen';

type FailureKey = 'firstSync.expired' | `errors.${'unreachable' | 'server' | 'storage'}`;

function getFailureKey({ isSessionExpired, isOnline, failure }: SyncStatus): FailureKey | null {
  if (isSessionExpired) return 'firstSync.expired';
  if (!isOnline || failure === 'network') return 'errors.unreachable';
  return failure && `errors.${failure}`;
}

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const accounts = useAccounts();
  const session = useSession();
  const recordCount = useSyncStatus((status) => status.firstSyncRecordCount);
  const failureKey = useSyncStatus(getFailureKey);
  useVoiceOverUpdate(failureKey && t(failureKey));

  return (
    <BrandScreen>
      <Text variant="heading" role="heading" isCentered>
        {t(failureKey ? 'firstSync.failedTitle' : 'firstSync.title')}
      </Text>
      <Text color="textSecondary" aria-live="polite" isCentered>
        {t(failureKey ?? 'firstSync.message')}
      </Text>
      {failureKey === null && (
        <>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common:loading')} />
          <Text variant="label" color="primary" isCentered isTabular>
            {recordCount > 0 ? t('firstSync.progress', { count: recordCount }) : t('firstSync.connecting')}
          </Text>
        </>
      )}
      {failureKey?.startsWith('errors.') && (
        <Button label={t('common:actions.retry')} icon="refresh" onPress={() => session.syncNow()} />
      )}
      <Button variant="text" label={t('firstSync.signOut')} onPress={() => accounts.signOut()} />
    </BrandScreen>
  );
}
