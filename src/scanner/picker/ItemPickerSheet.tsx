import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import type { Item } from '../../domain/records';
import { SingleCodeScanner } from '../input/ScanSheet';
import { ItemPicker } from './ItemPicker';
import { useItemReadHandler } from './useItemReadHandler';

interface ItemPickerSheetProps {
  isVisible: boolean;
  title: string;
  /** `onClose` follows it. */
  onPick: (item: Item) => void;
  onClose: () => void;
}

/** Takes one item by search or scan. Both share one modal, because iOS cannot dismiss two at once. */
export function ItemPickerSheet({ isVisible, title, onPick, onClose }: ItemPickerSheetProps): ReactElement {
  const isShown = useIsFocused() && isVisible;
  const [isScanning, setIsScanning] = useState(false);
  const stopScanning = (): void => setIsScanning(false);

  function pickItem(item: Item): void {
    onPick(item);
    onClose();
  }
  const handleRead = useItemReadHandler(pickItem);

  return (
    <Modal
      visible={isShown}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isScanning ? stopScanning : onClose}
    >
      {isScanning ? (
        <SingleCodeScanner isVisible={isShown} title={title} onRead={handleRead} onClose={stopScanning} />
      ) : (
        <ItemPicker title={title} onPick={pickItem} onScan={() => setIsScanning(true)} onBack={onClose} />
      )}
    </Modal>
  );
}
