import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ToastContext, type Toast } from '../hooks/useToast';
import { spacing } from '../theme/tokens';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ToastView } from './ToastView';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 92;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [current, setCurrent] = useState<{ toast: Toast; key: number } | null>(null);
  const toastCountRef = useRef(0);

  const showToast = useCallback((toast: Toast) => {
    // A new key remounts the snackbar, which restarts its timer.
    toastCountRef.current += 1;
    setCurrent({ toast, key: toastCountRef.current });
    AccessibilityInfo.announceForAccessibility([toast.title, toast.detail].filter(Boolean).join('. '));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoider style={styles.overlay}>
        <View style={styles.area}>
          {current && (
            <TimedToast key={current.key} toast={current.toast} onDismiss={() => setCurrent(null)} />
          )}
        </View>
      </KeyboardAvoider>
    </ToastContext>
  );
}

function TimedToast({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { tone = 'success', title, detail, action } = toast;

  function runAction(): unknown {
    onDismiss();
    return action?.onPress();
  }

  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      duration={action || tone === 'danger' ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      elevation={0}
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <ToastView
        tone={tone}
        title={title}
        detail={detail}
        actions={action && [{ ...action, onPress: runAction }]}
      />
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, backgroundColor: 'transparent' },
  content: { marginHorizontal: 0, marginVertical: 0 },
});
