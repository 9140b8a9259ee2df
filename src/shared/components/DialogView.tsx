import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import type { AlertOptions, ConfirmOptions } from '../hooks/useDialog';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

interface DialogViewProps {
  options: AlertOptions | ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

export function DialogView({ options, onAnswer }: DialogViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, tone = 'warning', icon = TONE_ICONS[tone] } = options;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('actions.close')}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.texts}>
          <IconTile icon={icon} tone={tone} size={56} isRound />
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
          ) : null}
        </View>
        {'confirmLabel' in options ? (
          <>
            <Button
              label={options.confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={options.cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </>
        ) : (
          <Button label={t('actions.ok')} onPress={() => onAnswer(true)} />
        )}
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  texts: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
}));
