import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, TextInput, View, type TextInputProps } from 'react-native';

import type { Flag } from '../fakes/flag';
import type { PreviewControls } from '../preview/previewControls';
import { useFlag } from '../preview/useFlag';
import { PANEL_COLORS } from './panelColors';

export interface SectionProps {
  controls: PreviewControls;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelNote({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.note}>{children}</Text>;
}

/** `label` on the left and `children` on the right. */
export function PanelRow({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {label !== undefined && <Text style={[styles.text, styles.rowLabel]}>{label}</Text>}
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function PanelButton({ label, onPress, isDisabled = false }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.control, (pressed || isDisabled) && styles.dimmed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function PanelSwitch({ label, flag }: { label: string; flag: Flag }): ReactElement {
  return (
    <PanelRow label={label}>
      <Switch aria-label={label} value={useFlag(flag)} onValueChange={flag.set} />
    </PanelRow>
  );
}

export function PanelInput(props: TextInputProps & { placeholder: string }): ReactElement {
  return (
    <TextInput
      aria-label={props.placeholder}
      autoCapitalize="none"
      placeholderTextColor={PANEL_COLORS.secondaryText}
      style={[styles.control, styles.text, styles.input]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginBottom: 8, padding: 12, borderRadius: 12, backgroundColor: PANEL_COLORS.surface },
  title: { color: PANEL_COLORS.accent, fontSize: 14, fontWeight: '700' },
  note: { color: PANEL_COLORS.secondaryText, fontSize: 12 },
  text: { color: PANEL_COLORS.text, fontSize: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  rowLabel: { flex: 1 },
  control: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  input: { backgroundColor: PANEL_COLORS.background },
  dimmed: { opacity: 0.45 },
});
