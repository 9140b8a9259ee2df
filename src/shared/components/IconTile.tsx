import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const ICON_TO_TILE_RATIO = 0.55;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  // A round tile stands on the page, where the tile colour is too faint.
  const backgroundColor = tone === 'neutral' && !isRound ? colors.tile : colors.tints[tone];
  return (
    <View style={[styles.tile, isRound && styles.round, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * ICON_TO_TILE_RATIO)} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  round: { borderRadius: radius.pill },
});
