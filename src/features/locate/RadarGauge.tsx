import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../../shared/components/Text';
import { useTheme } from '../../shared/theme/useTheme';

// SVG units; the view box scales to the card.
const SIZE = 312;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 18;
const RADIUS = 144;
/** The arc is open at the bottom, so the view box ends above the full circle. */
const HEIGHT = 280;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;

function getPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER + RADIUS * Math.cos(radians)} ${CENTER + RADIUS * Math.sin(radians)}`;
}

function getArcPath(level: number): string {
  const degrees = (SWEEP_DEGREES * level) / 100;
  const largeArcFlag = degrees > 180 ? 1 : 0;
  return `M ${getPoint(START_DEGREES)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getPoint(START_DEGREES + degrees)}`;
}

/** `level` runs from 0 to 100. */
export function RadarGauge({ level }: { level: number }): ReactElement {
  const { t } = useTranslation('locate');
  const { colors } = useTheme();
  const arcProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;
  const discColor = level > 0 ? colors.tints.success : colors.tile;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('gaugeLabel')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={level}
      style={styles.gauge}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${HEIGHT}`}>
        <Circle cx={CENTER} cy={CENTER} r={112} fill={discColor} opacity={0.45} />
        <Circle cx={CENTER} cy={CENTER} r={82} fill={discColor} />
        <Path {...arcProps} d={getArcPath(100)} stroke={colors.tile} />
        {level > 0 && <Path {...arcProps} d={getArcPath(level)} stroke={colors.primary} />}
      </Svg>
      <View style={styles.readout}>
        <Text variant="display" isTabular allowFontScaling={false} style={styles.level}>
          {level}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', maxWidth: SIZE, aspectRatio: SIZE / HEIGHT, alignSelf: 'center' },
  readout: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  level: { fontSize: 68, lineHeight: 80 },
});
