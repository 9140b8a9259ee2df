import { MaterialCheckScreen } from '../../features/materialCheck/MaterialCheckScreen';
import { MissingItemsScreen } from '../../features/materialCheck/MissingItemsScreen';
import { CaseViewScreen } from '../../scanner/check/CaseViewScreen';
import { Stack } from '../navigators';

export const materialCheckScreens = (
  <Stack.Group>
    <Stack.Screen name="MaterialCheck" component={MaterialCheckScreen} />
    <Stack.Screen name="MissingItems" component={MissingItemsScreen} />
    <Stack.Screen name="CaseView" component={CaseViewScreen} />
  </Stack.Group>
);
