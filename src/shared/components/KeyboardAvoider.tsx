import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/** Must start at the top of the window. Pads on Android too, because an edge-to-edge window is not resized. */
export function KeyboardAvoider({ style, ...viewProps }: ViewProps): ReactElement {
  return <KeyboardAvoidingView {...viewProps} behavior="padding" style={[styles.container, style]} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
