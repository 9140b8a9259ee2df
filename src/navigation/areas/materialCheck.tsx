import { MaterialCheckScreen } from '../../features/materialCheck/MaterialCheckScreen';
import { MissingItemsScreen } from '../../features/materialCheck/MissingItemsScreen';
import { CaseViewScreen } from '../../scanner/check/CaseViewScreen';
import { Stack } from '../navigators';

export const materialCheckScreens = (
  <Stack.Group>
    <Stack.Screen name="MaterialCheck" component={MaterialCheckScreen} />
    <Stack.Screen name="MissingItems" component={MissingItemsScreen} />
    {/* The camera can read two cases at once, and each gets its own screen. */}
    <Stack.Screen name="CaseView" component={CaseViewScreen} getId={({ params }) => params.caseId} />
  </Stack.Group>
);
