import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { findItemByRead } from '../../domain/codes';
import { createUnknownFeedback } from '../../scanner/check/checkFeedback';
import { useScanCue } from '../../scanner/input/useScanCue';
import type { ScanFeedbackState } from '../../scanner/input/useScanFeedback';
import type { CodeRead } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';

/** Returns a read handler that opens Item detail, also once an unknown code is registered or attached. */
export function useLookUp({ showFeedback, clearFeedback }: ScanFeedbackState): (read: CodeRead) => void {
  const { t } = useTranslation(['check', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const playCue = useScanCue();
  const interruptedReadRef = useRef<CodeRead | null>(null);

  useFocusEffect(
    useCallback(() => {
      const read = interruptedReadRef.current;
      interruptedReadRef.current = null;
      const item = read && findItemByRead(session.view, read);
      if (item) navigation.navigate('ItemDetail', { itemId: item.id });
    }, [navigation, session]),
  );

  return (read) => {
    const item = findItemByRead(session.view, read);
    if (item) {
      clearFeedback();
      playCue('success');
      navigation.navigate('ItemDetail', { itemId: item.id });
      return;
    }
    showFeedback(
      createUnknownFeedback(t, read, (route) => {
        interruptedReadRef.current = read;
        navigation.navigate(route, { read });
      }),
    );
  };
}
