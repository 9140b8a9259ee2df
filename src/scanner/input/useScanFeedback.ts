import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LabelledAction } from '../../shared/components/LinkButton';
import type { ScanCue } from '../../shared/services/deviceTypes';
import { useServices } from '../../shared/services/ServicesContext';
import type { Tone } from '../../shared/theme/colors';
import { useScanCue } from './useScanCue';

const FEEDBACK_DURATION_MS = 7_000;

export interface ScanFeedback {
  cue: ScanCue;
  /** Replaces the colour of `cue`, for an accepted read with a warning. */
  tone?: Tone;
  title: string;
  detail?: string;
  /** Pressing an action clears the feedback first. */
  actions?: LabelledAction[];
  /** Stays until an action is pressed or the next feedback replaces it. */
  isPersistent?: boolean;
}

export interface ScanFeedbackState {
  /** A store, so that a new feedback renders the toast and not its screen. */
  store: StoreApi<ScanFeedback | null>;
  showFeedback: (feedback: ScanFeedback) => void;
  clearFeedback: () => void;
}

/** Holds the result of the latest read, and reports it by haptic, sound and screen reader. */
export function useScanFeedback(): ScanFeedbackState {
  const { nfc } = useServices();
  const playCue = useScanCue();
  const [store] = useState(() => createStore<ScanFeedback | null>(() => null));
  const clearFeedback = useCallback(() => store.setState(null, true), [store]);

  const showFeedback = useCallback(
    (feedback: ScanFeedback) => {
      const message = [feedback.title, feedback.detail].filter(Boolean).join('. ');
      store.setState(feedback, true);
      playCue(feedback.cue);
      AccessibilityInfo.announceForAccessibility(message);
      nfc.showMessage(message);
    },
    [store, nfc, playCue],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((feedback) => {
      clearTimeout(timer);
      if (feedback && !feedback.isPersistent) timer = setTimeout(clearFeedback, FEEDBACK_DURATION_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, clearFeedback]);

  return { store, showFeedback, clearFeedback };
}
