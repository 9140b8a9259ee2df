import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../hooks/useCompactLayout';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { LabelledAction } from './LinkButton';
import { Text } from './Text';

const REGULAR_METRICS = { iconSize: 96, paddingVertical: 56 };
const SHORT_METRICS = { iconSize: 72, paddingVertical: spacing.md };

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'success',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { iconSize, paddingVertical } = useCompactLayout().isShort ? SHORT_METRICS : REGULAR_METRICS;
  return (
    <View style={[styles.container, { paddingVertical }]}>
      <IconTile icon={icon} tone={tone} size={iconSize} isRound />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  texts: { maxWidth: 300, gap: spacing.sm },
  action: { paddingHorizontal: spacing.xl },
});
