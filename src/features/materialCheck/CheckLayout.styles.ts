import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

export const styles = StyleSheet.create({
  search: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
