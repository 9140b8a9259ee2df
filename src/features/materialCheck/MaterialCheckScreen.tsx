import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countStages, getCurrentStage } from '../../domain/progress';
import { CHECK_STAGES } from '../../domain/stages';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import type { RootScreenProps } from '../../shared/routes';
import type { CheckStage } from '../../shared/scanTypes';
import { useRecord } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { CheckLayout } from './CheckLayout';
import { StageList } from './StageList';

const Tab = createBottomTabNavigator<Record<CheckStage, undefined>>();

export function MaterialCheckScreen({ route, navigation }: RootScreenProps<'MaterialCheck'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('materialCheck');
  const session = useSession();
  const event = useRecord((view) => view.getEvent(eventId));
  const [initialStage] = useState(
    () => route.params.stage ?? getCurrentStage(countStages(session.view.getEventLines(eventId))),
  );
  const goBack = (): void => navigation.goBack();

  if (!event) return <RemovedScreen title={t('title')} onBack={goBack} />;

  // The scanner wraps the navigator and draws its tabs, so one camera stays live across them.
  return (
    <Tab.Navigator
      initialRouteName={initialStage}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      layout={({ state, navigation: tabNavigation, children }) => (
        <CheckLayout
          event={event}
          stage={CHECK_STAGES[state.index] ?? initialStage}
          onSelectStage={(stage) => tabNavigation.navigate(stage)}
          onBack={goBack}
        >
          {children}
        </CheckLayout>
      )}
    >
      {CHECK_STAGES.map((stage) => (
        <Tab.Screen key={stage} name={stage} component={StageList} />
      ))}
    </Tab.Navigator>
  );
}
