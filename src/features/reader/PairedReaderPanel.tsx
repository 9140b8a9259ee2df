import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReaderStatusCard } from '../../rfid/components/ReaderStatusCard';
import { ReaderWarning } from '../../rfid/components/ReaderWarning';
import { useReaderManager, useReaderState } from '../../rfid/ReaderContext';
import { READ_RANGES } from '../../rfid/readerState';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { IconTile } from '../../shared/components/IconTile';
import { RadioRow } from '../../shared/components/RadioRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { useDialog } from '../../shared/hooks/useDialog';
import { useServices } from '../../shared/services/ServicesContext';
import { Hint } from './Hint';

const RANGE_ICONS = { short: 'wifi-strength-1', medium: 'wifi-strength-2', long: 'wifi-strength-4' } as const;

interface PairedReaderPanelProps {
  name: string;
  /** Android reports a revoked permission only as failed connections. */
  isPermissionDenied: boolean;
}

export function PairedReaderPanel({ name, isPermissionDenied }: PairedReaderPanelProps): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  const { system } = useServices();
  const { confirm } = useDialog();
  const manager = useReaderManager();
  const readRange = useReaderState((state) => state.readRange);
  const connection = useReaderState((state) => state.connection);
  const problem = isPermissionDenied && connection !== 'connected' ? 'permissionDenied' : connection;

  async function unpairReader(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unpair.title', { name }),
      message: t('unpair.message'),
      confirmLabel: t('unpair.action'),
      tone: 'danger',
      icon: 'bluetooth-off',
    });
    if (isConfirmed) await manager.unpair();
  }

  const settingsAction = { label: t('common:actions.openSettings'), onPress: () => system.openSettings() };
  return (
    <>
      <ReaderStatusCard />
      {(problem === 'lost' || problem === 'bluetoothOff' || problem === 'permissionDenied') && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={t(`reconnectHints.${problem}.title`)}
          message={t(`reconnectHints.${problem}.message`)}
          action={problem === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
      <ReaderWarning />
      <SectionHeader title={t('range.title')} />
      <RowGroup>
        {READ_RANGES.map((range) => (
          <RadioRow
            key={range}
            title={t(`range.${range}.title`)}
            subtitle={t(`range.${range}.subtitle`)}
            left={<IconTile icon={RANGE_ICONS[range]} tone={range === readRange ? 'success' : 'neutral'} />}
            isSelected={range === readRange}
            onSelect={() => manager.setReadRange(range)}
          />
        ))}
      </RowGroup>
      <Hint text={t('range.hint')} />
      <Button label={t('unpair.action')} variant="secondary" icon="link-variant-off" onPress={unpairReader} />
    </>
  );
}
