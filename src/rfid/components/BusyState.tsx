import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../shared/components/EmptyState';
import type { IconName } from '../../shared/components/Icon';
import { useTheme } from '../../shared/theme/useTheme';

interface BusyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty state with a spinner, for a wait of several seconds. */
export function BusyState(props: BusyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View>
        <EmptyState {...props} tone="info" />
      </View>
      <ActivityIndicator color={colors.info} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
