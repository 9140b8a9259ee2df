import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../shared/components/Banner';
import { useVoiceOverUpdate } from '../../shared/hooks/useVoiceOverUpdate';
import { spacing } from '../../shared/theme/tokens';
import { useSyncStatus } from '../hooks';
import { useSession } from '../SessionContext';

/** Says why the phone is not syncing. Renders nothing while it is. */
export const SyncBanner = memo(function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isSessionExpired = useSyncStatus((status) => status.isSessionExpired);
  const failure = useSyncStatus((status) => status.failure);

  function getBannerProps(): ComponentProps<typeof Banner> | null {
    if (!isOnline)
      return {
        tone: 'warning',
        icon: 'cloud-off-outline',
        title: t('offlineTitle'),
        message: t('savedHere'),
      };
    if (isSessionExpired) {
      const action = { label: t('signIn'), onPress: () => navigation.navigate('SignInAgain') };
      return {
        tone: 'warning',
        icon: 'lock-clock',
        title: t('expiredTitle'),
        message: t('expiredMessage'),
        action,
      };
    }
    if (!failure) return null;
    const action = { label: t('common:actions.retry'), onPress: () => session.syncNow() };
    return failure === 'storage'
      ? {
          tone: 'danger',
          icon: 'content-save-alert-outline',
          title: t('storageTitle'),
          message: t('storageMessage'),
          action,
        }
      : {
          tone: 'warning',
          icon: 'cloud-alert-outline',
          title: t('unreachableTitle'),
          message: t('savedHere'),
          action,
        };
  }

  const bannerProps = getBannerProps();
  useVoiceOverUpdate(bannerProps?.title ?? null);
  return (
    bannerProps && (
      <View aria-live="polite" style={styles.container}>
        <Banner {...bannerProps} />
      </View>
    )
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
