import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../shared/components/Avatar';
import { Card } from '../../shared/components/Card';
import { Header } from '../../shared/components/Header';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { useToast } from '../../shared/hooks/useToast';
import type { RootScreenProps } from '../../shared/routes';
import { useUser } from '../../sync/hooks';
import { SignInForm } from './SignInForm';

export function SignInAgainScreen({ navigation }: RootScreenProps<'SignInAgain'>): ReactElement {
  const { t } = useTranslation('auth');
  const { name, email } = useUser();
  const showToast = useToast();

  function finishSignIn(): void {
    showToast({ title: t('signInAgain.done') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<Header title={t('signInAgain.title')} onBack={() => navigation.goBack()} />}>
      <RowGroup>
        <ListRow title={name} subtitle={email} left={<Avatar name={name} />} />
      </RowGroup>
      <Card>
        <Text color="textSecondary">{t('signInAgain.message')}</Text>
        <SignInForm fixedEmail={email} onSignedIn={finishSignIn} />
      </Card>
    </Screen>
  );
}
