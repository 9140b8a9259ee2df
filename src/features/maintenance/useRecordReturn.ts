import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemLabel } from '../../domain/itemText';
import { listItemsInMaintenance, planCloseOrders, type ItemInMaintenance } from '../../domain/maintenance';
import type { OrderResult } from '../../domain/records';
import { useDialog } from '../../shared/hooks/useDialog';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';

interface RecordReturn {
  /** Undefined when the item has no open order. */
  entry: ItemInMaintenance | undefined;
  /** Closes the orders of `entry` and leaves the screen. Asks first before a write-off. */
  recordReturn: (entry: ItemInMaintenance, result: OrderResult) => Promise<void>;
}

export function useRecordReturn(itemId: string): RecordReturn {
  const { t } = useTranslation('maintenance');
  const navigation = useNavigation();
  const session = useSession();
  const { confirm } = useDialog();
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const openEntry = useRecords(
    (view) => listItemsInMaintenance(view).find(({ item }) => item.id === view.getItem(itemId)?.id),
    [itemId],
  );
  // Keeps the form on screen during the transition that follows a save.
  const [submittedEntry, setSubmittedEntry] = useState<ItemInMaintenance>();

  function confirmWriteOff(item: string): Promise<boolean> {
    return confirm({
      tone: 'danger',
      title: t('writeOff.title'),
      message: t('writeOff.message', { item }),
      confirmLabel: t('writeOff.confirm'),
    });
  }

  async function recordReturn(entry: ItemInMaintenance, result: OrderResult): Promise<void> {
    const itemText = getItemLabel(entry.item);
    if (result === 'written_off' && !(await confirmWriteOff(itemText))) return;

    setSubmittedEntry(entry);
    const orderIds = entry.orders.map(({ id }) => id);
    const closedCount = await session
      .runAction((context) => planCloseOrders(context, orderIds, result))
      .catch(showSaveError);
    // Either the write failed, or a colleague closed the orders first and the screen now says so.
    if (!closedCount) return setSubmittedEntry(undefined);
    showToast({ title: t(`result.${result}`), detail: itemText });
    navigation.goBack();
  }

  return { entry: submittedEntry ?? openEntry, recordReturn };
}
