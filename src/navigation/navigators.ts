import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes, TabRoutes } from '../shared/routes';

export const Stack = createNativeStackNavigator<RootRoutes>();
export const Tab = createBottomTabNavigator<TabRoutes>();
