import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { spacing } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/useTheme';
import type { PlaceholderKind } from './usePhoto';

const ICONS = {
  notUploaded: 'cloud-clock-outline',
  offline: 'cloud-off-outline',
  failed: 'reload-alert',
} as const;

interface PhotoPlaceholderProps {
  kind: PlaceholderKind;
  retry: () => unknown;
  color: 'textSecondary' | 'onBrand';
}

/** Says why a photo is not shown. A press tries again. */
export function PhotoPlaceholder({ kind, retry, color }: PhotoPlaceholderProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { colors } = useTheme();
  return (
    <Touchable onPress={retry} style={styles.placeholder}>
      {kind === 'loading' ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={ICONS[kind]} color={color} />
      )}
      <Text variant="caption" color={color} isCentered>
        {t(`photos.state.${kind}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
