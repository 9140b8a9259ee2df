import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../shared/components/LinkButton';

export const TypeCodeButton = memo(function TypeCodeButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('scanner');
  return <LinkButton icon="keyboard-outline" label={t('keyboard.open')} onPress={onPress} />;
});
