import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/records';
import { ScanSheet } from '../../scanner/input/ScanSheet';
import { ItemPicker } from '../../scanner/picker/ItemPicker';
import { useItemReadHandler } from '../../scanner/picker/useItemReadHandler';
import type { RootScreenProps } from '../../shared/routes';
import { ItemRadar } from './ItemRadar';

export function LocateItemScreen({ navigation, route }: RootScreenProps<'LocateItem'>): ReactElement {
  const { t } = useTranslation('locate');
  const { itemId } = route.params;
  const [isScanning, setIsScanning] = useState(false);
  const pickItem = (item: Item): void => navigation.setParams({ itemId: item.id });
  const handleRead = useItemReadHandler(pickItem);
  const goBack = (): void => navigation.goBack();

  return (
    <>
      {itemId === undefined ? (
        <ItemPicker title={t('title')} onPick={pickItem} onScan={() => setIsScanning(true)} onBack={goBack} />
      ) : (
        <ItemRadar itemId={itemId} onPick={pickItem} onBack={goBack} />
      )}
      <ScanSheet
        isVisible={isScanning}
        title={t('title')}
        onRead={handleRead}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
