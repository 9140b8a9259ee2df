import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountTile } from '../../shared/components/CountTile';
import { useCompactLayout } from '../../shared/hooks/useCompactLayout';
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
  const { isShort } = useCompactLayout();
  // A new dispatch and a return from any job have no list that an item could be missing from.
  const hasList = target.kind === 'event' || target.kind === 'movementReturn';
  const notListedLabel = t(target.kind === 'event' ? 'groups.notInEvent' : 'groups.notOnDispatch');
  const groups: SweepGroup[] = ['willCheck', 'alreadyDone'];
  if (hasList) groups.push('notListed');
  groups.push('unknown');
  if (rowsByGroup.refused.length > 0) groups.push('refused');
  // With an odd count, the last tile spans both columns.
  const spanningGroup = groups.length % 2 === 1 ? groups[groups.length - 1] : undefined;

  return (
    <View style={styles.grid}>
      {groups.map((group) => (
        <View key={group} style={styles.cell}>
          <CountTile
            count={rowsByGroup[group].length}
            label={group === 'notListed' ? notListedLabel : t(`groups.${group}`)}
            tone={GROUP_TONES[group]}
            isInline={isShort || group === spanningGroup}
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
});
