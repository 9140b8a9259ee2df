import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

/** Keeps a one-word label on one line while longer labels beside it wrap. */
const MIN_CHOICE_WIDTH = 76;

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
  const inlineAction = actions.length === 1 ? actions[0] : undefined;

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
        {inlineAction && (
          <View style={styles.inlineAction}>
            <LinkButton {...inlineAction} color="onTone" />
          </View>
        )}
      </View>
      {actions.length > 1 && (
        <View style={styles.choiceRow}>
          {actions.map(({ label, accessibilityLabel, onPress }) => (
            <Touchable
              key={label}
              aria-label={accessibilityLabel ?? label}
              onPress={onPress}
              style={styles.choice}
            >
              <Text variant="label" color="onTone" isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: { paddingHorizontal: spacing.md, borderRadius: radius.control, boxShadow: shadows.raised },
  messageRow: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.sm },
  inlineAction: { maxWidth: '40%', paddingRight: spacing.xs },
  choiceRow: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_CHOICE_WIDTH,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.onTone,
  },
}));
