import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCaseContents } from '../../domain/cases';
import { CODE_FIELDS } from '../../domain/codes';
import { listUpcomingEvents, type ItemHistoryEntry } from '../../domain/itemHistory';
import type { Item } from '../../domain/records';
import type { CardListSection } from '../../shared/components/CardList';
import { Chip } from '../../shared/components/Chip';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useFormat } from '../../shared/i18n/useFormat';
import type { RootScreenProps } from '../../shared/routes';
import { useRecords } from '../../sync/hooks';
import { useServerNow } from '../../sync/useServerNow';
import { CODE_ICONS, CODE_TYPES } from './codeTypes';
import { HistoryRow } from './HistoryRow';
import { ItemRow } from './ItemRow';

/** The sections of Item detail. Each row is an element with a key that is unique across the sections. */
export function useItemSections(
  item: Item,
  historyEntries: readonly ItemHistoryEntry[],
  navigation: RootScreenProps<'ItemDetail'>['navigation'],
): CardListSection<ReactElement>[] {
  const { t } = useTranslation(['items', 'common']);
  const { formatDateTime } = useFormat();
  const nowMs = useServerNow();
  const itemId = item.id;
  const contents = useRecords((view) => listCaseContents(view, itemId), [itemId]);
  const upcomingEvents = useRecords((view) => listUpcomingEvents(view, itemId, nowMs), [itemId, nowMs]);

  const contentRows = contents.map(({ item: child }) => (
    <ItemRow
      key={child.id}
      item={child}
      onPress={() => navigation.push('ItemDetail', { itemId: child.id })}
    />
  ));
  const eventRows = upcomingEvents.map(({ event, line }) => (
    <ListRow
      key={event.id}
      left={<IconTile icon="calendar-blank-outline" />}
      title={event.name}
      subtitle={formatDateTime(event.startAt)}
      right={
        <Chip
          label={t(`common:lineStage.${line.stage}`)}
          tone={line.stage === 'pending' ? 'warning' : 'success'}
        />
      }
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  ));
  const codeRows = CODE_TYPES.flatMap((codeType) => {
    const code = item[CODE_FIELDS[codeType]];
    if (code === null) return [];
    const icon = <IconTile icon={CODE_ICONS[codeType]} />;
    const title = t(`common:codeType.${codeType}`);
    return <ListRow key={codeType} left={icon} title={title} subtitle={code} subtitleLines={0} />;
  });
  const attachRow = (
    <ListRow
      key="attach"
      left={<IconTile icon="tag-plus-outline" tone="success" />}
      title={t('attach.title')}
      subtitle={t('attach.hint')}
      accessibilityLabel={t('attach.title')}
      hasChevron
      onPress={() => navigation.navigate('AttachLabel', { itemId })}
    />
  );
  const historyRows = historyEntries.map((entry) => (
    <HistoryRow key={`${entry.kind}:${entry.id}`} entry={entry} nowMs={nowMs} />
  ));

  return [
    { key: 'contents', title: t('detail.contents'), count: contentRows.length, rows: contentRows },
    { key: 'upcoming', title: t('detail.upcoming'), rows: eventRows },
    { key: 'labels', title: t('detail.labels'), rows: [...codeRows, attachRow] },
    { key: 'history', title: t('history.title'), rows: historyRows },
  ];
}
