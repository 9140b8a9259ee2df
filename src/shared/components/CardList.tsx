import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  sections: readonly CardListSection<Row>[];
  getRowKey: (row: Row) => string;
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
}

type Entry<Row> =
  | { kind: 'header'; section: CardListSection<Row> }
  | { kind: 'row'; row: Row; isFirst: boolean; isLast: boolean };

// Anchoring would scroll the list after a row that moves to another section.
const NO_SCROLL_ANCHORING = { disabled: true };

function flattenSections<Row>(sections: readonly CardListSection<Row>[]): Entry<Row>[] {
  const entries: Entry<Row>[] = [];
  for (const section of sections) {
    const lastIndex = section.rows.length - 1;
    if (section.title && lastIndex >= 0) entries.push({ kind: 'header', section });
    section.rows.forEach((row, index) =>
      entries.push({ kind: 'row', row, isFirst: index === 0, isLast: index === lastIndex }),
    );
  }
  return entries;
}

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
}: CardListProps<Row>): ReactElement {
  const entries = useMemo(() => flattenSections(sections), [sections]);
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset(hasTabBar);
  const paddingBottom = (hasFooter ? 0 : bottomInset + spacing.md) + (hasFab ? sizes.fab : 0);

  function renderEntry({ item: entry }: { item: Entry<Row> }): ReactElement {
    if (entry.kind === 'header') {
      const { title = '', count, tone, right } = entry.section;
      return (
        <View style={styles.block}>
          <SectionHeader title={title} count={count} tone={tone} right={right} />
        </View>
      );
    }
    return (
      <View style={entry.isLast && styles.block}>
        <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry.row)}
        </GroupedRow>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      extraData={extraData}
      renderItem={renderEntry}
      getItemType={(entry) => entry.kind}
      keyExtractor={(entry) => (entry.kind === 'row' ? getRowKey(entry.row) : `section:${entry.section.key}`)}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={<>{empty}</>}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ block: { paddingBottom: spacing.md, gap: spacing.md } });
