import type { ReactElement } from 'react';

import { agendaTab } from './areas/agenda';
import { equipmentTab } from './areas/items';
import { scanTab } from './areas/movements';
import { settingsTab } from './areas/settings';
import { clockTab } from './areas/timeClock';
import { Tab } from './navigators';
import { TabBar } from './TabBar';

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {agendaTab}
      {equipmentTab}
      {scanTab}
      {clockTab}
      {settingsTab}
    </Tab.Navigator>
  );
}
