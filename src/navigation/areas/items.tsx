import { AttachLabelScreen } from '../../features/items/AttachLabelScreen';
import { RegisterItemScreen } from '../../features/items/RegisterItemScreen';
import { Stack } from '../navigators';

export const equipmentTab = null;

export const itemsScreens = (
  <Stack.Group>
    <Stack.Screen name="RegisterItem" component={RegisterItemScreen} />
    <Stack.Screen name="AttachLabel" component={AttachLabelScreen} />
  </Stack.Group>
);
