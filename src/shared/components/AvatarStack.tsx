import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 30;

export function AvatarStack({ names }: { names: readonly string[] }): ReactElement {
  const styles = useStyles();
  const hiddenCount = names.length - MAX_AVATAR_COUNT;
  return (
    <View aria-hidden style={styles.stack}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={styles.ring}>
          <Avatar name={name} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && <Text variant="chip" color="textSecondary">{` +${hiddenCount}`}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  ring: { marginLeft: -spacing.xs, padding: 1, borderRadius: radius.pill, backgroundColor: colors.card },
}));
