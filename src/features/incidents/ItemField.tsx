import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getItemSubtitle } from '../../domain/itemText';
import type { Item } from '../../domain/records';
import { ScanSheet } from '../../scanner/input/ScanSheet';
import { ItemPickerSheet } from '../../scanner/picker/ItemPickerSheet';
import { useItemReadHandler } from '../../scanner/picker/useItemReadHandler';
import { Button } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/FieldError';
import { IconButton } from '../../shared/components/IconButton';
import { IconTile } from '../../shared/components/IconTile';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { Text } from '../../shared/components/Text';
import { useCompactLayout } from '../../shared/hooks/useCompactLayout';
import { spacing } from '../../shared/theme/tokens';
import { useRecords } from '../../sync/hooks';
import type { DraftEditor } from './useIncidentDraft';

/** The incident's item, and what saving does to it. */
export function ItemField({ editor, error }: { editor: DraftEditor; error?: string }): ReactElement {
  const { draft, updateDraft } = editor;
  const { t } = useTranslation(['incidents', 'common']);
  const [sheet, setSheet] = useState<'scanner' | 'search' | null>(null);
  const item = useRecords((view) => draft.itemId && view.getItem(draft.itemId), [draft.itemId]);
  const pickItem = ({ id }: Item): void => void updateDraft({ itemId: id });
  const handleRead = useItemReadHandler(pickItem);
  const { cardPadding } = useCompactLayout();
  const closeSheet = (): void => setSheet(null);

  function openScanner(): void {
    Keyboard.dismiss();
    setSheet('scanner');
  }

  return (
    <>
      <RowGroup>
        {item ? (
          <ListRow
            left={<ItemIconTile item={item} />}
            title={item.name}
            subtitle={getItemSubtitle(item)}
            right={
              <IconButton
                icon="close"
                accessibilityLabel={t('form.removeItem')}
                onPress={() => updateDraft({ itemId: null })}
              />
            }
          />
        ) : (
          <View style={[styles.choice, { padding: cardPadding }]}>
            <Text variant="label" color="textSecondary">
              {t('form.item')}
            </Text>
            <View style={styles.buttons}>
              <Button
                isFlexible
                variant="secondary"
                icon="line-scan"
                label={t('form.scan')}
                onPress={openScanner}
              />
              <Button
                isFlexible
                variant="secondary"
                icon="magnify"
                label={t('common:actions.search')}
                onPress={() => setSheet('search')}
              />
            </View>
            <FieldError message={error} />
          </View>
        )}
        {draft.category === 'loss' ? (
          <ListRow
            left={<IconTile icon="help-circle-outline" />}
            title={t('common:itemStatus.lost')}
            subtitle={t('form.lossHint')}
            subtitleLines={0}
          />
        ) : (
          <SwitchRow
            left={<IconTile icon="wrench-outline" tone={draft.sendToMaintenance ? 'warning' : 'neutral'} />}
            title={t('form.sendToMaintenance')}
            subtitle={t('form.sendToMaintenanceHint')}
            subtitleLines={0}
            isOn={draft.sendToMaintenance}
            onChange={(sendToMaintenance) => updateDraft({ sendToMaintenance })}
          />
        )}
      </RowGroup>
      <ScanSheet
        isVisible={sheet === 'scanner'}
        title={t('form.chooseItem')}
        onRead={handleRead}
        onClose={closeSheet}
      />
      <ItemPickerSheet
        isVisible={sheet === 'search'}
        title={t('form.chooseItem')}
        onPick={pickItem}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
