import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../shared/components/Chip';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { useTheme } from '../../shared/theme/useTheme';
import { useReaderState } from '../ReaderContext';
import { isBatteryLow } from '../readerState';

/** In points of scaled text. A narrower row omits the icon, or the reader's name would break mid-word. */
const MIN_WIDTH_WITH_ICON = 360;

function BatteryChip({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation('reader');
  const isLow = isBatteryLow(percent);
  return (
    <View accessible aria-label={t('batteryLabel', { percent })}>
      <Chip
        label={t('batteryPercent', { percent })}
        icon={isLow ? 'battery-alert-variant-outline' : 'battery-80'}
        tone={isLow ? 'danger' : 'success'}
      />
    </View>
  );
}

/** The paired reader's name, connection and battery. Renders nothing without one. */
export function ReaderStatusCard({ onPress }: { onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { pairedReader, connection, batteryPercent } = useReaderState((state) => state);
  const { width, fontScale } = useWindowDimensions();
  if (!pairedReader) return null;

  const isAvailable = connection === 'connected' || connection === 'connecting';
  const battery = batteryPercent === null ? null : <BatteryChip percent={batteryPercent} />;
  return (
    <RowGroup>
      <ListRow
        title={pairedReader.name}
        subtitle={t(`connection.${connection}`)}
        left={
          width / fontScale >= MIN_WIDTH_WITH_ICON && (
            <IconTile
              icon={isAvailable ? 'bluetooth' : 'bluetooth-off'}
              tone={isAvailable ? 'info' : 'warning'}
            />
          )
        }
        right={connection === 'connecting' ? <ActivityIndicator color={colors.primary} /> : battery}
        onPress={onPress}
      />
    </RowGroup>
  );
}
