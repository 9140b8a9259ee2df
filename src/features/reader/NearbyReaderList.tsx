import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BusyState } from '../../rfid/components/BusyState';
import type { NearbyReader } from '../../rfid/discovery';
import { EmptyState } from '../../shared/components/EmptyState';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { Text } from '../../shared/components/Text';
import { useTheme } from '../../shared/theme/useTheme';
import { Hint } from './Hint';
import { useNearbyReaders } from './useNearbyReaders';

const STRONG_SIGNAL_DBM = -60;
const FAIR_SIGNAL_DBM = -78;
const SIGNAL_ICONS = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
} as const;

function getSignalStrength(rssiDbm: number): keyof typeof SIGNAL_ICONS {
  if (rssiDbm >= STRONG_SIGNAL_DBM) return 'strong';
  return rssiDbm >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}

export function NearbyReaderList({
  onPair,
}: {
  onPair: (reader: NearbyReader) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { status, readers, restartSearch } = useNearbyReaders();

  if (readers.length === 0) {
    const texts = { title: t(`search.${status}.title`), message: t(`search.${status}.message`) };
    if (status === 'searching') return <BusyState {...texts} icon="bluetooth-audio" />;
    const action = { label: t('search.again'), onPress: restartSearch };
    return <EmptyState {...texts} icon="access-point-off" tone="warning" action={action} />;
  }

  return (
    <>
      <SectionHeader
        title={t('search.nearby')}
        right={<ActivityIndicator color={colors.primary} aria-hidden />}
      />
      <RowGroup>
        {readers.map((reader) => {
          const strength = getSignalStrength(reader.rssiDbm);
          const signal = t(`signal.${strength}`, { rssiDbm: reader.rssiDbm });
          return (
            <ListRow
              key={reader.deviceId}
              title={reader.name}
              subtitle={signal}
              left={<IconTile icon={SIGNAL_ICONS[strength]} tone="info" />}
              right={
                <Text variant="rowTitle" color="primary">
                  {t('pair.action')}
                </Text>
              }
              accessibilityLabel={`${t('pair.actionLabel', { name: reader.name })}, ${signal}`}
              onPress={() => onPair(reader)}
            />
          );
        })}
      </RowGroup>
      <Hint text={t('search.hint')} />
    </>
  );
}
