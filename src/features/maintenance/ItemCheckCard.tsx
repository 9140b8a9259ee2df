import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemLabel } from '../../domain/itemText';
import { evaluateMaintenanceRead } from '../../domain/maintenance';
import type { Item } from '../../domain/records';
import { ScanSheet } from '../../scanner/input/ScanSheet';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { FieldError } from '../../shared/components/FieldError';
import { Text } from '../../shared/components/Text';
import { useDialog } from '../../shared/hooks/useDialog';
import type { CodeRead } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';

export type ItemCheck = 'scanned' | 'manual';

interface ItemCheckCardProps {
  item: Item;
  check: ItemCheck | null;
  onCheck: (check: ItemCheck) => void;
  error?: string;
}

/** Has the user prove that `item` is at hand: by a scan or, without a readable label, by a confirmation. */
export function ItemCheckCard({ item, check, onCheck, error }: ItemCheckCardProps): ReactElement {
  const { t } = useTranslation('maintenance');
  const session = useSession();
  const { confirm } = useDialog();
  const [isScanning, setIsScanning] = useState(false);
  const itemText = getItemLabel(item);

  function handleRead(read: CodeRead): string | null {
    const { kind } = evaluateMaintenanceRead(session.view, item.id, read);
    if (kind !== 'accepted') {
      return t(kind === 'unknown' ? 'check.unknownCode' : 'check.otherItem', { item: itemText });
    }
    onCheck('scanned');
    return null;
  }

  async function confirmWithoutScan(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'tag-off-outline',
      title: t('check.noLabelTitle'),
      message: t('check.noLabelMessage', { item: itemText }),
      confirmLabel: t('check.noLabelConfirm'),
    });
    if (isConfirmed) onCheck('manual');
  }

  return (
    <Card>
      <Text variant="section" role="heading">
        {t('check.title')}
      </Text>
      {check ? (
        <Banner tone="success" icon="check-circle" title={t(`check.${check}`)} />
      ) : (
        <>
          {error ? <FieldError message={error} /> : <Text variant="secondary">{t('check.hint')}</Text>}
          <Button icon="line-scan" label={t('check.scan')} onPress={() => setIsScanning(true)} />
          <Button variant="text" label={t('check.noLabel')} onPress={confirmWithoutScan} />
        </>
      )}
      <ScanSheet
        isVisible={isScanning}
        title={itemText}
        onRead={handleRead}
        onClose={() => setIsScanning(false)}
      />
    </Card>
  );
}
