import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TextFieldProps extends BareTextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  isPassword?: boolean;
  right?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isPassword,
  right,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <BareTextInput
          aria-label={label}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          style={[inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {right}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  multiline: { minHeight: 2 * sizes.control, textAlignVertical: 'top' },
}));
