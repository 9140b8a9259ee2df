import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '../../domain/progress';
import { getProgress } from '../../domain/progress';
import { CHECK_STAGES } from '../../domain/stages';
import { Text } from '../../shared/components/Text';
import { TAB_ROLE, Touchable } from '../../shared/components/Touchable';
import { useCompactLayout } from '../../shared/hooks/useCompactLayout';
import type { CheckStage } from '../../shared/scanTypes';
import { createStyles } from '../../shared/theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../shared/theme/tokens';
import { useStageCounts } from './useStageProgress';

interface StageTabsProps {
  eventId: string;
  stage: CheckStage;
  onSelect: (stage: CheckStage) => void;
}

interface StageTabProps extends Progress, Pick<StageTabsProps, 'stage' | 'onSelect'> {
  isSelected: boolean;
}

const StageTab = memo(function StageTab({
  stage,
  isSelected,
  doneCount,
  totalCount,
  onSelect,
}: StageTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // On a narrow phone every count takes a second line, so that the three tabs wrap alike.
  const separator = useCompactLayout().isNarrow ? '\n' : ' ';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={() => onSelect(stage)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text
        isCentered
        isTabular
        variant={isSelected ? 'rowTitle' : 'body'}
        color={isSelected ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {t(`checkStage.${stage}`)}
        {separator}
        {doneCount}/{totalCount}
      </Text>
    </Touchable>
  );
});

export function StageTabs({ eventId, stage: selectedStage, onSelect }: StageTabsProps): ReactElement {
  const counts = useStageCounts(eventId);
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {CHECK_STAGES.map((stage) => (
        <StageTab
          key={stage}
          stage={stage}
          isSelected={stage === selectedStage}
          onSelect={onSelect}
          {...getProgress(counts, stage)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
  label: { fontSize: 14 },
}));
