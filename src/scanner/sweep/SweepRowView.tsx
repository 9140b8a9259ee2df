import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayCode } from '../../domain/codes';
import { getJobName } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import type { SweepCandidate } from '../../domain/sweep';
import { CheckboxRow } from '../../shared/components/CheckboxRow';
import { Chip } from '../../shared/components/Chip';
import { IconTile } from '../../shared/components/IconTile';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useCheckText } from '../check/useCheckText';
import { describeItem } from '../picker/describeItem';
import type { SweepRow } from './sweepRows';

interface SweepRowViewProps {
  row: SweepRow;
  isTicked: boolean;
  onTick: (isTicked: boolean) => void;
}

export function SweepRowView({ row, isTicked, onTick }: SweepRowViewProps): ReactElement {
  const { t } = useTranslation('sweep');
  const navigation = useNavigation();
  const { describeSkip } = useCheckText();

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
        subtitle={describeItem(item, detail)}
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
      return renderCheckbox(
        item,
        t('reasons.swapFor', { code: getDisplayCode(replacedItem) ?? replacedItem.name }),
        true,
      );
    }
    case 'skipped': {
      const { item, kind } = row.skipped;
      const isRefused = kind === 'blocked' || kind === 'notDispatched';
      return (
        <ListRow
          title={item.name}
          subtitle={describeItem(item, item.status === 'lost' ? t('reasons.lost') : item.category)}
          left={<ItemIconTile item={item} />}
          right={isRefused && <Chip label={describeSkip(row.skipped)} tone="danger" />}
        />
      );
    }
    case 'unknown':
      return (
        <ListRow
          title={t('notRegistered')}
          subtitle={row.key}
          left={<IconTile icon="help" tone="danger" />}
          action={{
            label: t('register'),
            onPress: () => navigation.navigate('RegisterItem', { read: { code: row.key, method: 'rfid' } }),
          }}
        />
      );
  }
}
