import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../shared/components/FormField';
import { Text } from '../../shared/components/Text';
import type { CredentialValues } from './useCredentialForm';

const CODE_PATTERN = /^\s*\d{6}\s*$/;

export function CodeField({
  form,
  onSubmit,
}: {
  form: UseFormReturn<CredentialValues>;
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <Text color="textSecondary">{t('code.sent', { email: form.getValues('email').trim() })}</Text>
      <FormField
        control={form.control}
        name="code"
        rules={{ validate: (code) => CODE_PATTERN.test(code) || t('errors.codeInvalid') }}
        label={t('code.label')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
