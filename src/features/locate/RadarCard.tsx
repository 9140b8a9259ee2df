import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getProximity } from '../../rfid/radar';
import { Card } from '../../shared/components/Card';
import { Text } from '../../shared/components/Text';
import { useVoiceOverUpdate } from '../../shared/hooks/useVoiceOverUpdate';
import { spacing } from '../../shared/theme/tokens';
import { RadarGauge } from './RadarGauge';
import { useRadar } from './useRadar';

interface RadarCardProps {
  epc: string;
  isMuted: boolean;
  isPaused: boolean;
}

export function RadarCard({ epc, isMuted, isPaused }: RadarCardProps): ReactElement {
  const { t } = useTranslation('locate');
  const radar = useRadar(isPaused ? null : epc, isMuted);
  const proximity = getProximity(radar);
  const title = t(`proximity.${proximity}.title`);
  useVoiceOverUpdate(title);
  return (
    <Card style={styles.card}>
      <RadarGauge level={radar.level ?? 0} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(`proximity.${proximity}.hint`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, gap: spacing.xl },
  texts: { gap: spacing.xs },
});
