import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlockedStatus } from '../../domain/itemStatus';
import type { LineEntry } from '../../domain/lineGroups';
import { getLineGroupName } from '../../domain/lineGroups';
import { Chip } from '../../shared/components/Chip';
import { Icon } from '../../shared/components/Icon';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import type { CheckStage } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';
import { PopIn } from './PopIn';

/** An older check mark does not animate, so scrolling stays still. */
const FRESH_SCAN_MS = 2000;

/** The end of a line's row: a problem with the item first, otherwise the line's state in this stage. */
export function LineStatus({
  entry: { line, item },
  stage,
}: {
  entry: LineEntry;
  stage: CheckStage;
}): ReactElement {
  const { t } = useTranslation(['common', 'check']);
  const session = useSession();
  const groupName = getLineGroupName(line, stage);

  if (isBlockedStatus(item.status) || item.status === 'lost') return <ItemStatusChip status={item.status} />;
  if (groupName === 'pending') {
    if (stage === 'return' && line.stage !== 'loaded') return <Chip label={t('check:skip.notDispatched')} />;
    if (item.isCase) return <Icon name="chevron-right" />;
    const label = line.stage === 'loaded' ? t('itemStatus.out') : t(`lineStage.${line.stage}`);
    return <Chip label={label} tone="warning" />;
  }
  if (groupName === 'returned' && stage !== 'return')
    return <Chip label={t('lineStage.returned')} tone="info" />;

  const checkMark = (
    <Icon name="check-circle" size={26} color={groupName === 'checked' ? 'success' : 'info'} />
  );
  const isFresh = session.getNowMs() - Date.parse(line.updatedAt) < FRESH_SCAN_MS;
  return isFresh ? <PopIn key={line.id}>{checkMark}</PopIn> : checkMark;
}
