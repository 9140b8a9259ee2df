import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../shared/components/Header';
import { Text } from '../../shared/components/Text';
import { useCompactLayout } from '../../shared/hooks/useCompactLayout';
import { useFormat } from '../../shared/i18n/useFormat';
import type { ScanTarget } from '../../shared/scanTypes';
import { useTargetLabel } from '../check/useTargetLabel';

interface SweepHeaderProps {
  target: ScanTarget;
  tagCount: number;
  isPreview: boolean;
  onBack: () => void;
}

export function SweepHeader({ target, tagCount, isPreview, onBack }: SweepHeaderProps): ReactElement {
  const { t } = useTranslation('sweep');
  const { formatNumber } = useFormat();
  const targetLabel = useTargetLabel(target);
  const { isShort } = useCompactLayout();
  return (
    <Header title={t(isPreview ? 'previewTitle' : 'title')} onBack={onBack}>
      <Text color="onBrand" isCentered>
        <Text variant={isShort && isPreview ? 'title' : 'display'} color="onBrand" isTabular>
          {formatNumber(tagCount)}
        </Text>{' '}
        {t('tagsRead', { count: tagCount })}
      </Text>
      <Text color="onBrand" isCentered numberOfLines={2}>
        {targetLabel}
      </Text>
    </Header>
  );
}
