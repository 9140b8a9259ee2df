import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCodeOrName, getItemSubtitle } from '../../domain/itemText';
import { getJobName } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import type { SweepCandidate } from '../../domain/sweep';
import { CheckboxRow } from '../../shared/components/CheckboxRow';
import { Chip } from '../../shared/components/Chip';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { describeSkip } from '../check/checkText';
import type { SweepRow } from './sweepRows';
import { UnknownTagRow } from './UnknownTagRow';

interface SweepRowViewProps {
  row: SweepRow;
  isTicked: boolean;
  onTick: (isTicked: boolean) => void;
}

export function SweepRowView({ row, isTicked, onTick }: SweepRowViewProps): ReactElement {
  const { t } = useTranslation('sweep');
  const { t: tCheck } = useTranslation(['check', 'common']);

  function describeCandidate({
    item,
    strayReason,
    returnsFrom,
    conflictingJobs,
  }: SweepCandidate): string | null {
    if (strayReason?.kind === 'neverPicked') return t('reasons.neverPicked');
    if (strayReason) return t('reasons.outOnOtherJob', { job: getJobName(strayReason.job) });
    if (returnsFrom[0]) return t('reasons.returnsFrom', { job: getJobName(returnsFrom[0]) });
    if (conflictingJobs[0]) return t('reasons.alsoOnJob', { job: getJobName(conflictingJobs[0]) });
    return item.status === 'lost' ? t('reasons.lost') : null;
  }

  function renderCheckbox(item: Item, detail: string | null, isWarning: boolean): ReactElement {
    return (
      <CheckboxRow
        title={item.name}
        subtitle={getItemSubtitle(item, detail)}
        left={<ItemIconTile item={item} tone={isWarning ? 'warning' : 'neutral'} />}
        isChecked={isTicked}
        onChange={onTick}
      />
    );
  }

  switch (row.kind) {
    case 'candidate': {
      const { item, strayReason, conflictingJobs } = row.candidate;
      return renderCheckbox(
        item,
        describeCandidate(row.candidate),
        strayReason !== null || conflictingJobs.length > 0,
      );
    }
    case 'swap': {
      const { item, replacedItem } = row.swap;
      return renderCheckbox(item, t('reasons.swapFor', { code: getCodeOrName(replacedItem) }), true);
    }
    case 'skipped': {
      const { item, kind } = row.skipped;
      const isRefused = kind === 'blocked' || kind === 'notDispatched';
      return (
        <ListRow
          title={item.name}
          subtitle={getItemSubtitle(item, item.status === 'lost' ? t('reasons.lost') : item.category)}
          left={<ItemIconTile item={item} />}
          right={isRefused && <Chip label={describeSkip(tCheck, row.skipped)} tone="danger" />}
        />
      );
    }
    case 'unknown':
      return <UnknownTagRow epc={row.key} />;
  }
}
