import { DispatchDetailScreen } from '../../features/movements/DispatchDetailScreen';
import { DispatchesScreen } from '../../features/movements/DispatchesScreen';
import { NewDispatchScreen } from '../../features/movements/NewDispatchScreen';
import { ScanScreen } from '../../features/scan/ScanScreen';
import { Stack, Tab } from '../navigators';

export const scanTab = <Tab.Screen name="Scan" component={ScanScreen} />;

export const movementsScreens = (
  <Stack.Group>
    <Stack.Screen name="Dispatches" component={DispatchesScreen} />
    <Stack.Screen name="NewDispatch" component={NewDispatchScreen} />
    <Stack.Screen name="DispatchDetail" component={DispatchDetailScreen} />
  </Stack.Group>
);
