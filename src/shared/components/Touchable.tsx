import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';

/** React Native gives the role `tab` no trait on iOS, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** A button without a look of its own. It dims while pressed or disabled. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const { press } = useAsyncPress(onPress);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
