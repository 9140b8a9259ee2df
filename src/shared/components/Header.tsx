import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { HeaderSurface } from './HeaderSurface';
import { IconButton } from './IconButton';
import { TitlePill } from './TitlePill';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  right?: ReactNode;
  /** Shown on the gradient, beneath the title. */
  children?: ReactNode;
}

export function Header({ title, onBack, right, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderSurface>
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="chevron-left"
              variant="onBrand"
              accessibilityLabel={t('actions.back')}
              onPress={onBack}
            />
          )}
        </View>
        <TitlePill title={title} />
        <View style={styles.side}>{right}</View>
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  content: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
});
