import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastView } from '../../shared/components/ToastView';
import type { ScanCue } from '../../shared/services/deviceTypes';
import type { Tone } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/tokens';
import type { ScanFeedbackState } from './useScanFeedback';

const CUE_TONES: Record<ScanCue, Tone> = { success: 'success', repeat: 'warning', refusal: 'danger' };

/** Floats at the bottom of its parent. */
export function FeedbackToast({ scanFeedback }: { scanFeedback: ScanFeedbackState }): ReactElement | null {
  const { store, clearFeedback } = scanFeedback;
  // `useStore` would render the toast before the scan's records, and lay the screen out twice.
  const [feedback, setFeedback] = useState(store.getState);
  useLayoutEffect(() => store.subscribe(setFeedback), [store]);
  if (!feedback) return null;

  const actions = feedback.actions?.map((action) => ({
    ...action,
    onPress: () => {
      clearFeedback();
      return action.onPress();
    },
  }));

  return (
    <View style={styles.overlay}>
      <ToastView
        tone={feedback.tone ?? CUE_TONES[feedback.cue]}
        title={feedback.title}
        detail={feedback.detail}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.md },
});
