import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const LABEL_SIZE = 90;
const MODULE_ROWS = [
  '###...###',
  '#.#.#.#.#',
  '###.#.###',
  '.........',
  '#.##.##.#',
  '....#..#.',
  '###.###.#',
  '#.#...###',
  '###.##.#.',
];
const LABEL_PATH = MODULE_ROWS.flatMap((row, y) =>
  [...row].map((cell, x) => (cell === '#' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

/** What the fake camera sees: a label in a dark room. */
export const LabelScene = memo(function LabelScene({ isLit }: { isLit: boolean }): ReactElement {
  return (
    <View testID="camera-preview" style={[StyleSheet.absoluteFill, styles.scene]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="room">
            <Stop offset="0" stopColor={isLit ? '#7B8781' : '#3C4541'} />
            <Stop offset="1" stopColor="#141917" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#room)" />
      </Svg>
      <View>
        <Svg width={LABEL_SIZE} height={LABEL_SIZE} viewBox="0 0 9 9">
          <Path d={LABEL_PATH} fill="#E6E6E3" />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ scene: { alignItems: 'center', justifyContent: 'center' } });
