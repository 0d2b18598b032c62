import {
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenTarget } from './feature';
import { destinationOf, pathOf, type Destination } from './paths';
import { isTab, tabNames, TABS_ROUTE, type TabName } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let awaitingNavigator: Destination | undefined;

const shownInPanes = new Set<Destination>();

/** Counts a path as showing while the screen in front has its content in a pane. */
export function showInPane(path: string): () => void {
  const destination = destinationOf(path);
  shownInPanes.add(destination);
  return () => shownInPanes.delete(destination);
}

export function isShowing(path: string): boolean {
  const current = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return [...(current ? [current] : []), ...shownInPanes].some(
    shown => pathOf(shown) === pathOf(destinationOf(path)),
  );
}

/** The tab that is showing, or that lies beneath the screen which is. */
export function currentTab(): TabName | undefined {
  if (!navigationRef.isReady()) {
    return undefined;
  }
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  return tabNames.find(tab => tab === tabs?.routes[tabs.index ?? 0]?.name);
}

function go(
  { name, params }: Destination,
  how: 'push' | 'replace' | 'popTo',
): void {
  if (!navigationRef.isReady()) {
    awaitingNavigator = { name, params };
    return;
  }
  // A double tap must not open a screen twice.
  if (isShowing(pathOf({ name, params }))) {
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
