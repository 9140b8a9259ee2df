import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { TitlePill } from '../../shared/components/TitlePill';
import { spacing } from '../../shared/theme/tokens';

interface CameraTitleRowProps {
  title: string;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onClose: () => void;
}

export const CameraTitleRow = memo(function CameraTitleRow({
  title,
  isTorchOn,
  onTorchChange,
  onClose,
}: CameraTitleRowProps): ReactElement {
  const { t } = useTranslation('scanner');
  const paddingTop = Math.max(useSafeAreaInsets().top + spacing.sm, spacing.lg);
  return (
    <View style={[styles.row, { paddingTop }]}>
      <IconButton icon="close" variant="onBrand" accessibilityLabel={t('camera.close')} onPress={onClose} />
      <TitlePill title={title} />
      <IconButton
        icon="flashlight"
        variant="onBrand"
        accessibilityLabel={t('camera.torch')}
        isSelected={isTorchOn}
        onPress={() => onTorchChange(!isTorchOn)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
