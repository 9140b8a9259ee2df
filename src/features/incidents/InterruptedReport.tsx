import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../../sync/SessionContext';
import { listDrafts } from './drafts';

/** Reopens the incident form at launch if the system killed the app behind the camera or the photo picker. */
export function InterruptedReport(): null {
  const navigation = useNavigation();
  const session = useSession();

  useEffect(() => {
    const draft = listDrafts(session).find(({ isPickerOpen }) => isPickerOpen);
    if (draft) navigation.navigate('NewIncident', draft.origin);
  }, [navigation, session]);

  return null;
}
