import { ChangePasswordScreen } from '../../features/auth/ChangePasswordScreen';
import { SignInAgainScreen } from '../../features/auth/SignInAgainScreen';
import { NeedsAttentionScreen } from '../../features/settings/NeedsAttentionScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import { Stack, Tab } from '../navigators';

export const settingsTab = <Tab.Screen name="Settings" component={SettingsScreen} />;

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
  </Stack.Group>
);
