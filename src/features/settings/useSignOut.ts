import { useTranslation } from 'react-i18next';

import { useDialog } from '../../shared/hooks/useDialog';
import { useAccounts } from '../../sync/AccountProvider';

/** Returns a function that tries to upload, asks for confirmation, and signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const accounts = useAccounts();
  const { confirm } = useDialog();

  return async () => {
    const pendingCount = await accounts.prepareSignOut();
    const isConfirmed = await confirm(
      pendingCount > 0
        ? {
            title: t('signOut.pendingTitle', { count: pendingCount }),
            message: t('signOut.pendingMessage'),
            confirmLabel: t('signOut.confirmPending'),
            icon: 'cloud-upload-outline',
            tone: 'warning',
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.label'),
            icon: 'logout',
          },
    );
    if (isConfirmed) await accounts.signOut();
  };
}
