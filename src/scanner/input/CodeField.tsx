import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../shared/components/IconButton';
import { TextField } from '../../shared/components/TextField';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface CodeFieldProps {
  hasAutoFocus: boolean;
  onSubmit: (code: string) => void;
}

/** Keeps the focus after Enter, so that a barcode scanner in keyboard mode can send code after code. */
export function CodeField({ hasAutoFocus, onSubmit }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('scanner');
  const [text, setText] = useState('');
  const isKeyboardVisible = useIsKeyboardVisible();

  function submitCode(code: string): void {
    setText('');
    onSubmit(code);
  }

  return (
    <TextField
      label={t('keyboard.label')}
      placeholder={t('keyboard.placeholder')}
      value={text}
      onChangeText={setText}
      // A scanner types faster than React renders, so `text` can lack the last characters.
      onSubmitEditing={(event) => submitCode(event.nativeEvent.text)}
      autoFocus={hasAutoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      blurOnSubmit={false}
      right={
        <>
          <IconButton
            icon="arrow-right"
            accessibilityLabel={t('keyboard.submit')}
            onPress={() => submitCode(text)}
          />
          {isKeyboardVisible && (
            <IconButton
              icon="keyboard-close"
              accessibilityLabel={t('keyboard.hide')}
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </>
      }
    />
  );
}
