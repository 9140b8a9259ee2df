import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { Header } from '../../shared/components/Header';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { Screen } from '../../shared/components/Screen';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { Text } from '../../shared/components/Text';
import { useServices } from '../../shared/services/ServicesContext';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useUser } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { AccountCard } from './AccountCard';
import { DisplaySection } from './DisplaySection';
import { ScanningSection } from './ScanningSection';
import { SyncSection } from './SyncSection';
import { useSignOut } from './useSignOut';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { system } = useServices();
  const session = useSession();
  const user = useUser();
  const signOut = useSignOut();
  return (
    <Screen
      header={<Header title={t('title')} />}
      banner={<SyncBanner />}
      onRefresh={() => session.syncNow()}
      hasTabBar
    >
      <AccountCard user={user} />
      <SyncSection />
      <ScanningSection />
      <DisplaySection />
      <SectionHeader title={t('sections.account')} />
      <RowGroup>
        <ListRow
          title={t(user.hasPassword ? 'password.change' : 'password.set')}
          left={<IconTile icon="lock-outline" />}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <Button variant="secondary" icon="logout" label={t('signOut.label')} onPress={signOut} />
      <Text variant="caption" isCentered>
        {t('version', { version: system.appVersion })}
      </Text>
    </Screen>
  );
}
