import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/components/Banner';
import { useReaderState } from '../ReaderContext';
import { isBatteryLow } from '../readerState';

/** A fault or a low battery of the connected reader. */
export function ReaderWarning(): ReactElement | null {
  const { t } = useTranslation('reader');
  const fault = useReaderState((state) => state.fault);
  const isLow = useReaderState((state) => isBatteryLow(state.batteryPercent));

  if (fault) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t(`faults.${fault}.title`)}
        message={t(`faults.${fault}.message`)}
      />
    );
  }
  if (!isLow) return null;
  return (
    <Banner
      tone="warning"
      icon="battery-alert-variant-outline"
      title={t('lowBattery.title')}
      message={t('lowBattery.message')}
    />
  );
}
