import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { sizes, spacing } from '../theme/tokens';
import { createSectionFlattener, type CardListEntry, type CardListSection } from './cardListEntries';
import { GroupedRow } from './GroupedRow';
import { SectionHeader } from './SectionHeader';

export type { CardListSection };

interface CardListProps<Row> {
  /** Never from `useDeferredValue` or a transition: FlashList keeps the layouts of a discarded render, and then throws. */
  sections: readonly CardListSection<Row>[];
  getRowKey: (row: Row) => string;
  /** While it and `extraData` keep their identity, only a changed row renders again. */
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no section has a row. */
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  hasTabBar?: boolean;
  hasFab?: boolean;
  /** A bar beneath the list already clears the system's home bar. */
  hasFooter?: boolean;
  extraData?: unknown;
  /** The list returns to its top when this changes, as for a new search. */
  scrollResetKey?: string;
}

// Anchoring would scroll the list after a row that moves to another section.
const NO_SCROLL_ANCHORING = { disabled: true };

// FlashList lays out every entry that it is given, so a long list starts with this many and doubles on scrolling.
const INITIAL_ENTRY_COUNT = 50;
const END_THRESHOLD_SCREEN_COUNT = 3;
/** The points rendered beyond each edge of the list. */
const DRAW_DISTANCE = 250;

function renderSectionHeader({ title = '', count, tone, right }: CardListSection<unknown>): ReactElement {
  return (
    <View style={styles.block}>
      <SectionHeader title={title} count={count} tone={tone} right={right} />
    </View>
  );
}

/** A virtualised list in which each non-empty section looks like a card. */
export function CardList<Row extends object>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  hasTabBar,
  hasFab,
  hasFooter,
  extraData,
  scrollResetKey,
}: CardListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<CardListEntry<Row>>>(null);
  const [maxCount, setMaxCount] = useState(INITIAL_ENTRY_COUNT);
  const [flattenSections] = useState(createSectionFlattener<Row>);
  const entries = useMemo(() => flattenSections(sections, maxCount), [flattenSections, sections, maxCount]);
  const isComplete = entries.length < maxCount;
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset(hasTabBar);
  const paddingBottom = (hasFooter ? 0 : bottomInset + spacing.md) + (hasFab ? sizes.fab : 0);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  // Not `onEndReached`, which also fires without scrolling when a hidden list has measured its rows as empty.
  function addEntriesNearEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const remainingHeight = contentSize.height - contentOffset.y;
    if (!isComplete && remainingHeight < layoutMeasurement.height * END_THRESHOLD_SCREEN_COUNT)
      setMaxCount(2 * maxCount);
  }

  const renderEntry = useCallback(
    ({ item: entry }: { item: CardListEntry<Row> }) =>
      entry.kind === 'header' ? (
        renderSectionHeader(entry.section)
      ) : (
        <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast} style={entry.isLast && styles.lastRow}>
          {renderRow(entry.row)}
        </GroupedRow>
      ),
    [renderRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      extraData={extraData}
      renderItem={renderEntry}
      getItemType={(entry) => entry.kind}
      keyExtractor={(entry) => (entry.kind === 'row' ? getRowKey(entry.row) : `section:${entry.section.key}`)}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer && isComplete ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={<>{empty}</>}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={addEntriesNearEnd}
      onEndReached={isComplete ? onEndReached : undefined}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: spacing.md, gap: spacing.md },
  lastRow: { marginBottom: spacing.md },
});
