import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import {
  installedScreens,
  isTab,
  tabNames,
  TABS_ROUTE,
  UNKNOWN_ROUTE,
} from '../../services/navigation';
import { useIsWide } from '../../shared/hooks';
import { BottomBar } from './BottomBar';
import { ScreenHost } from './ScreenHost';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const withoutHeader = { headerShown: false };
const bottomBar = (): ReactElement => <BottomBar />;
const noBar = (): null => null;

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={withoutHeader}
      tabBar={useIsWide() ? noBar : bottomBar}
    >
      {tabNames.map(name => (
        <Tab.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Tab.Navigator>
  );
}

/** Holds every screen for every role. ScreenHost turns away whoever may not open one. */
export function RootStack(): ReactElement {
  const innerScreens = installedScreens()
    .map(({ name }): string => name)
    .filter(name => !isTab(name));
  return (
    <Stack.Navigator screenOptions={withoutHeader}>
      <Stack.Screen name={TABS_ROUTE} component={Tabs} />
      {[...innerScreens, UNKNOWN_ROUTE].map(name => (
        <Stack.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Stack.Navigator>
  );
}
