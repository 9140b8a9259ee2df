import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemSubtitle } from '../../domain/itemText';
import type { Item } from '../../domain/records';
import { ItemPickerSheet } from '../../scanner/picker/ItemPickerSheet';
import { IconTile } from '../../shared/components/IconTile';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';

interface ItemChoiceProps {
  item: Item | undefined;
  onPick: (item: Item) => void;
}

export function ItemChoice({ item, onPick }: ItemChoiceProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);

  return (
    <>
      <RowGroup>
        {item ? (
          <ListRow
            left={<ItemIconTile item={item} />}
            title={item.name}
            subtitle={getItemSubtitle(item)}
            action={{ label: t('common:actions.change'), onPress: openPicker }}
          />
        ) : (
          <ListRow
            left={<IconTile icon="magnify" tone="success" />}
            title={t('attach.chooseItem')}
            subtitle={t('attach.chooseItemHint')}
            accessibilityLabel={t('attach.chooseItem')}
            hasChevron
            onPress={openPicker}
          />
        )}
      </RowGroup>
      <ItemPickerSheet
        isVisible={isPicking}
        title={t('attach.chooseItem')}
        onPick={onPick}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
