import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

export const styles = StyleSheet.create({
  searchFilters: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
