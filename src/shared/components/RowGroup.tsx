import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { GroupedRow } from './GroupedRow';

/** A card with a divider between its direct children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0 } });
