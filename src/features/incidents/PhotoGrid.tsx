import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import type { Photo } from './usePhoto';

interface PhotoGridProps {
  photos: Photo[];
  /** Makes the grid editable, with smaller tiles. */
  onRemove?: (photoId: string) => Promise<void>;
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, onRemove && styles.smallCell]}>
          <PhotoTile
            photo={photo}
            position={index + 1}
            onOpen={() => setOpenIndex(index)}
            onRemove={onRemove}
          />
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  smallCell: { width: '33.3%' },
});
