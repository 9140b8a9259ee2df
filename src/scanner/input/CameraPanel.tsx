import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServices } from '../../shared/services/ServicesContext';
import { createStyles } from '../../shared/theme/createStyles';
import { radius, sizes, spacing } from '../../shared/theme/tokens';
import { CameraTitleRow } from './CameraTitleRow';
import type { ScanInputs } from './useScanInputs';
import { ViewfinderFrame } from './ViewfinderFrame';

const WINDOW_HEIGHT_SHARE = 0.46;
/** On a short phone, the camera shrinks to leave this height for the list and the controls. */
const MIN_HEIGHT_BELOW = 400;
const MIN_HEIGHT = 220;
const MAX_FRAME_SIZE = 240;

interface CameraPanelProps extends PropsWithChildren {
  title: string;
  inputs: ScanInputs;
  /** Takes all free height instead of leaving room for a list. */
  isExpanded: boolean;
  onClose: () => void;
}

/** The live camera. `children` float over its lower edge. */
export function CameraPanel({
  title,
  inputs,
  isExpanded,
  onClose,
  children,
}: CameraPanelProps): ReactElement {
  const styles = useStyles();
  const { Preview } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const preferredHeight = windowHeight * WINDOW_HEIGHT_SHARE;
  const maxHeight = Math.max(windowHeight - MIN_HEIGHT_BELOW, MIN_HEIGHT);
  const height = Math.min(preferredHeight, maxHeight) + radius.sheet;
  const isCompact = !isExpanded && maxHeight < preferredHeight;
  const { isActive, cameraAccess, reportCameraCode } = inputs;

  return (
    <View style={[styles.panel, isExpanded ? styles.expanded : { height }]}>
      {isActive && cameraAccess.status === 'granted' && (
        <Preview isTorchOn={isTorchOn} onCode={reportCameraCode} onError={cameraAccess.reportFailure} />
      )}
      <CameraTitleRow title={title} isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} onClose={onClose} />
      <View style={[styles.viewfinder, isCompact && styles.compactViewfinder]}>
        <View style={styles.frame}>
          <ViewfinderFrame />
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The sheet beneath overlaps the panel, so that the picture shows behind its round corners.
  panel: { marginBottom: -radius.sheet, overflow: 'hidden', backgroundColor: colors.cameraBackground },
  expanded: { flex: 1 },
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    marginBottom: radius.sheet,
    paddingTop: spacing.lg,
    paddingBottom: sizes.control + spacing.xl,
  },
  // The toast covers the frame's lower corners instead of having its own space.
  compactViewfinder: { paddingTop: spacing.xs, paddingBottom: sizes.touchTarget },
  frame: { flex: 1, maxHeight: MAX_FRAME_SIZE },
}));
