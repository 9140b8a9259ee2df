import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../i18n/languages';
import { usePreferences } from '../preferences/usePreferences';
import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';

export function LanguageSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = usePreferences();
  const options = [{ code: 'system', name: t('language.system') } as const, ...LANGUAGES];
  return (
    <BottomSheet isVisible={isVisible} title={t('language.title')} onClose={onClose}>
      <RowGroup>
        {options.map(({ code, name }) => (
          <RadioRow
            key={code}
            title={name}
            isSelected={preferences.language === code}
            onSelect={() => updatePreferences({ language: code }).finally(onClose)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
