import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReaderWarning } from '../../rfid/components/ReaderWarning';
import { useIsReaderConnected } from '../../rfid/ReaderContext';
import { MAX_SWEEP_TAG_COUNT } from '../../rfid/tagCollector';
import { Banner } from '../../shared/components/Banner';
import { Card } from '../../shared/components/Card';
import { CardList } from '../../shared/components/CardList';
import { LinkButton } from '../../shared/components/LinkButton';
import { Text } from '../../shared/components/Text';
import type { ScanTarget } from '../../shared/scanTypes';
import { spacing } from '../../shared/theme/tokens';
import { SweepGroupTiles } from './SweepGroupTiles';
import { isRowTicked, isTickable, type SweepGroup } from './sweepRows';
import { SweepRowView } from './SweepRowView';
import type { Sweep } from './useSweep';

export function SweepPreviewList({ target, sweep }: { target: ScanTarget; sweep: Sweep }): ReactElement {
  const { t } = useTranslation('sweep');
  const isConnected = useIsReaderConnected();
  const [group, setGroup] = useState<SweepGroup>('willCheck');
  const rows = sweep.rowsByGroup[group];
  const sections = useMemo(() => [{ key: group, rows }], [group, rows]);

  const isCapReached = sweep.tagCount >= MAX_SWEEP_TAG_COUNT;
  const tickableRows = rows.filter(isTickable);
  const areAllTicked = tickableRows.every((row) => isRowTicked(row, sweep.ticks));
  const [tickKey, untickKey] =
    group === 'notListed' ? (['swapAll', 'swapNone'] as const) : (['tickAll', 'untickAll'] as const);

  const header = (
    <>
      {isCapReached && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('cap.title', { limit: MAX_SWEEP_TAG_COUNT })}
          message={t('cap.message')}
        />
      )}
      {!isConnected && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={t('disconnected.title')}
          message={t('disconnected.message')}
        />
      )}
      <ReaderWarning />
      <SweepGroupTiles
        target={target}
        rowsByGroup={sweep.rowsByGroup}
        selectedGroup={group}
        onSelect={setGroup}
      />
      <View style={styles.actions}>
        {tickableRows.length > 0 && (
          <LinkButton
            label={t(areAllTicked ? untickKey : tickKey)}
            onPress={() => sweep.setTicked(tickableRows, !areAllTicked)}
          />
        )}
        <View style={styles.spacer} />
        {!isCapReached && (
          <LinkButton label={t('sweepMore')} icon="radar" onPress={() => sweep.setPhase('waiting')} />
        )}
      </View>
    </>
  );
  return (
    <CardList
      sections={sections}
      extraData={sweep.ticks}
      getRowKey={(row) => row.key}
      renderRow={(row) => (
        <SweepRowView
          row={row}
          isTicked={isRowTicked(row, sweep.ticks)}
          onTick={(isTicked) => sweep.setTicked([row], isTicked)}
        />
      )}
      header={header}
      empty={
        <Card>
          <Text color="textSecondary" isCentered>
            {t('emptyGroup')}
          </Text>
        </Card>
      }
      hasFooter
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  spacer: { flexGrow: 1 },
});
