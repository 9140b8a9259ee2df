import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PressHandler } from '../hooks/useAsyncPress';
import { useCompactLayout } from '../hooks/useCompactLayout';
import type { Tone } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The alpha channel of a `#RRGGBBAA` colour. A tint alone barely differs from the page colour. */
const BORDER_ALPHA_HEX = '38';

/** In a narrow window, an action with a longer label moves beneath the text. */
const MAX_INLINE_ACTION_LENGTH = 9;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: LabelledAction;
  /** Makes the whole banner a button. Use either this or `action`. */
  onPress?: PressHandler;
}

export function Banner({ tone, icon, title, message, action, onPress }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = `${colors[tone]}${BORDER_ALPHA_HEX}`;
  const style = [styles.banner, { backgroundColor: colors.tints[tone], borderColor }];
  const { isNarrow } = useCompactLayout();
  const isActionStacked = isNarrow && (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  const actionButton = action && <LinkButton {...action} color={tone} />;
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.body}>
        <Text variant="secondary" color={tone}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? ` ${message}` : null}
        </Text>
        {isActionStacked && <View style={styles.stackedAction}>{actionButton}</View>}
      </View>
      {!isActionStacked && actionButton}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  body: { flex: 1, paddingVertical: spacing.sm },
  stackedAction: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
