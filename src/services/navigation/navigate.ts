import {
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenTarget } from './feature';
import { destinationOf, pathOf, type Destination } from './paths';
import { isTab, TABS_ROUTE } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let awaitingNavigator: Destination | undefined;

function go(
  { name, params }: Destination,
  how: 'push' | 'replace' | 'popTo',
): void {
  if (!navigationRef.isReady()) {
    awaitingNavigator = { name, params };
    return;
  }
  // A double tap must not open a screen twice.
  const current = navigationRef.getCurrentRoute();
  if (current && pathOf(current) === pathOf({ name, params })) {
    return;
  }
  navigationRef.dispatch(
    isTab(name)
      ? StackActions.popTo(TABS_ROUTE, { screen: name, params })
      : StackActions[how](name, params),
  );
}

/** Opens what was asked for before there was a navigator, as by a notification at a cold start. */
export function openAwaitedScreen(): void {
  const destination = awaitingNavigator;
  awaitingNavigator = undefined;
  if (destination) {
    go(destination, 'push');
  }
}

export function openScreen<Name extends ScreenName>(
  ...[name, params]: ScreenTarget<Name>
): void {
  go({ name, params }, 'push');
}

/** Opens a screen in place of this one, as after saving a new record. */
export function replaceScreen<Name extends ScreenName>(
  ...[name, params]: ScreenTarget<Name>
): void {
  go({ name, params }, 'replace');
}

/** Goes back to a screen, or opens it in place of this one if it is not beneath. */
export function returnToScreen<Name extends ScreenName>(
  ...[name, params]: ScreenTarget<Name>
): void {
  go({ name, params }, 'popTo');
}

export function openPath(path: string): void {
  go(destinationOf(path), 'push');
}

export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}
