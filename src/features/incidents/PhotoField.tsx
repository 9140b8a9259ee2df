import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../domain/incidents';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { FieldError } from '../../shared/components/FieldError';
import { Text } from '../../shared/components/Text';
import { useServices } from '../../shared/services/ServicesContext';
import { spacing } from '../../shared/theme/tokens';
import { PhotoGrid } from './PhotoGrid';
import type { DraftEditor } from './useIncidentDraft';

type PhotoSource = 'camera' | 'library';

export function PhotoField({ editor }: { editor: DraftEditor }): ReactElement {
  const { draft, addPhotos, removePhoto } = editor;
  const { t } = useTranslation(['incidents', 'common']);
  const { photos, system } = useServices();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const freeCount = MAX_PHOTO_COUNT - draft.photoIds.length;
  const showFailure = (): void => setHasFailed(true);

  const finishInterruptedPick = useEffectEvent(() => {
    if (draft.isPickerOpen) addPhotos(() => photos.recoverPhotos(freeCount)).catch(showFailure);
  });
  useEffect(() => finishInterruptedPick(), []);

  function pickPhotos(source: PhotoSource): Promise<void> {
    setHasFailed(false);
    return addPhotos(async () => {
      const result = await photos.pickPhotos(source, freeCount);
      setDeniedSource(result.kind === 'denied' ? source : null);
      return result.kind === 'picked' ? result.photoIds : [];
    }).catch(showFailure);
  }

  const buttonProps = { isFlexible: true, variant: 'secondary', isDisabled: draft.isPickerOpen } as const;
  return (
    <Card>
      <View style={[styles.row, styles.heading]}>
        <Text variant="label" color="textSecondary">
          {t('photos.title')}
        </Text>
        <Text variant="secondary" isTabular>
          {t('photos.position', { position: draft.photoIds.length, total: MAX_PHOTO_COUNT })}
        </Text>
      </View>
      {draft.photoIds.length > 0 && (
        <PhotoGrid photos={draft.photoIds.map((id) => ({ id, isUploaded: false }))} onRemove={removePhoto} />
      )}
      {freeCount > 0 ? (
        <View style={styles.row}>
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('photos.take')}
            onPress={() => pickPhotos('camera')}
          />
          <Button
            {...buttonProps}
            icon="image-outline"
            label={t('photos.choose')}
            onPress={() => pickPhotos('library')}
          />
        </View>
      ) : (
        <Text variant="secondary">{t('photos.limitReached')}</Text>
      )}
      {deniedSource && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t(`photos.denied.${deniedSource}`)}
          action={{ label: t('common:actions.openSettings'), onPress: () => system.openSettings() }}
        />
      )}
      <FieldError message={hasFailed ? t('photos.pickFailed') : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  heading: { justifyContent: 'space-between' },
});
