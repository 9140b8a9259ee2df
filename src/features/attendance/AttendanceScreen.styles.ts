import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

export const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.sm },
});
