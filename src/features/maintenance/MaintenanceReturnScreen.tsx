import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemSubtitle } from '../../domain/itemText';
import type { ItemInMaintenance } from '../../domain/maintenance';
import type { OrderResult } from '../../domain/records';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { EmptyState } from '../../shared/components/EmptyState';
import { FieldError } from '../../shared/components/FieldError';
import { Header } from '../../shared/components/Header';
import { RowGroup } from '../../shared/components/RowGroup';
import { Screen } from '../../shared/components/Screen';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Text } from '../../shared/components/Text';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ItemCheckCard, type ItemCheck } from './ItemCheckCard';
import { OrderRow } from './OrderRow';
import { useRecordReturn } from './useRecordReturn';

export function MaintenanceReturnScreen({
  route,
  navigation,
}: RootScreenProps<'MaintenanceReturn'>): ReactElement {
  const { t } = useTranslation(['maintenance', 'common']);
  const { entry, recordReturn } = useRecordReturn(route.params.itemId);
  const [check, setCheck] = useState<ItemCheck | null>(null);
  const [result, setResult] = useState<OrderResult | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const goBack = (): void => navigation.goBack();

  async function submitForm(shownEntry: ItemInMaintenance): Promise<void> {
    setIsSubmitted(true);
    if (check && result) await recordReturn(shownEntry, result);
  }

  if (!entry) {
    return (
      <Screen header={<Header title={t('title')} onBack={goBack} />}>
        <EmptyState
          icon="wrench-check-outline"
          title={t('closed.title')}
          message={t('closed.message')}
          action={{ label: t('common:actions.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const { item, orders } = entry;
  return (
    <Screen
      header={
        <Header title={t('title')} onBack={goBack}>
          <Text variant="title" color="onBrand" role="heading" numberOfLines={2}>
            {item.name}
          </Text>
          <Text color="onBrand" numberOfLines={1}>
            {getItemSubtitle(item)}
          </Text>
        </Header>
      }
      banner={<SyncBanner />}
      footer={<Button isFlexible label={t('recordReturn')} onPress={() => submitForm(entry)} />}
    >
      <ItemCheckCard
        item={item}
        check={check}
        onCheck={setCheck}
        error={isSubmitted ? t('check.required') : undefined}
      />
      <Card>
        <Text variant="section" role="heading">
          {t('outcome.title')}
        </Text>
        <SegmentedControl<OrderResult>
          accessibilityLabel={t('outcome.title')}
          options={[
            { value: 'repaired', label: t('result.repaired'), icon: 'wrench-check-outline' },
            { value: 'written_off', label: t('result.written_off'), icon: 'cancel', tone: 'danger' },
          ]}
          value={result}
          onChange={setResult}
        />
        {result && <Text variant="secondary">{t(`outcome.${result}`)}</Text>}
        <FieldError message={isSubmitted && !result ? t('outcome.required') : null} />
      </Card>
      <RowGroup>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </RowGroup>
    </Screen>
  );
}
