import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemLabel, getItemSubtitle } from '../../domain/itemText';
import { isExpectedBack } from '../../domain/jobs';
import { planReportLost } from '../../domain/missingItems';
import type { Event, Item } from '../../domain/records';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { LinkButton } from '../../shared/components/LinkButton';
import { ListRow } from '../../shared/components/ListRow';
import { RowLinks } from '../../shared/components/RowLinks';
import { useDialog } from '../../shared/hooks/useDialog';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import { useSession } from '../../sync/SessionContext';

export function MissingItemRow({ event, item }: { event: Event; item: Item }): ReactElement {
  const { t } = useTranslation('materialCheck');
  const session = useSession();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const itemLabel = getItemLabel(item);

  async function reportLost(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('missing.confirmTitle'),
      message: t('missing.confirmMessage', { item: itemLabel }),
      confirmLabel: t('missing.reportLost'),
      tone: 'danger',
    });
    if (!isConfirmed) return;

    const report = {
      eventId: event.id,
      itemId: item.id,
      description: t('missing.lossDescription', { event: event.name }),
    };
    await session
      .runAction((context) => planReportLost(context, report))
      .then(
        (isReported) =>
          showToast({ title: t(isReported ? 'missing.reported' : 'missing.notMissing'), detail: itemLabel }),
        showSaveError,
      );
  }

  return (
    <View>
      <ListRow
        title={item.name}
        subtitle={getItemSubtitle(item)}
        left={<ItemIconTile item={item} />}
        right={item.status !== 'out' && <ItemStatusChip status={item.status} />}
      />
      <RowLinks>
        <LinkButton
          icon="radar"
          label={t('details.locate')}
          accessibilityLabel={t('missing.locateItem', { item: itemLabel })}
          onPress={() => navigation.navigate('LocateItem', { itemId: item.id })}
        />
        {isExpectedBack(item) && (
          <LinkButton
            icon="help-circle-outline"
            color="danger"
            label={t('missing.reportLost')}
            accessibilityLabel={t('missing.reportItemLost', { item: itemLabel })}
            onPress={reportLost}
          />
        )}
      </RowLinks>
    </View>
  );
}
