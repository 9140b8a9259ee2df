import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../shared/services/ServicesContext';
import type { PushMessage } from '../../shared/services/types';
import { useSession } from '../../sync/SessionContext';

const NOTICE_DURATION_MS = 10_000;

/** The latest push message, until it is dismissed or times out. Each message also starts a sync. */
export function useNotice(): { notice: PushMessage | null; dismissNotice: () => void } {
  const { pushGateway, network } = useServices();
  const session = useSession();
  const [notice, setNotice] = useState<PushMessage | null>(null);

  useEffect(() => {
    if (!pushGateway) return undefined;
    let needsRegistration = true;
    return network.subscribe((isOnline) => {
      if (!isOnline || !needsRegistration) return;
      needsRegistration = false;
      // A failed registration is repeated at the next reconnect.
      pushGateway.register().catch(() => {
        needsRegistration = true;
      });
    });
  }, [pushGateway, network]);

  useEffect(
    () =>
      pushGateway?.onMessage((message) => {
        setNotice(message);
        AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
        void session.syncNow();
      }),
    [pushGateway, session],
  );

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return { notice, dismissNotice: () => setNotice(null) };
}
