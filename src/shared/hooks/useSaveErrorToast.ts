import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';

/** Returns a rejection handler that tells the user that a write to the phone's store failed. */
export function useSaveErrorToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ tone: 'danger', title: t('errors.saveFailed') });
}
