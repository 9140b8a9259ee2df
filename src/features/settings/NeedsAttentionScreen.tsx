import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { useBottomInset } from '../../shared/hooks/useBottomInset';
import type { RootScreenProps } from '../../shared/routes';
import { spacing } from '../../shared/theme/tokens';
import { useAttentionEntries } from '../../sync/hooks';
import { AttentionCard } from './AttentionCard';

export function NeedsAttentionScreen({ navigation }: RootScreenProps<'NeedsAttention'>): ReactElement {
  const { t } = useTranslation('settings');
  const entries = useAttentionEntries();
  const bottomInset = useBottomInset(false);
  const isEmpty = entries.length === 0;
  return (
    <Screen
      header={<Header title={t('attention.title')} onBack={() => navigation.goBack()} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon="check-all"
          title={t('attention.emptyTitle')}
          message={t('attention.emptyMessage')}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AttentionCard entry={item} />}
          ListHeaderComponent={<Text color="textSecondary">{t('attention.intro')}</Text>}
          contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
        />
      )}
    </Screen>
  );
}
