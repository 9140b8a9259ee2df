import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
