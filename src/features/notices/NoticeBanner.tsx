import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { IconTile } from '../../shared/components/IconTile';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { createStyles } from '../../shared/theme/createStyles';
import { radius, spacing } from '../../shared/theme/tokens';
import { useNotice } from './useNotice';

export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation('notices');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { notice, dismissNotice } = useNotice();
  if (!notice) return null;
  const { title, body, eventId } = notice;

  function openNotice(): void {
    dismissNotice();
    if (eventId) navigation.navigate('EventDetail', { eventId });
  }

  return (
    <View style={[styles.banner, { top: top + spacing.xs }]}>
      <Touchable
        accessibilityHint={eventId ? t('openEvent') : undefined}
        onPress={openNotice}
        style={styles.message}
      >
        <IconTile icon="bell-ring-outline" tone="success" />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={4}>
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" accessibilityLabel={t('dismiss')} onPress={dismissNotice} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
}));
