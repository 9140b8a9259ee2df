import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../shared/components/Button';
import type { CredentialForm } from './useCredentialForm';

interface MethodButtonsProps {
  credentials: CredentialForm;
  hasPassword: boolean;
}

/** Switches between the password and an emailed code. */
export function MethodButtons({ credentials, hasPassword }: MethodButtonsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { method, requestCode, switchToPassword } = credentials;
  return (
    <View>
      <Button
        variant="text"
        label={t(method === 'code' ? 'code.resend' : 'code.request')}
        onPress={requestCode}
      />
      {method === 'code' && hasPassword && (
        <Button variant="text" label={t('code.usePassword')} onPress={switchToPassword} />
      )}
    </View>
  );
}
