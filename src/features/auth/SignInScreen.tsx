import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/components/Banner';
import { IconButton } from '../../shared/components/IconButton';
import { LanguageSheet } from '../../shared/components/LanguageSheet';
import { Text } from '../../shared/components/Text';
import type { WaitingUploads } from '../../store/deviceAccounts';
import { BrandScreen } from './BrandScreen';
import { SignInForm } from './SignInForm';

export function SignInScreen({ waitingUploads }: { waitingUploads: WaitingUploads[] }): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  return (
    <>
      <BrandScreen
        corner={
          <IconButton
            icon="translate"
            variant="onBrand"
            accessibilityLabel={t('settings:language.title')}
            onPress={() => setIsLanguageSheetVisible(true)}
          />
        }
      >
        <Text variant="title" role="heading">
          {t('signIn')}
        </Text>
        {waitingUploads.map(({ userId, name, uploadCount }) => (
          <Banner
            key={userId}
            tone="warning"
            icon="cloud-upload-outline"
            title={t('waitingUploads.title', { count: uploadCount })}
            message={t('waitingUploads.message', { name })}
          />
        ))}
        <SignInForm />
      </BrandScreen>
      <LanguageSheet isVisible={isLanguageSheetVisible} onClose={() => setIsLanguageSheetVisible(false)} />
    </>
  );
}
