import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles } from '../theme/createStyles';
import { sizes, spacing } from '../theme/tokens';
import { ActionBar } from './ActionBar';
import { KeyboardAvoider } from './KeyboardAvoider';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays beneath the header while the content scrolls. */
  banner?: ReactNode;
  /** Buttons for the bottom action bar. */
  footer?: ReactNode;
  fab?: ReactNode;
  hasTabBar?: boolean;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  children,
  banner,
  footer,
  fab,
  hasTabBar,
  isScrollable = true,
  onRefresh,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset(hasTabBar);
  const bottomOffset = (footer ? 0 : bottomInset) + spacing.lg;
  const paddingBottom = bottomOffset + (fab ? sizes.fab : 0) + spacing.sm;

  return (
    <KeyboardAvoider style={styles.screen}>
      {header}
      {banner}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {fab ? <View style={[styles.fab, { bottom: bottomOffset }]}>{fab}</View> : null}
      </View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  fab: { position: 'absolute', right: spacing.lg },
}));
