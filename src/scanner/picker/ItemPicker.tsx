import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findItemByRead } from '../../domain/codes';
import { getItemSubtitle } from '../../domain/itemText';
import type { Item } from '../../domain/records';
import { searchItems } from '../../domain/search';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { ListRow } from '../../shared/components/ListRow';
import { NoResultsState } from '../../shared/components/NoResultsState';
import { Screen } from '../../shared/components/Screen';
import { SearchField } from '../../shared/components/SearchField';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';

interface ItemPickerProps {
  title: string;
  onPick: (item: Item) => void;
  onScan: () => void;
  onBack: () => void;
}

/** A full screen that searches the catalogue. */
export function ItemPicker({ title, onPick, onScan, onBack }: ItemPickerProps): ReactElement {
  const { t } = useTranslation('locate');
  const session = useSession();
  const [typedQuery, setTypedQuery] = useState('');
  const query = typedQuery.trim();
  const items = useRecords((view) => searchItems(view, query), [query]);
  const sections = useMemo(() => [{ key: 'items', rows: items }], [items]);

  // A keyboard-mode barcode scanner types the code and then presses Enter.
  function pickItemByCode(code: string): void {
    const item = findItemByRead(session.view, { code, method: 'manual' });
    if (item) onPick(item);
  }

  const scanButton = (
    <IconButton icon="line-scan" variant="onBrand" accessibilityLabel={t('picker.scan')} onPress={onScan} />
  );
  const emptyState = query ? (
    <NoResultsState query={query} />
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title={t('picker.emptyTitle')}
      message={t('picker.emptyMessage')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={title} onBack={onBack} right={scanButton}>
          <SearchField
            value={typedQuery}
            onChangeText={setTypedQuery}
            onSubmitEditing={(event) => pickItemByCode(event.nativeEvent.text)}
            placeholder={t('picker.searchPlaceholder')}
          />
        </Header>
      }
    >
      <CardList
        scrollResetKey={query}
        sections={sections}
        getRowKey={(item) => item.id}
        empty={emptyState}
        renderRow={(item) => (
          <ListRow
            title={item.name}
            subtitle={getItemSubtitle(item)}
            left={<ItemIconTile item={item} />}
            right={<ItemStatusChip status={item.status} />}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Screen>
  );
}
