import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { Text } from '../../shared/components/Text';
import { createStyles } from '../../shared/theme/createStyles';
import { spacing } from '../../shared/theme/tokens';
import type { Photo } from './usePhoto';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const position = index + 1;

  function moveIndex(step: number): void {
    if (photos[index + step]) setIndex(index + step);
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton
            icon="close"
            variant="onBrand"
            accessibilityLabel={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
        {photo && (
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            label={t('photos.photo', { position })}
            onSwipe={moveIndex}
          />
        )}
        <View style={styles.bar}>
          <IconButton
            icon="chevron-left"
            variant="onBrand"
            accessibilityLabel={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => moveIndex(-1)}
          />
          <Text variant="rowTitle" color="onBrand" isTabular aria-live="polite">
            {t('photos.position', { position, total: photos.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            variant="onBrand"
            accessibilityLabel={t('photos.next')}
            isDisabled={position === photos.length}
            onPress={() => moveIndex(1)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.cameraBackground },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.lg },
}));
