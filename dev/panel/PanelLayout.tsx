import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PreviewControls } from '../preview/previewControls';
import { DevPanel } from './DevPanel';
import { PANEL_COLORS } from './panelColors';
import { PanelButton } from './panelParts';

const SIDE_BY_SIDE_MIN_WIDTH = 800;

interface PanelLayoutProps {
  /** Null while the app loads. */
  controls: PreviewControls | null;
  children: ReactNode;
}

/** Puts the panel beside the app in a wide window, and beneath it in a narrow one. It never overlaps the app. */
export function PanelLayout({ controls, children }: PanelLayoutProps): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.wideApp : styles.narrowApp}>{children}</View>
      {!isWide && (
        <PanelButton
          label={isExpanded ? 'Hide the dev panel' : 'Show the dev panel'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isWide || isExpanded) && (
        <ScrollView
          style={isWide ? styles.widePanel : styles.narrowPanel}
          keyboardShouldPersistTaps="handled"
        >
          {controls && <DevPanel controls={controls} />}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PANEL_COLORS.background },
  wideRoot: { flexDirection: 'row', justifyContent: 'center', gap: 16, padding: 12 },
  wideApp: { width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
  narrowApp: { flex: 1 },
  widePanel: { maxWidth: 420 },
  narrowPanel: { flexGrow: 0, height: 220 },
});
