import { createStyles } from '../../shared/theme/createStyles';
import { radius, spacing } from '../../shared/theme/tokens';

export const useStyles = createStyles(({ colors, shadows }) => ({
  screen: { backgroundColor: colors.page },
  content: { flex: 1 },
  dock: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  // Clears the tab bar's raised Scan button.
  dockOverTabBar: { paddingBottom: radius.sheet + spacing.xl },
}));
