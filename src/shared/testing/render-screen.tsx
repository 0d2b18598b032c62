import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { setLanguage } from '../../i18n';
import { DialogHost } from '../components/dialog';
import { CalendarProvider } from '../hooks';

const Stack = createNativeStackNavigator();
const company = {
  timezone: 'America/Chicago',
  weekStartsOn: 1,
  dayStartsAt: '00:00',
};
const phone = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Renders a screen on top of another, with what the kit's parts need around them. */
export function renderScreen(element) {
  const navigation = createNavigationContainerRef();
  const around = content => (
    <SafeAreaProvider initialMetrics={phone}>
      <CalendarProvider company={company}>
        <NavigationContainer
          ref={navigation}
          initialState={{
            index: 1,
            routes: [{ name: 'Below' }, { name: 'Tested' }],
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Below">{() => null}</Stack.Screen>
            <Stack.Screen name="Tested">{() => content}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <DialogHost />
      </CalendarProvider>
    </SafeAreaProvider>
  );
  setLanguage('en');
  const { rerender } = render(around(element));
  return { navigation, replace: next => rerender(around(next)) };
}
