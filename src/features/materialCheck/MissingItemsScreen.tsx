import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemLabel } from '../../domain/itemText';
import { isExpectedBack } from '../../domain/jobs';
import { listMissingItems } from '../../domain/missingItems';
import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import type { RootScreenProps } from '../../shared/routes';
import { useServices } from '../../shared/services/ServicesContext';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { MissingItemRow } from './MissingItemRow';

export function MissingItemsScreen({ route, navigation }: RootScreenProps<'MissingItems'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation(['materialCheck', 'common']);
  const { system } = useServices();
  const session = useSession();
  const event = useRecords((view) => view.getEvent(eventId), [eventId]);
  const items = useRecords((view) => listMissingItems(view, eventId).map(({ item }) => item), [eventId]);
  const goBack = (): void => navigation.goBack();

  if (!event) return <RemovedScreen title={t('missing.title')} onBack={goBack} />;

  const expectedItems = items.filter(isExpectedBack);
  const otherItems = items.filter((item) => !isExpectedBack(item));
  const shareList = (): Promise<void> =>
    system.shareText(
      [
        t('missing.shareTitle', { event: event.name }),
        ...expectedItems.map((item) => `- ${getItemLabel(item)}`),
        ...otherItems.map((item) => `- ${getItemLabel(item)} (${t(`common:itemStatus.${item.status}`)})`),
      ].join('\n'),
    );
  const shareButton = items.length > 0 && (
    <IconButton
      icon="share-variant"
      variant="onBrand"
      accessibilityLabel={t('missing.share')}
      onPress={shareList}
    />
  );
  // Goes back if Material check opened this screen, and replaces this screen otherwise.
  const openReturnCheck = (): void => navigation.popTo('MaterialCheck', { eventId, stage: 'return' });

  return (
    <Screen
      isScrollable={false}
      banner={<SyncBanner />}
      header={
        <Header title={t('missing.title')} onBack={goBack} right={shareButton}>
          <Text variant="rowTitle" color="onBrand" isCentered>
            {event.name}
          </Text>
        </Header>
      }
      footer={
        items.length > 0 && (
          <Button isFlexible icon="line-scan" label={t('missing.scanReturns')} onPress={openReturnCheck} />
        )
      }
    >
      <CardList
        hasFooter={items.length > 0}
        sections={[
          {
            key: 'expected',
            title: t('missing.stillOut'),
            count: expectedItems.length,
            tone: 'warning',
            rows: expectedItems,
          },
          {
            key: 'other',
            title: t('missing.notExpected'),
            count: otherItems.length,
            tone: 'danger',
            rows: otherItems,
          },
        ]}
        getRowKey={(item) => item.id}
        renderRow={(item) => <MissingItemRow event={event} item={item} />}
        onRefresh={session.syncNow}
        empty={
          <EmptyState
            icon="check-decagram-outline"
            title={t('missing.emptyTitle')}
            message={t('missing.emptyMessage', { event: event.name })}
            action={{ label: t('common:actions.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
