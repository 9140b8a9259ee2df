import { useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogContext, type AlertOptions, type ConfirmOptions, type Dialogs } from '../hooks/useDialog';
import { DialogView } from './DialogView';

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [options, setOptions] = useState<AlertOptions | ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const dialogs = useMemo<Dialogs>(() => {
    function openDialog(nextOptions: AlertOptions | ConfirmOptions): Promise<boolean> {
      Keyboard.dismiss();
      resolveRef.current?.(false);
      setOptions(nextOptions);
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    }
    return {
      confirm: openDialog,
      alert: async (alertOptions) => {
        await openDialog(alertOptions);
      },
    };
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={options !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {options && <DialogView options={options} onAnswer={closeDialog} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
