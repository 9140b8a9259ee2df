import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../shared/components/IconTile';
import { LinkButton } from '../../shared/components/LinkButton';
import { ListRow } from '../../shared/components/ListRow';
import { RowLinks } from '../../shared/components/RowLinks';
import type { CodeRead } from '../../shared/scanTypes';

export function UnknownTagRow({ epc }: { epc: string }): ReactElement {
  const { t } = useTranslation('check');
  const navigation = useNavigation();
  const read: CodeRead = { code: epc, method: 'rfid' };
  return (
    <View>
      <ListRow title={t('unknown.title')} subtitle={epc} left={<IconTile icon="help" tone="danger" />} />
      <RowLinks>
        <LinkButton
          label={t('unknown.register')}
          onPress={() => navigation.navigate('RegisterItem', { read })}
        />
        <LinkButton
          label={t('unknown.attach')}
          onPress={() => navigation.navigate('AttachLabel', { read })}
        />
      </RowLinks>
    </View>
  );
}
