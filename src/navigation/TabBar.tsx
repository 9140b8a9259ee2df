import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientDisc } from '../shared/components/GradientDisc';
import { Icon, type IconName } from '../shared/components/Icon';
import { Text } from '../shared/components/Text';
import { TAB_ROLE, Touchable } from '../shared/components/Touchable';
import { TAB_BAR_OVERLAP } from '../shared/hooks/useBottomInset';
import type { TabRoutes } from '../shared/routes';
import { createStyles } from '../shared/theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '../shared/theme/tokens';

type TabName = keyof TabRoutes;

const TAB_ICONS: Record<TabName, IconName> = {
  Agenda: 'calendar-blank-outline',
  Equipment: 'package-variant-closed',
  Scan: 'line-scan',
  Clock: 'clock-outline',
  Settings: 'cog-outline',
};

function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {state.routes.map(({ key, name }, index) => {
        if (!isTabName(name)) return null;
        const isFocused = index === state.index;
        const label = t(`tabs.${name}`);

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.iconSlot}>
              <TabIcon name={name} isFocused={isFocused} />
            </View>
            <Text
              variant={isFocused ? 'chip' : 'caption'}
              color={isFocused ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function TabIcon({ name, isFocused }: { name: TabName; isFocused: boolean }): ReactElement {
  const styles = useStyles();
  if (name === 'Scan') {
    return (
      <GradientDisc>
        <Icon name={TAB_ICONS[name]} size={26} color="onBrand" />
      </GradientDisc>
    );
  }
  return (
    <View style={isFocused && styles.liftedIcon}>
      <Icon name={TAB_ICONS[name]} size={24} color={isFocused ? 'primary' : 'textSecondary'} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    marginTop: -TAB_BAR_OVERLAP,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  tab: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.fab, alignItems: 'center', gap: spacing.xs },
  // Icons align to the slot's bottom edge, so the larger ones rise above the bar.
  iconSlot: { height: 38, justifyContent: 'flex-end' },
  liftedIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
