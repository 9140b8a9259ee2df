import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useFocusedStore } from './useFocusedStore';

type Routes = { Counter: undefined; Cover: undefined };
const Stack = createNativeStackNavigator<Routes>();

function renderCounter() {
  const store = createStore(() => 0);
  const navigation = createNavigationContainerRef<Routes>();
  const Counter = () => <Text testID="count">{useFocusedStore(store, (count) => count)}</Text>;
  const Cover = () => null;
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Counter" component={Counter} />
        <Stack.Screen name="Cover" component={Cover} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { store, navigation };
}

const getCount = () => screen.getByTestId('count', { includeHiddenElements: true });

it('shows a change on the focused screen', () => {
  const { store } = renderCounter();
  act(() => store.setState(1));
  expect(getCount()).toHaveTextContent('1');
});

it('shows a change on a covered screen only when it regains the focus', () => {
  const { store, navigation } = renderCounter();
  act(() => navigation.navigate('Cover'));

  act(() => store.setState(1));
  expect(getCount()).toHaveTextContent('0');

  act(() => navigation.goBack());
  expect(getCount()).toHaveTextContent('1');
});
