import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';

import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import type { CodeRead } from '../../shared/scanTypes';
import { CameraSummary } from './CameraSummary';
import { ScannerLayout } from './ScannerLayout';
import { useScanCue } from './useScanCue';
import { useScanFeedback } from './useScanFeedback';

interface ScanSheetProps {
  isVisible: boolean;
  title: string;
  /** Returns null to accept the read and close the sheet, or the message with which to refuse it. */
  onRead: (read: CodeRead) => string | null;
  onClose: () => void;
}

/** A full-screen scanner for a form that needs one code. */
export function ScanSheet({ isVisible, ...contentProps }: ScanSheetProps): ReactElement {
  // A modal covers every screen, so it is hidden while the user pairs a reader.
  const isShown = useIsFocused() && isVisible;
  return (
    <Modal
      visible={isShown}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      // A modal does not avoid a keyboard that was open before it.
      onShow={() => Keyboard.dismiss()}
      onRequestClose={contentProps.onClose}
    >
      <SingleCodeScanner {...contentProps} isVisible={isShown} />
    </Modal>
  );
}

export function SingleCodeScanner({ isVisible, title, onRead, onClose }: ScanSheetProps): ReactElement {
  const { t } = useTranslation('scanner');
  const scanFeedback = useScanFeedback();
  const playCue = useScanCue();

  function handleRead(read: CodeRead): void {
    const refusal = onRead(read);
    if (refusal !== null) {
      scanFeedback.showFeedback({ cue: 'refusal', title: refusal });
      return;
    }
    playCue('success');
    onClose();
  }

  return (
    <ScannerLayout
      title={title}
      header={<Header title={title} onBack={onClose} />}
      summary={<CameraSummary text={t('sheet.cameraHint')} />}
      scanFeedback={scanFeedback}
      onRead={handleRead}
      onCloseCamera={onClose}
      initialMode="camera"
      isPaused={!isVisible}
      isCameraExpanded
    >
      <EmptyState icon="line-scan" title={t('sheet.emptyTitle')} message={t('sheet.emptyMessage')} />
    </ScannerLayout>
  );
}
