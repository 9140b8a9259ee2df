import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PressHandler } from '../hooks/useAsyncPress';
import type { Tone } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const style = [styles.banner, { backgroundColor: colors.tints[tone] }];
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="secondary" color={tone} style={styles.text}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message ? ` ${message}` : null}
      </Text>
      {action && <LinkButton {...action} color={tone} />}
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
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
