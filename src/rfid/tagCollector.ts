import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PullListener } from './radio';

export const MAX_SWEEP_TAG_COUNT = 2_000;
/** Keeps a sweep under 10 renders a second, whatever the read rate. */
const PUBLISH_INTERVAL_MS = 160;

export interface SweepState {
  /** `preview` follows each pull that leaves at least one tag. */
  phase: 'waiting' | 'reading' | 'preview';
  tagCount: number;
  /** Updated when a pull ends. */
  epcs: readonly string[];
  /** The last pull ended with nothing collected. */
  isEmptyResult: boolean;
}

export interface TagCollector {
  store: StoreApi<SweepState>;
  /** Each pull adds to the tags of the earlier ones. Calls `finishPull` at the cap. */
  startPull(finishPull: () => void): PullListener;
  setPhase: (phase: 'waiting' | 'preview') => void;
}

/** Takes in every read synchronously and publishes to the screen on a timer. */
export function createTagCollector(): TagCollector {
  const store = createStore<SweepState>(() => ({
    phase: 'waiting',
    tagCount: 0,
    epcs: [],
    isEmptyResult: false,
  }));
  const epcs = new Set<string>();

  function startPull(finishPull: () => void): PullListener {
    const publishTimer = setInterval(() => {
      if (epcs.size !== store.getState().tagCount) store.setState({ tagCount: epcs.size });
    }, PUBLISH_INTERVAL_MS);
    store.setState({ phase: 'reading', isEmptyResult: false });
    return {
      onTag({ epc }) {
        if (epcs.size < MAX_SWEEP_TAG_COUNT) epcs.add(epc);
        else finishPull();
      },
      onEnd(reason) {
        clearInterval(publishTimer);
        store.setState({
          phase: epcs.size > 0 ? 'preview' : 'waiting',
          tagCount: epcs.size,
          epcs: Array.from(epcs),
          isEmptyResult: epcs.size === 0 && reason === 'finished',
        });
      },
    };
  }

  return { store, startPull, setPhase: (phase) => store.setState({ phase }) };
}
