import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { createStyles } from '../../shared/theme/createStyles';
import { radius, sizes, spacing } from '../../shared/theme/tokens';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { usePhoto, type Photo } from './usePhoto';

interface PhotoTileProps {
  photo: Photo;
  /** Counts from 1. */
  position: number;
  onOpen: () => void;
  onRemove?: (photoId: string) => Promise<void>;
}

export function PhotoTile({ photo, position, onOpen, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('incidents');
  const styles = useStyles();
  const state = usePhoto(photo);

  return (
    <View style={styles.tile}>
      {state.kind === 'ready' ? (
        <Touchable
          aria-label={t('photos.photo', { position })}
          onPress={onOpen}
          style={StyleSheet.absoluteFill}
        >
          <Image
            source={{ uri: state.uri }}
            resizeMethod="resize"
            onError={state.onDecodeError}
            style={styles.image}
          />
        </Touchable>
      ) : (
        <PhotoPlaceholder {...state} color="textSecondary" />
      )}
      {onRemove && (
        <Touchable
          aria-label={t('photos.remove', { position })}
          onPress={() => onRemove(photo.id)}
          style={styles.corner}
        >
          <View style={styles.badge}>
            <Icon name="close" size={16} color="onBrand" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { aspectRatio: 1, borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.tile },
  image: { width: '100%', height: '100%' },
  corner: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  badge: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.backdrop },
}));
