import { useEffect, useState } from 'react';

import { type NearbyReader, scanForReaders } from '../../rfid/discovery';
import { useIsScreenActive } from '../../scanner/input/useIsScreenActive';
import { useServices } from '../../shared/services/ServicesContext';

const REFRESH_INTERVAL_MS = 500;
/** A reader that is silent for this long leaves the list, and a search this long without one reports none. */
const ADVERTISEMENT_TIMEOUT_MS = 8_000;

export interface ReaderSearch {
  status: 'searching' | 'noneFound' | 'failed';
  /** In order of discovery, so that no row moves under the user's finger. */
  readers: NearbyReader[];
}

const INITIAL_SEARCH: ReaderSearch = { status: 'searching', readers: [] };

/** Scans while the screen is active. The scan continues after `noneFound`. */
export function useNearbyReaders(): ReaderSearch & { restartSearch: () => void } {
  const { ble } = useServices();
  const isActive = useIsScreenActive();
  const [search, setSearch] = useState(INITIAL_SEARCH);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isActive) return undefined;
    const startTimeMs = Date.now();
    const sightings = new Map<string, NearbyReader & { seenAtMs: number }>();
    const timer = setInterval(() => {
      const oldestTimeMs = Date.now() - ADVERTISEMENT_TIMEOUT_MS;
      setSearch({
        status: startTimeMs > oldestTimeMs ? 'searching' : 'noneFound',
        readers: Array.from(sightings.values()).filter(({ seenAtMs }) => seenAtMs > oldestTimeMs),
      });
    }, REFRESH_INTERVAL_MS);
    const stopScan = scanForReaders(
      ble,
      (reader) => sightings.set(reader.deviceId, { ...reader, seenAtMs: Date.now() }),
      () => {
        clearInterval(timer);
        setSearch({ status: 'failed', readers: [] });
      },
    );
    return () => {
      clearInterval(timer);
      stopScan();
    };
  }, [ble, isActive, restartCount]);

  function restartSearch(): void {
    setSearch(INITIAL_SEARCH);
    setRestartCount(restartCount + 1);
  }

  return { ...search, restartSearch };
}
