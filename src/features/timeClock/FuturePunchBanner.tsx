import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFuturePunches } from '../../domain/punches';
import { Banner } from '../../shared/components/Banner';
import { useFormat } from '../../shared/i18n/useFormat';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';

/** Lists the punches that a wrong clock dated in the future, which the rest of the screen leaves out. */
export function FuturePunchBanner({ nowMs }: { nowMs: number }): ReactElement | null {
  const { t } = useTranslation('timeClock');
  const { formatDateTime } = useFormat();
  const punches = useRecords((view) => listFuturePunches(view, nowMs), [nowMs]);
  if (punches.length === 0) return null;

  const count = punches.length;
  const punchLines = punches.map(({ type, at }) =>
    joinParts([t(`punches.type.${type}`), formatDateTime(at)]),
  );
  return (
    <Banner
      tone="danger"
      icon="clock-alert-outline"
      title={t('futurePunches.title', { count })}
      message={joinLines([t('futurePunches.message'), ...punchLines])}
    />
  );
}
