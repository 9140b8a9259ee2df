import EventEmitter from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../shared/services/types';
import type { PullListener } from './radio';

const MIN_RSSI_DBM = -80;
const MAX_RSSI_DBM = -30;
const SMOOTHING_READ_COUNT = 5;
/** No packet says that a tag is out of range. */
export const SIGNAL_TIMEOUT_MS = 1_000;
const NEAR_LEVEL = 35;
const VERY_CLOSE_LEVEL = 70;
const PUBLISH_INTERVAL_MS = 100;
const SLOWEST_BEEP_INTERVAL_MS = 1_000;
const FASTEST_BEEP_INTERVAL_MS = 100;

export interface RadarState {
  isSearching: boolean;
  /** From 0 to 100; null while the tag does not answer. */
  level: number | null;
}

export interface Radar {
  store: StoreApi<RadarState>;
  startPull(): PullListener;
  subscribeToBeeps(listener: () => void): Unsubscribe;
}

export function getSignalLevel(rssiDbm: number): number {
  const fraction = (rssiDbm - MIN_RSSI_DBM) / (MAX_RSSI_DBM - MIN_RSSI_DBM);
  return Math.round(100 * Math.min(Math.max(fraction, 0), 1));
}

/** Geometric, so that equal steps of `level` sound like equal changes of tempo. */
function getBeepIntervalMs(level: number): number {
  return SLOWEST_BEEP_INTERVAL_MS * (FASTEST_BEEP_INTERVAL_MS / SLOWEST_BEEP_INTERVAL_MS) ** (level / 100);
}

export function getProximity({
  isSearching,
  level,
}: RadarState): 'idle' | 'noSignal' | 'far' | 'near' | 'veryClose' {
  if (!isSearching) return 'idle';
  if (level === null) return 'noSignal';
  if (level >= VERY_CLOSE_LEVEL) return 'veryClose';
  return level >= NEAR_LEVEL ? 'near' : 'far';
}

export function createRadar(): Radar {
  const events = new EventEmitter<{ beep: [] }>();
  const store = createStore<RadarState>(() => ({ isSearching: false, level: null }));

  function startPull(): PullListener {
    let recentDbm: number[] = [];
    let signalTimer: ReturnType<typeof setTimeout> | undefined;
    let beepTimer: ReturnType<typeof setTimeout> | undefined;

    const getLevel = (): number =>
      getSignalLevel(recentDbm.reduce((sum, dbm) => sum + dbm, 0) / recentDbm.length);
    const publishTimer = setInterval(
      () => store.setState({ level: recentDbm.length > 0 ? getLevel() : null }),
      PUBLISH_INTERVAL_MS,
    );

    function playBeeps(): void {
      events.emit('beep');
      beepTimer = setTimeout(playBeeps, getBeepIntervalMs(getLevel()));
    }

    function clearSignal(): void {
      recentDbm = [];
      clearTimeout(signalTimer);
      clearTimeout(beepTimer);
    }

    store.setState({ isSearching: true });
    return {
      onTag({ rssiDbm }) {
        const isNewSignal = recentDbm.length === 0;
        recentDbm = [...recentDbm, rssiDbm].slice(-SMOOTHING_READ_COUNT);
        if (isNewSignal) playBeeps();
        clearTimeout(signalTimer);
        signalTimer = setTimeout(clearSignal, SIGNAL_TIMEOUT_MS);
      },
      onEnd() {
        clearSignal();
        clearInterval(publishTimer);
        store.setState({ isSearching: false, level: null });
      },
    };
  }

  return {
    store,
    startPull,
    subscribeToBeeps(listener) {
      events.on('beep', listener);
      return () => events.off('beep', listener);
    },
  };
}
