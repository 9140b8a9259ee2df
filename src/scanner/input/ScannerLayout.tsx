import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { KeyboardAvoider } from '../../shared/components/KeyboardAvoider';
import { useAndroidBack } from '../../shared/hooks/useAndroidBack';
import { useBottomInset } from '../../shared/hooks/useBottomInset';
import type { CodeRead } from '../../shared/scanTypes';
import { spacing } from '../../shared/theme/tokens';
import { CameraPanel } from './CameraPanel';
import { FeedbackToast } from './FeedbackToast';
import { ModePanel } from './ModePanel';
import { ScanControls } from './ScanControls';
import type { ScanMode } from './scanMode';
import { ScannerCameraContext } from './ScannerCameraContext';
import { useStyles } from './ScannerLayout.styles';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { ScanFeedbackState } from './useScanFeedback';
import { useScanInputs } from './useScanInputs';

interface ScannerLayoutProps {
  /** Shown over the live camera. */
  title: string;
  /** Shown while the camera is closed. */
  header: ReactNode;
  /** A `CameraSummary`. */
  summary: ReactNode;
  scanFeedback: ScanFeedbackState;
  /** Called only while the screen is focused and the app is in the foreground. */
  onRead: (read: CodeRead) => void;
  /** Shows the Sweep control. */
  onSweep?: () => void;
  /** Replaces the action of the camera's close button, which otherwise closes only the camera. */
  onCloseCamera?: () => void;
  /** Shown beneath the controls. */
  footer?: ReactNode;
  initialMode?: ScanMode;
  /** Ignores reads and releases the devices. */
  isPaused?: boolean;
  /** The live camera takes the space of `children` too. */
  isCameraExpanded?: boolean;
  hasTabBar?: boolean;
  children?: ReactNode;
}

/** The scanner of every screen that takes a code: camera, NFC, RFID single and keyboard, around a list. */
export function ScannerLayout(props: ScannerLayoutProps): ReactElement {
  const { scanFeedback, isCameraExpanded = false } = props;
  const styles = useStyles();
  const inputs = useScanInputs({
    initialMode: props.initialMode ?? null,
    isPaused: props.isPaused ?? false,
    onRead: props.onRead,
    showFeedback: scanFeedback.showFeedback,
  });
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset(props.hasTabBar);
  const paddingBottom = isKeyboardVisible ? spacing.md : Math.max(bottomInset, spacing.md);
  // The camera and the keyboard together would cover a search field in `children`.
  const isCameraOpen = inputs.mode === 'camera' && !inputs.cameraAccess.isUnavailable && !isKeyboardVisible;
  const isContentVisible = !(isCameraOpen && isCameraExpanded);
  const isOverTabBar = props.hasTabBar && !isKeyboardVisible;
  const toast = <FeedbackToast scanFeedback={scanFeedback} />;
  const { setMode } = inputs;
  // The controls are memoised, because most screens render this component for each read.
  const closeCamera = useCallback(() => setMode(null), [setMode]);
  const camera = useMemo(
    () => ({
      isOpen: isCameraOpen,
      openCamera: () => setMode('camera'),
      openKeyboard: () => setMode('keyboard'),
    }),
    [isCameraOpen, setMode],
  );
  // A screen that opens on the camera has no earlier state to go back to.
  useAndroidBack(isCameraOpen && props.initialMode !== 'camera', closeCamera);

  return (
    <KeyboardAvoider style={styles.screen}>
      {isCameraOpen ? (
        <CameraPanel
          title={props.title}
          inputs={inputs}
          isExpanded={isCameraExpanded}
          onClose={props.onCloseCamera ?? closeCamera}
        >
          {toast}
        </CameraPanel>
      ) : (
        props.header
      )}

      <ScannerCameraContext value={camera}>
        {isCameraOpen && props.summary}
        {isContentVisible && (
          <View style={styles.content}>
            {props.children}
            {!isCameraOpen && toast}
          </View>
        )}
      </ScannerCameraContext>

      <View style={[styles.dock, { paddingBottom }, isOverTabBar && styles.dockOverTabBar]}>
        <ModePanel inputs={inputs} />
        {!isKeyboardVisible && (
          <ScanControls
            selectedMode={inputs.mode}
            hasNfc={inputs.nfcAvailability !== 'unsupported'}
            onSelectMode={setMode}
            onSweep={props.onSweep}
          />
        )}
        {props.footer}
      </View>
    </KeyboardAvoider>
  );
}
