import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

const STATUS_APPEARANCES = {
  in_stock: { tone: 'success' },
  out: { tone: 'info' },
  in_maintenance: { tone: 'danger', icon: 'wrench' },
  written_off: { tone: 'neutral', icon: 'cancel' },
  lost: { tone: 'danger', icon: 'help-circle' },
} as const;

/** Memoised, because a recycled row usually keeps its status. */
export const ItemStatusChip = memo(function ItemStatusChip({
  status,
}: {
  status: keyof typeof STATUS_APPEARANCES;
}): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`itemStatus.${status}`)} {...STATUS_APPEARANCES[status]} />;
});
