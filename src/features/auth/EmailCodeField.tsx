import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../shared/components/FormField';
import { Text } from '../../shared/components/Text';
import { useAccountState } from '../../sync/AccountProvider';
import type { CredentialValues } from './useCredentialForm';

const CODE_PATTERN = /^\s*\d{6}\s*$/;

export function EmailCodeField({
  form,
  onSubmit,
}: {
  form: UseFormReturn<CredentialValues>;
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  // Before sign-in, the server does not reveal whether the email has an account.
  const sentKey = useAccountState().kind === 'signedIn' ? 'code.sentToUser' : 'code.sent';
  return (
    <>
      <Text color="textSecondary">{t(sentKey, { email: form.getValues('email').trim() })}</Text>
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
