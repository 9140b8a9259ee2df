import { LocateItemScreen } from '../../features/locate/LocateItemScreen';
import { ReaderPairingScreen } from '../../features/reader/ReaderPairingScreen';
import { SweepScreen } from '../../scanner/sweep/SweepScreen';
import { Stack } from '../navigators';

export const readerScreens = (
  <Stack.Group>
    <Stack.Screen name="ReaderPairing" component={ReaderPairingScreen} />
    <Stack.Screen name="LocateItem" component={LocateItemScreen} initialParams={{}} />
    <Stack.Screen name="Sweep" component={SweepScreen} />
  </Stack.Group>
);
