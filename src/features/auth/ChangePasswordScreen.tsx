import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { FieldError } from '../../shared/components/FieldError';
import { FormField } from '../../shared/components/FormField';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { useAsyncPress } from '../../shared/hooks/useAsyncPress';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useToast } from '../../shared/hooks/useToast';
import type { RootScreenProps } from '../../shared/routes';
import { useAccounts } from '../../sync/AccountProvider';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useUser } from '../../sync/hooks';
import { EmailCodeField } from './EmailCodeField';
import { MethodButtons } from './MethodButtons';
import { useCredentialForm } from './useCredentialForm';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const accounts = useAccounts();
  const showToast = useToast();
  // The values at the time of opening, so that the screen does not change while it closes.
  const [{ email, hasPassword }] = useState(useUser());
  const credentials = useCredentialForm({
    email,
    wrongPasswordMessage: t('errors.wrongPassword'),
    async onSubmit({ newPassword, password, code }, method) {
      await accounts.changePassword(
        method === 'code' ? { newPassword, code } : { newPassword, currentPassword: password },
      );
      showToast({ title: t('changePassword.done') });
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { form, method, requestError } = credentials;
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const { press: submit, isPending } = useAsyncPress(credentials.submit);
  const isCodeNeeded = !hasPassword && method === 'password';

  function validateNewPassword(password: string): string | true {
    // The server counts code points.
    const length = Array.from(password).length;
    if (length < MIN_PASSWORD_LENGTH) return t('changePassword.tooShort', { count: MIN_PASSWORD_LENGTH });
    return length <= MAX_PASSWORD_LENGTH || t('changePassword.tooLong', { count: MAX_PASSWORD_LENGTH });
  }

  return (
    <Screen
      header={
        <Header
          title={t(hasPassword ? 'changePassword.title' : 'changePassword.setTitle')}
          onBack={() => navigation.goBack()}
        />
      }
      banner={<SyncBanner />}
    >
      {isCodeNeeded ? (
        <Card>
          <Text color="textSecondary">{t('changePassword.codeNeeded', { email })}</Text>
          <FieldError message={requestError} />
          <Button
            label={t('changePassword.requestCode')}
            icon="email-outline"
            onPress={credentials.requestCode}
          />
        </Card>
      ) : (
        <Card>
          {method === 'code' ? (
            <EmailCodeField form={form} onSubmit={() => form.setFocus('newPassword')} />
          ) : (
            <FormField
              control={form.control}
              name="password"
              rules={{ required: t('errors.passwordRequired') }}
              label={t('changePassword.current')}
              isPassword
              autoComplete="current-password"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('newPassword')}
            />
          )}
          <FormField
            control={form.control}
            name="newPassword"
            rules={{ validate: validateNewPassword }}
            label={t('changePassword.new')}
            hint={t('changePassword.hint', { count: MIN_PASSWORD_LENGTH })}
            isPassword
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
          <FieldError message={requestError} />
          <Button label={t('changePassword.save')} isLoading={isPending} onPress={submit} />
          <MethodButtons credentials={credentials} hasPassword={hasPassword} />
        </Card>
      )}
      <Text variant="secondary" isCentered>
        {t('changePassword.otherPhones')}
      </Text>
    </Screen>
  );
}
