import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';

/**
 * Asks for confirmation before the screen is removed while `hasChanges` is true, and then calls `onDiscard`.
 * Returns a function that disables the guard; call it before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('discardGuard.title'),
      message: t('discardGuard.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardGuard.keepEditing'),
      tone: 'danger',
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      navigation.dispatch(data.action);
      onDiscard?.();
    });
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
