import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountTile } from '../../shared/components/CountTile';
import type { ScanTarget } from '../../shared/scanTypes';
import type { Tone } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/tokens';
import type { SweepGroup, SweepRow } from './sweepRows';

const GROUP_TONES: Record<SweepGroup, Tone> = {
  willCheck: 'success',
  alreadyDone: 'info',
  notListed: 'warning',
  unknown: 'danger',
  refused: 'danger',
};

interface SweepGroupTilesProps {
  target: ScanTarget;
  rowsByGroup: Record<SweepGroup, SweepRow[]>;
  selectedGroup: SweepGroup;
  onSelect: (group: SweepGroup) => void;
}

export function SweepGroupTiles({
  target,
  rowsByGroup,
  selectedGroup,
  onSelect,
}: SweepGroupTilesProps): ReactElement {
  const { t } = useTranslation('sweep');
  // A new dispatch and a return from any job have no list that an item could be missing from.
  const hasList = target.kind === 'event' || target.kind === 'movementReturn';
  const notListedLabel = t(target.kind === 'event' ? 'groups.notInEvent' : 'groups.notOnDispatch');
  const groups: SweepGroup[] = ['willCheck', 'alreadyDone'];
  if (hasList) groups.push('notListed');
  groups.push('unknown');
  if (rowsByGroup.refused.length > 0) groups.push('refused');
  // With an odd count, the first three share a row, so that no tile stands alone.
  const narrowTileCount = groups.length % 2 === 1 ? 3 : 0;

  return (
    <View style={styles.grid}>
      {groups.map((group, index) => (
        <View key={group} style={[styles.cell, index < narrowTileCount && styles.narrowCell]}>
          <CountTile
            count={rowsByGroup[group].length}
            label={group === 'notListed' ? notListedLabel : t(`groups.${group}`)}
            tone={GROUP_TONES[group]}
            isSelected={group === selectedGroup}
            onPress={() => onSelect(group)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
  narrowCell: { flexBasis: '28%' },
});
