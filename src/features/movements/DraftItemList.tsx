import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getDisplayCode } from '../../domain/codes';
import { isBlockedStatus } from '../../domain/itemStatus';
import { getItemSubtitle } from '../../domain/itemText';
import { findOpenJobs } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import { describeConflicts } from '../../scanner/check/checkText';
import { removeFromDraft } from '../../scanner/check/dispatchDraft';
import { CardList } from '../../shared/components/CardList';
import { IconButton } from '../../shared/components/IconButton';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { joinLines } from '../../shared/utils/joinText';
import { useRecord } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';

interface DraftItemListProps {
  items: readonly Item[];
  header?: ReactNode;
  empty: ReactNode;
}

function DraftItemRow({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('movements');
  const { t: tCheck } = useTranslation(['check', 'common']);
  const session = useSession();
  const showSaveError = useSaveErrorToast();
  const isBlocked = isBlockedStatus(item.status);
  const conflicts = useRecord(
    useShallow((view) => describeConflicts(tCheck, view, item, findOpenJobs(view, item.id))),
  );
  const conflictTone = conflicts.length > 0 ? 'warning' : undefined;

  return (
    <ListRow
      testID={`draft-${getDisplayCode(item) ?? item.id}`}
      left={<ItemIconTile item={item} tone={isBlocked ? 'danger' : conflictTone} />}
      title={item.name}
      subtitle={joinLines([
        getItemSubtitle(item),
        isBlocked && tCheck(`common:itemStatus.${item.status}`),
        ...conflicts,
      ])}
      subtitleLines={0}
      right={
        <IconButton
          icon="close"
          accessibilityLabel={t('form.remove', { item: item.name })}
          onPress={() => removeFromDraft(session, [item.id]).catch(showSaveError)}
        />
      }
    />
  );
}

const renderRow = (item: Item): ReactElement => <DraftItemRow item={item} />;

export function DraftItemList({ items, header, empty }: DraftItemListProps): ReactElement {
  return (
    <CardList
      hasFooter
      sections={[{ key: 'items', rows: items }]}
      getRowKey={(item) => item.id}
      renderRow={renderRow}
      header={header}
      empty={empty}
    />
  );
}
