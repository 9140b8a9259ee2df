import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const AVATAR_TONES: readonly Tone[] = ['success', 'info', 'warning'];
const FONT_TO_AVATAR_RATIO = 0.36;

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

/** The same name always gets the same tone. */
function getTone(name: string): Tone {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'neutral';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  const tone = getTone(name);
  const fontSize = Math.max(typography.chip.fontSize, Math.round(size * FONT_TO_AVATAR_RATIO));
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.tints[tone] }]}
    >
      <Text variant="chip" color={tone} allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', borderRadius: radius.pill } });
