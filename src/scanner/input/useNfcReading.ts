import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NfcAvailability, NfcReadOptions } from '../../shared/services/deviceTypes';
import { useServices } from '../../shared/services/ServicesContext';

interface NfcReadingOptions {
  isSelected: boolean;
  isActive: boolean;
  onTag: NfcReadOptions['onTag'];
  onEnd: NfcReadOptions['onEnd'];
}

/** Reads tags while NFC is selected and the screen is active. Returns the availability of NFC. */
export function useNfcReading({ isSelected, isActive, onTag, onEnd }: NfcReadingOptions): NfcAvailability {
  const { nfc } = useServices();
  const prompt = useTranslation('scanner').t('nfc.hint');
  const [availability, setAvailability] = useState<NfcAvailability>('unsupported');
  const handleTag = useEffectEvent(onTag);
  const handleEnd = useEffectEvent(onEnd);

  // The user can switch NFC on or off outside the app.
  useEffect(() => {
    if (!isActive) return;
    nfc.getAvailability().then(setAvailability, () => setAvailability('unsupported'));
  }, [nfc, isActive, isSelected]);

  const isReading = isSelected && isActive && availability === 'ready';
  useEffect(() => {
    if (!isReading) return undefined;
    return nfc.startReading({ prompt, onTag: (uid) => handleTag(uid), onEnd: (error) => handleEnd(error) });
  }, [nfc, isReading, prompt]);

  return availability;
}
