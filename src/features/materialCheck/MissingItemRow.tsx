import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayCode } from '../../domain/codes';
import { isExpectedBack } from '../../domain/jobs';
import { planReportLost } from '../../domain/missingItems';
import type { Event, Item } from '../../domain/records';
import { describeItem, joinParts } from '../../scanner/check/checkText';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { LinkButton } from '../../shared/components/LinkButton';
import { ListRow } from '../../shared/components/ListRow';
import { RowAttachment } from '../../shared/components/RowAttachment';
import { useDialog } from '../../shared/hooks/useDialog';
import { useToast } from '../../shared/hooks/useToast';
import { spacing } from '../../shared/theme/tokens';
import { useSession } from '../../sync/SessionContext';

export function MissingItemRow({ event, item }: { event: Event; item: Item }): ReactElement {
  const { t } = useTranslation(['materialCheck', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const showToast = useToast();
  const itemLabel = describeItem(item);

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
        () => showToast({ tone: 'danger', title: t('common:errors.saveFailed') }),
      );
  }

  return (
    <View>
      <ListRow
        title={item.name}
        subtitle={joinParts([getDisplayCode(item), item.category])}
        left={<ItemIconTile item={item} />}
        right={item.status !== 'out' && <ItemStatusChip status={item.status} />}
      />
      <RowAttachment>
        <View style={styles.actions}>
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
        </View>
      </RowAttachment>
    </View>
  );
}

const TILE_WIDTH = 40;

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.md,
    paddingLeft: TILE_WIDTH + spacing.md,
  },
});
