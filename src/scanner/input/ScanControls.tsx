import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReaderState } from '../../rfid/ReaderContext';
import type { IconName } from '../../shared/components/Icon';
import { spacing } from '../../shared/theme/tokens';
import { ScanControl } from './ScanControl';
import type { ScanMode } from './scanMode';

interface ScanControlsProps {
  selectedMode: ScanMode | null;
  hasNfc: boolean;
  onSelectMode: (mode: ScanMode | null) => void;
  onSweep?: () => void;
}

export const ScanControls = memo(function ScanControls({
  selectedMode,
  hasNfc,
  onSelectMode,
  onSweep,
}: ScanControlsProps): ReactElement {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  const connection = useReaderState((state) => state.connection);
  const isConnecting = connection === 'connecting' || connection === 'lost';

  function renderModeControl(mode: Exclude<ScanMode, 'keyboard'>, icon: IconName): ReactElement {
    const isSelected = selectedMode === mode;
    return (
      <ScanControl
        icon={icon}
        label={t(`controls.${mode}`)}
        isSelected={isSelected}
        onPress={() => onSelectMode(isSelected ? null : mode)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderModeControl('camera', 'qrcode-scan')}
      {hasNfc && renderModeControl('nfc', 'nfc')}
      {connection === 'connected' ? (
        <>
          {renderModeControl('rfid', 'access-point')}
          {onSweep && <ScanControl icon="radar" label={t('controls.sweep')} onPress={onSweep} />}
        </>
      ) : (
        <ScanControl
          icon={isConnecting ? 'bluetooth-connect' : 'access-point-plus'}
          label={t(isConnecting ? 'controls.connecting' : 'controls.pair')}
          isWide
          onPress={() => navigation.navigate('ReaderPairing')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
