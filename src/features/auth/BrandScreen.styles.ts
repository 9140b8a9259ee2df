import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../shared/theme/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: spacing.xl, paddingTop: sizes.control, gap: spacing.xxl },
  compactContent: { padding: spacing.lg, paddingTop: spacing.lg, gap: spacing.lg },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.lg, zIndex: 1 },
  brand: { alignItems: 'center' },
  appName: { marginTop: spacing.sm },
  card: { padding: spacing.xl, paddingBottom: spacing.lg, gap: spacing.lg },
  compactCard: { padding: spacing.lg, gap: spacing.md },
});
