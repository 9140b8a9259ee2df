import { useNavigation } from '@react-navigation/native';
import { subWeeks } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isMovementOverdue } from '../../domain/dispatches';
import { listItemsInMaintenance } from '../../domain/maintenance';
import type { RecordView } from '../../domain/recordView';
import { useReaderState } from '../../rfid/ReaderContext';
import { Card } from '../../shared/components/Card';
import type { IconName } from '../../shared/components/Icon';
import { IconTile } from '../../shared/components/IconTile';
import { Text } from '../../shared/components/Text';
import type { Tone } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/tokens';
import { joinParts } from '../../shared/utils/joinText';
import { useServerNow } from '../../sync/useServerNow';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, detail, onPress }: TileProps): ReactElement {
  return (
    <Card onPress={onPress} accessibilityLabel={`${title}, ${detail}`} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </Card>
  );
}

export function EquipmentTiles({ view }: { view: RecordView }): ReactElement {
  const { t } = useTranslation(['items', 'reader']);
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const connection = useReaderState((state) => state.connection);

  const openMovements = view.getMovements().filter(({ status }) => status === 'open');
  const overdueCount = openMovements.filter((movement) => isMovementOverdue(view, movement, nowMs)).length;
  const weekAgoAt = subWeeks(nowMs, 1).toISOString();
  const incidentCount = view.getIncidents().filter(({ at }) => at >= weekAgoAt).length;

  const describeOpenCount = (count: number): string =>
    count === 0 ? t('tiles.noneOpen') : t('tiles.open', { count });

  function describeReader(): string {
    if (connection === 'connected') return t('tiles.readerReady');
    return connection === 'unpaired' ? t('tiles.noReader') : t(`reader:connection.${connection}`);
  }

  return (
    <>
      <View style={styles.row}>
        <Tile
          icon="truck-outline"
          tone="info"
          title={t('tiles.dispatches')}
          detail={joinParts([
            describeOpenCount(openMovements.length),
            overdueCount > 0 && t('tiles.overdue', { count: overdueCount }),
          ])}
          onPress={() => navigation.navigate('Dispatches')}
        />
        <Tile
          icon="alert-outline"
          tone="danger"
          title={t('tiles.incidents')}
          detail={
            incidentCount === 0 ? t('tiles.noneInPastWeek') : t('tiles.inPastWeek', { count: incidentCount })
          }
          onPress={() => navigation.navigate('Incidents')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          icon="wrench-outline"
          tone="warning"
          title={t('tiles.maintenance')}
          detail={describeOpenCount(listItemsInMaintenance(view).length)}
          onPress={() => navigation.navigate('Maintenance')}
        />
        <Tile
          icon="radar"
          tone="success"
          title={t('tiles.locate')}
          detail={describeReader()}
          onPress={() => navigation.navigate('LocateItem', {})}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md },
});
