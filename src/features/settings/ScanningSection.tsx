import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReaderState } from '../../rfid/ReaderContext';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { usePreferences } from '../../shared/preferences/usePreferences';
import { joinParts } from '../../shared/utils/joinText';

export function ScanningSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { preferences, updatePreferences } = usePreferences();
  const readerName = useReaderState((state) => state.pairedReader?.name);
  const connection = useReaderState((state) => state.connection);
  return (
    <>
      <SectionHeader title={t('sections.scanning')} />
      <RowGroup>
        <ListRow
          title={t('reader.title')}
          subtitle={joinParts([readerName, t(`reader.connection.${connection}`)])}
          left={<IconTile icon="bluetooth" tone={connection === 'connected' ? 'info' : 'neutral'} />}
          hasChevron
          onPress={() => navigation.navigate('ReaderPairing')}
        />
        <SwitchRow
          title={t('sound.title')}
          subtitle={t('sound.subtitle')}
          left={<IconTile icon={preferences.isSoundOn ? 'volume-high' : 'volume-off'} />}
          isOn={preferences.isSoundOn}
          onChange={(isSoundOn) => updatePreferences({ isSoundOn })}
        />
      </RowGroup>
    </>
  );
}
