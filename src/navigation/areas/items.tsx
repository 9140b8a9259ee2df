import { AttachLabelScreen } from '../../features/items/AttachLabelScreen';
import { EquipmentScreen } from '../../features/items/EquipmentScreen';
import { ItemDetailScreen } from '../../features/items/ItemDetailScreen';
import { RegisterItemScreen } from '../../features/items/RegisterItemScreen';
import { Stack, Tab } from '../navigators';

export const equipmentTab = <Tab.Screen name="Equipment" component={EquipmentScreen} />;

export const itemsScreens = (
  <Stack.Group>
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <Stack.Screen name="RegisterItem" component={RegisterItemScreen} />
    <Stack.Screen name="AttachLabel" component={AttachLabelScreen} />
  </Stack.Group>
);
