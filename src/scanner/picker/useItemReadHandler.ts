import { useTranslation } from 'react-i18next';

import { findItemByRead } from '../../domain/codes';
import type { Item } from '../../domain/records';
import type { CodeRead } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';

/** Returns an `onRead` for `ScanSheet` that accepts any registered item. */
export function useItemReadHandler(onPick: (item: Item) => void): (read: CodeRead) => string | null {
  const { t } = useTranslation('locate');
  const session = useSession();
  return (read) => {
    const item = findItemByRead(session.view, read);
    if (!item) return t('picker.notRegistered', { code: read.code });
    onPick(item);
    return null;
  };
}
