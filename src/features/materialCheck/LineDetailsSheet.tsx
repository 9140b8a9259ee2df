import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventTarget } from '../../domain/evaluateScan';
import { evaluateItem } from '../../domain/evaluateScan';
import { getItemSubtitle } from '../../domain/itemText';
import type { PickLine } from '../../domain/records';
import { describeConflicts } from '../../scanner/check/checkText';
import { findUndoEntry } from '../../scanner/check/undoHistory';
import type { ScanCheck } from '../../scanner/check/useScanCheck';
import { BottomSheet } from '../../shared/components/BottomSheet';
import { Button } from '../../shared/components/Button';
import type { IconName } from '../../shared/components/Icon';
import { IconTile } from '../../shared/components/IconTile';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { joinLines } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';
import { useServerNow } from '../../sync/useServerNow';

interface LineDetailsSheetProps {
  line: PickLine;
  target: EventTarget;
  scanCheck: ScanCheck;
  onClose: () => void;
}

export function LineDetailsSheet({
  line,
  target,
  scanCheck,
  onClose,
}: LineDetailsSheetProps): ReactElement | null {
  const { t } = useTranslation(['materialCheck', 'common']);
  const { t: tCheck } = useTranslation(['check', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const describeAuthor = useDescribeAuthor();
  const evaluation = useRecords(
    (view) => {
      const item = view.getItem(line.itemId);
      return item && evaluateItem(view, target, item);
    },
    [line, target],
  );
  if (!evaluation) return null;

  const { item } = evaluation;
  const itemId = item.id;
  const undoEntry = findUndoEntry(session, line);
  const otherJobs =
    evaluation.kind === 'accepted' ? [...evaluation.returnsFrom, ...evaluation.conflictingJobs] : [];

  /** The sheet covers the toast and other screens, so every action closes it first. */
  function closeThen(action: () => unknown): () => unknown {
    return () => {
      onClose();
      return action();
    };
  }

  function renderLink(icon: IconName, title: string, navigate: () => void): ReactElement {
    return <ListRow hasChevron title={title} left={<IconTile icon={icon} />} onPress={closeThen(navigate)} />;
  }

  return (
    <BottomSheet isVisible title={item.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          title={t(`common:lineStage.${line.stage}`)}
          subtitleLines={0}
          subtitle={joinLines([
            getItemSubtitle(item),
            line.stage !== 'pending' && describeAuthor(line.updatedBy, line.updatedAt, nowMs),
            ...describeConflicts(tCheck, session.view, item, otherJobs),
          ])}
          left={<ItemIconTile item={item} />}
          right={<ItemStatusChip status={item.status} />}
        />
      </RowGroup>
      <RowGroup>
        {item.isCase &&
          renderLink('format-list-checks', t('details.caseContents'), () =>
            navigation.navigate('CaseView', { target, caseId: itemId, method: 'manual' }),
          )}
        {renderLink('radar', t('details.locate'), () => navigation.navigate('LocateItem', { itemId }))}
        {renderLink('information-outline', t('details.itemDetail'), () =>
          navigation.navigate('ItemDetail', { itemId }),
        )}
      </RowGroup>
      {undoEntry && line.stage !== 'pending' && (
        <Button
          variant="secondary"
          icon="undo"
          label={t(`details.undo.${line.stage}`)}
          onPress={closeThen(() => scanCheck.undoEntry(undoEntry))}
        />
      )}
      {evaluation.kind === 'accepted' && (
        <Button
          icon="check"
          label={t(`details.checkByHand.${target.stage}`)}
          onPress={closeThen(() => scanCheck.checkByHand(itemId))}
        />
      )}
    </BottomSheet>
  );
}
