import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getDisplayCode } from '../../domain/codes';
import type { LineEntry } from '../../domain/lineGroups';
import { getLineGroupName } from '../../domain/lineGroups';
import type { Progress } from '../../domain/progress';
import { getCaseProgress } from '../../domain/progress';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import type { CheckStage } from '../../shared/scanTypes';
import { joinParts } from '../../shared/utils/joinText';
import { useRecord } from '../../sync/hooks';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';
import { LineStatus } from './LineStatus';

const TILE_TONES = { pending: undefined, checked: 'success', returned: 'info' } as const;

interface LineRowProps {
  entry: LineEntry;
  stage: CheckStage;
  nowMs: number;
  onPress: (entry: LineEntry) => void;
}

/** The counts are those of a case's contents. */
function ItemLineRow({
  entry,
  stage,
  nowMs,
  onPress,
  doneCount = 0,
  totalCount = 0,
}: LineRowProps & Partial<Progress>): ReactElement {
  const { line, item } = entry;
  const { t } = useTranslation(['materialCheck', 'common']);
  const describeAuthor = useDescribeAuthor();
  const groupName = getLineGroupName(line, stage);
  const code = getDisplayCode(item);

  let detail =
    groupName === 'pending' ? item.category : describeAuthor(line.updatedBy, line.updatedAt, nowMs);
  if (doneCount < totalCount) detail = t(`caseProgress.${stage}`, { doneCount, totalCount });

  return (
    <ListRow
      testID={`line-${groupName}-${code ?? item.id}`}
      title={item.name}
      subtitle={joinParts([code, detail])}
      left={<ItemIconTile item={item} tone={TILE_TONES[groupName]} />}
      right={<LineStatus entry={entry} stage={stage} />}
      accessibilityLabel={joinParts([
        item.name,
        code,
        t(`common:lineStage.${line.stage}`),
        t(`common:itemStatus.${item.status}`),
        detail,
      ])}
      onPress={() => onPress(entry)}
    />
  );
}

/** Unlike other rows, a case's row changes when a different line does. */
function CaseLineRow(props: LineRowProps): ReactElement {
  const { entry, stage } = props;
  const contents = useRecord(
    useShallow((view) => getCaseProgress(view, entry.line.eventId, entry.item.id, stage)),
  );
  return <ItemLineRow {...props} {...contents} />;
}

export function LineRow(props: LineRowProps): ReactElement {
  return props.entry.item.isCase ? <CaseLineRow {...props} /> : <ItemLineRow {...props} />;
}
