import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import type { Tone } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { GroupedRow } from './GroupedRow';
import { SectionHeader } from './SectionHeader';

export interface CardListSection<Row> {
  key: string;
  title?: string;
  count?: number;
  tone?: Tone;
  right?: ReactNode;
  rows: readonly Row[];
}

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

type Entry<Row> =
  | { kind: 'header'; section: CardListSection<Row> }
  | { kind: 'row'; row: Row; isFirst: boolean; isLast: boolean };

// Anchoring would scroll the list after a row that moves to another section.
const NO_SCROLL_ANCHORING = { disabled: true };

// FlashList lays out every entry that it is given, so a long list starts with this many and doubles on scrolling.
const INITIAL_ENTRY_COUNT = 50;
const END_THRESHOLD_SCREEN_COUNT = 3;

/** Stops after at least `maxCount` entries. */
function flattenSections<Row>(sections: readonly CardListSection<Row>[], maxCount: number): Entry<Row>[] {
  const entries: Entry<Row>[] = [];
  for (const section of sections) {
    if (entries.length >= maxCount) break;
    const lastIndex = section.rows.length - 1;
    const rows = section.rows.slice(0, maxCount - entries.length);
    if (section.title && lastIndex >= 0) entries.push({ kind: 'header', section });
    rows.forEach((row, index) =>
      entries.push({ kind: 'row', row, isFirst: index === 0, isLast: index === lastIndex }),
    );
  }
  return entries;
}

interface RowSliceProps<Row> extends Pick<CardListProps<Row>, 'renderRow' | 'extraData'> {
  row: Row;
  isFirst: boolean;
  isLast: boolean;
}

function RowSlice<Row>({ row, isFirst, isLast, renderRow }: RowSliceProps<Row>): ReactElement {
  return (
    <View style={isLast && styles.block}>
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        {renderRow(row)}
      </GroupedRow>
    </View>
  );
}

// `memo` drops the type parameter.
const MemoizedRowSlice = memo(RowSlice) as typeof RowSlice;

/** A virtualised list in which each non-empty section looks like a card. */
export function CardList<Row>({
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
  const listRef = useRef<FlashListRef<Entry<Row>>>(null);
  const [maxCount, setMaxCount] = useState(INITIAL_ENTRY_COUNT);
  const entries = useMemo(() => flattenSections(sections, maxCount), [sections, maxCount]);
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

  function renderEntry({ item: entry }: { item: Entry<Row> }): ReactElement {
    if (entry.kind === 'header') {
      const { title = '', count, tone, right } = entry.section;
      return (
        <View style={styles.block}>
          <SectionHeader title={title} count={count} tone={tone} right={right} />
        </View>
      );
    }
    return <MemoizedRowSlice {...entry} renderRow={renderRow} extraData={extraData} />;
  }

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
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={addEntriesNearEnd}
      onEndReached={isComplete ? onEndReached : undefined}
    />
  );
}

const styles = StyleSheet.create({ block: { paddingBottom: spacing.md, gap: spacing.md } });
