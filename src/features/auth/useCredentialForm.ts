import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../shared/hooks/useToast';
import { useAccounts } from '../../sync/AccountProvider';
import { classifyRequestError } from './requestErrors';

export interface CredentialValues {
  email: string;
  password: string;
  code: string;
  newPassword: string;
}

export interface CredentialForm {
  form: UseFormReturn<CredentialValues>;
  /** How the user proves who they are. It is `code` once a code has been requested. */
  method: 'password' | 'code';
  /** A failure that belongs to no field. */
  requestError: string | null;
  requestCode: () => Promise<void>;
  switchToPassword: () => void;
  /** Validates the visible fields, then calls `onSubmit`. */
  submit: () => Promise<void>;
}

interface CredentialFormOptions {
  email: string;
  wrongPasswordMessage: string;
  onSubmit: (values: CredentialValues, method: CredentialForm['method']) => Promise<void>;
}

/** The state of a form that takes either the user's password or an emailed code. */
export function useCredentialForm({
  email,
  wrongPasswordMessage,
  onSubmit,
}: CredentialFormOptions): CredentialForm {
  const { t, i18n } = useTranslation('auth');
  const accounts = useAccounts();
  const showToast = useToast();
  const form = useForm<CredentialValues>({
    defaultValues: { email, password: '', code: '', newPassword: '' },
  });
  const [method, setMethod] = useState<CredentialForm['method']>('password');
  const [requestError, setRequestError] = useState<string | null>(null);

  /** Shows a refusal of the credentials as `message` beside `field`. */
  async function runRequest(
    request: () => Promise<void>,
    field: keyof CredentialValues,
    message: string,
  ): Promise<void> {
    setRequestError(null);
    try {
      await request();
    } catch (error) {
      const failure = classifyRequestError(error);
      if (failure === 'wrongCredentials') form.setError(field, { message });
      else setRequestError(t(`errors.${failure}`));
    }
  }

  async function sendCode(): Promise<void> {
    await accounts.requestCode(form.getValues('email').trim(), i18n.language);
    if (method === 'code') showToast({ title: t('code.resent') });
    form.setValue('code', '');
    form.clearErrors();
    setMethod('code');
  }

  return {
    form,
    method,
    requestError,
    async requestCode() {
      if (await form.trigger('email')) await runRequest(sendCode, 'email', t('errors.emailInvalid'));
    },
    switchToPassword() {
      setRequestError(null);
      setMethod('password');
    },
    submit: form.handleSubmit((values) =>
      runRequest(
        () => onSubmit({ ...values, email: values.email.trim(), code: values.code.trim() }, method),
        method,
        method === 'code' ? t('errors.wrongCode') : wrongPasswordMessage,
      ),
    ),
  };
}
