import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

const STATUS_TONES = { planned: 'info', in_progress: 'success', done: 'neutral' } as const;

export function EventStatusChip({ status }: { status: keyof typeof STATUS_TONES }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`eventStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
