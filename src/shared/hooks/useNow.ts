import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the phone's time in epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const services = useServices();
  const [nowMs, setNowMs] = useState(() => services.getTimeMs());

  useEffect(() => {
    const updateNow = (): void => setNowMs(services.getTimeMs());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = services.appState.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services, intervalMs]);

  return nowMs;
}
