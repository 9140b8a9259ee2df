import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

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
  feedback: ScanFeedback | null;
  showFeedback: (feedback: ScanFeedback) => void;
  clearFeedback: () => void;
}

/** Holds the result of the latest read, and reports it by haptic, sound and screen reader. */
export function useScanFeedback(): ScanFeedbackState {
  const { nfc } = useServices();
  const playCue = useScanCue();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const clearFeedback = useCallback(() => setFeedback(null), []);

  const showFeedback = useCallback(
    (nextFeedback: ScanFeedback) => {
      const message = [nextFeedback.title, nextFeedback.detail].filter(Boolean).join('. ');
      setFeedback(nextFeedback);
      playCue(nextFeedback.cue);
      AccessibilityInfo.announceForAccessibility(message);
      nfc.showMessage(message);
    },
    [nfc, playCue],
  );

  useEffect(() => {
    if (!feedback || feedback.isPersistent) return undefined;
    const timer = setTimeout(clearFeedback, FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback, clearFeedback]);

  return { feedback, showFeedback, clearFeedback };
}
