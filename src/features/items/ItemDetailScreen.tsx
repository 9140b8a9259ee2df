import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemSubtitle } from '../../domain/itemText';
import type { Item } from '../../domain/records';
import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { Header } from '../../shared/components/Header';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { HistoryFooter } from './HistoryFooter';
import { styles } from './ItemDetailScreen.styles';
import { useItemHistory } from './useItemHistory';
import { useItemSections } from './useItemSections';
import { WhereaboutsCard } from './WhereaboutsCard';

type ItemDetailProps = RootScreenProps<'ItemDetail'>;

export function ItemDetailScreen({ route, navigation }: ItemDetailProps): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation('items');
  const item = useRecords((view) => view.getItem(itemId), [itemId]);
  if (!item) return <RemovedScreen title={t('detail.title')} onBack={() => navigation.goBack()} />;
  return <ItemDetail key={item.id} item={item} navigation={navigation} />;
}

function ItemDetail({
  item,
  navigation,
}: { item: Item } & Pick<ItemDetailProps, 'navigation'>): ReactElement {
  const { t } = useTranslation('items');
  const session = useSession();
  const history = useItemHistory(item);
  const sections = useItemSections(item, history.entries, navigation);

  const header = (
    <Header title={t(item.isCase ? 'detail.case' : 'detail.title')} onBack={() => navigation.goBack()}>
      <Text variant="title" color="onBrand" role="heading" numberOfLines={3}>
        {item.name}
      </Text>
      <View style={styles.identity}>
        <Text color="onBrand" numberOfLines={2} style={styles.code}>
          {getItemSubtitle(item)}
        </Text>
        <ItemStatusChip status={item.status} />
      </View>
    </Header>
  );
  const footer = (
    <>
      <Button
        isFlexible
        variant="secondary"
        icon="radar"
        label={t('detail.locate')}
        onPress={() => navigation.navigate('LocateItem', { itemId: item.id })}
      />
      <Button
        isFlexible
        variant="secondary"
        icon="alert-outline"
        label={t('detail.reportIncident')}
        onPress={() => navigation.navigate('NewIncident', { itemId: item.id })}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} banner={<SyncBanner />} footer={footer}>
      <CardList
        hasFooter
        sections={sections}
        getRowKey={(row) => String(row.key)}
        renderRow={(row) => row}
        header={<WhereaboutsCard item={item} navigation={navigation} />}
        footer={<HistoryFooter history={history} />}
        onRefresh={() => session.syncNow().then(history.reload)}
        onEndReached={history.loadMore}
      />
    </Screen>
  );
}
