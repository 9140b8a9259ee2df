import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../shared/components/IconTile';
import { LanguageSheet } from '../../shared/components/LanguageSheet';
import { ListRow } from '../../shared/components/ListRow';
import { RowAttachment } from '../../shared/components/RowAttachment';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { LANGUAGES } from '../../shared/i18n/languages';
import { usePreferences } from '../../shared/preferences/usePreferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = usePreferences();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  return (
    <>
      <SectionHeader title={t('sections.display')} />
      <RowGroup>
        <ListRow
          title={t('language.title')}
          subtitle={LANGUAGES.find(({ code }) => code === preferences.language)?.name ?? t('language.system')}
          left={<IconTile icon="translate" />}
          hasChevron
          onPress={() => setIsLanguageSheetVisible(true)}
        />
        <View>
          <ListRow title={t('theme.title')} left={<IconTile icon="theme-light-dark" />} />
          <RowAttachment>
            <SegmentedControl
              accessibilityLabel={t('theme.title')}
              options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
              value={preferences.theme}
              onChange={(theme) => updatePreferences({ theme })}
            />
          </RowAttachment>
        </View>
      </RowGroup>
      <LanguageSheet isVisible={isLanguageSheetVisible} onClose={() => setIsLanguageSheetVisible(false)} />
    </>
  );
}
