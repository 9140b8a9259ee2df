import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { radius, sizes, spacing, typography } from '../theme/tokens';

const CHIP_HEIGHT = 32;
const TOUCH_MARGIN = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface FilterChipProps<Value> {
  value: Value;
  label: string;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function FilterChip<Value>({ value, label, isSelected, onSelect }: FilterChipProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <PaperChip
      compact
      selected={isSelected}
      showSelectedCheck={false}
      hitSlop={{ top: TOUCH_MARGIN, bottom: TOUCH_MARGIN }}
      onPress={() => onSelect(value)}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, isSelected && styles.selectedLabel]}
    >
      {label}
    </PaperChip>
  );
}

// A keystroke in a search changes the count of one chip. `memo` drops the type parameter.
const MemoizedFilterChip = memo(FilterChip) as typeof FilterChip;

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapping?: boolean;
  /** The chips scroll through this much of the parent's padding, out to its edge. */
  parentPadding?: number;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
  isWrapping,
  parentPadding = spacing.lg,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = options.map((option) => (
    <MemoizedFilterChip
      key={option.value}
      {...option}
      isSelected={option.value === value}
      onSelect={onChange}
    />
  ));

  if (isWrapping) return <View style={[styles.row, styles.wrapping]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: parentPadding }]}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { flexGrow: 0 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    marginVertical: TOUCH_MARGIN,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.success, backgroundColor: colors.tints.success },
  label: {
    ...typography.label,
    marginLeft: spacing.md,
    marginRight: spacing.md,
    color: colors.textSecondary,
  },
  selectedLabel: { color: colors.success },
}));
