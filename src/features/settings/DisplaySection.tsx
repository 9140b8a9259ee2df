import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../shared/components/IconTile';
import { LanguageSheet } from '../../shared/components/LanguageSheet';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { LANGUAGES } from '../../shared/i18n/languages';
import { usePreferences } from '../../shared/preferences/usePreferences';
import { spacing } from '../../shared/theme/tokens';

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
          <View style={styles.themeControl}>
            <SegmentedControl
              accessibilityLabel={t('theme.title')}
              options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
              value={preferences.theme}
              onChange={(theme) => updatePreferences({ theme })}
            />
          </View>
        </View>
      </RowGroup>
      <LanguageSheet isVisible={isLanguageSheetVisible} onClose={() => setIsLanguageSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  themeControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
