import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/FieldError';
import { FormField } from '../../shared/components/FormField';
import { useAsyncPress } from '../../shared/hooks/useAsyncPress';
import { useAccounts } from '../../sync/AccountProvider';
import { EmailCodeField } from './EmailCodeField';
import { MethodButtons } from './MethodButtons';
import { useCredentialForm } from './useCredentialForm';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\s*$/;

interface SignInFormProps {
  /** Replaces the email field, so that only this account can sign in. */
  fixedEmail?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ fixedEmail, onSignedIn }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const accounts = useAccounts();
  const credentials = useCredentialForm({
    email: fixedEmail ?? '',
    wrongPasswordMessage: t(fixedEmail ? 'errors.wrongPassword' : 'errors.wrongLogin'),
    async onSubmit({ email, password, code }, method) {
      await (method === 'code'
        ? accounts.signInWithCode(email, code)
        : accounts.signInWithPassword(email, password));
      onSignedIn?.();
    },
  });
  const { form, method, requestError } = credentials;
  const { press: submit, isPending } = useAsyncPress(credentials.submit);

  return (
    <>
      {method === 'password' && !fixedEmail && (
        <FormField
          control={form.control}
          name="email"
          rules={{
            required: t('errors.emailRequired'),
            pattern: { value: EMAIL_PATTERN, message: t('errors.emailInvalid') },
          }}
          label={t('email')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      {method === 'password' && (
        <FormField
          control={form.control}
          name="password"
          rules={{ required: t('errors.passwordRequired') }}
          label={t('password')}
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      {method === 'code' && <EmailCodeField form={form} onSubmit={submit} />}
      <FieldError message={requestError} />
      <Button label={t('signIn')} isLoading={isPending} onPress={submit} />
      <MethodButtons credentials={credentials} hasPassword />
    </>
  );
}
