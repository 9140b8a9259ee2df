import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

interface ToastViewProps {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  /** One action sits beside the text; several sit beneath it. */
  actions?: readonly LabelledAction[];
}

export function ToastView({ tone, title, detail, icon, actions = [] }: ToastViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const buttons = actions.map((action) => <LinkButton key={action.label} {...action} color="onTone" />);

  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors[tone] }]}>
      <View style={styles.messageRow}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={24} color="onTone" />
        <View style={styles.texts}>
          <Text variant="rowTitle" color="onTone" numberOfLines={3}>
            {title}
          </Text>
          {detail ? (
            <Text variant="secondary" color="onTone" numberOfLines={6}>
              {detail}
            </Text>
          ) : null}
        </View>
        {buttons.length === 1 && <View style={styles.inlineAction}>{buttons}</View>}
      </View>
      {buttons.length > 1 && <View style={styles.actionRow}>{buttons}</View>}
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  toast: { paddingHorizontal: spacing.lg, borderRadius: radius.control, boxShadow: shadows.raised },
  messageRow: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.sm },
  inlineAction: { maxWidth: '40%' },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xl },
}));
