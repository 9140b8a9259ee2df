import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type RowContentProps } from './ListRow';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...contentProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      right={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
