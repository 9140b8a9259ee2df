import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { createStyles } from '../../shared/theme/createStyles';
import { radius, spacing } from '../../shared/theme/tokens';
import { ScannerCameraContext } from './ScannerCameraContext';
import { TypeCodeButton } from './TypeCodeButton';

interface CameraSummaryProps {
  text: string;
  /** From 0 to 1. */
  progress?: number;
}

/** The strip beneath the live camera of a `ScannerLayout`. */
export function CameraSummary({ text, progress }: CameraSummaryProps): ReactElement {
  const styles = useStyles();
  const { openKeyboard } = useRequiredContext(ScannerCameraContext);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text variant="section" isTabular style={styles.text}>
          {text}
        </Text>
        <TypeCodeButton onPress={openKeyboard} />
      </View>
      {progress !== undefined && <ProgressBar progress={progress} variant="page" accessibilityLabel={text} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
