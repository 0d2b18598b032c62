import {
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import type { ScreenDescription } from './feature';
import { installedScreens, screenNamed } from './registry';
import { isTab, tabBeneath, TABS_ROUTE } from './tabs';

export const WEB_BASE = '/app';
export const UNKNOWN_ROUTE = 'Unknown';

export interface Destination {
  name: string;
  params?: object;
}

type LinkState = PartialState<NavigationState>;
type LinkConfig = Parameters<typeof getStateFromPath>[1];

function patternsOf(screens: ScreenDescription[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

// The library keeps its compiled patterns for as long as this object lives.
let flatConfig: LinkConfig;

function config(): LinkConfig {
  flatConfig ??= { screens: patternsOf(installedScreens()) };
  return flatConfig;
}

/** The screen at `messages/12`, `/messages/12` or `/app/messages/12`. */
export function destinationOf(path: string): Destination {
  const inApp = path.replace(/^\/*(app(?=$|[/?]))?\/*/, '');
  if (/^(sign-in|setup)?($|[?#])/.test(inApp)) {
    return { name: 'Today' };
  }
  try {
    const [route] = getStateFromPath(inApp, config())?.routes ?? [];
    if (route) {
      return { name: route.name, params: route.params };
    }
  } catch {
    // A broken percent escape names no screen.
  }
  return { name: UNKNOWN_ROUTE, params: { path: inApp } };
}

export function pathOf({ name, params }: Destination): string {
  if (name === UNKNOWN_ROUTE) {
    return `${WEB_BASE}/${(params as { path?: string })?.path ?? ''}`;
  }
  const given = Object.entries(params ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  const route = { name, params: Object.fromEntries(given) };
  return WEB_BASE + getPathFromState({ routes: [route] }, config());
}

/** An inner screen comes with a tab beneath it, so that there is a way back. */
export function stateAt(path: string): LinkState {
  const destination = destinationOf(path);
  const tabsShowing = (tab: Destination): LinkState['routes'][number] => ({
    name: TABS_ROUTE,
    state: { routes: [tab] },
  });
  if (isTab(destination.name)) {
    return { routes: [tabsShowing(destination)] };
  }
  const screen = screenNamed(destination.name);
  return {
    index: 1,
    routes: [
      tabsShowing({ name: screen ? tabBeneath(screen) : 'Today' }),
      destination,
    ],
  };
}

export function pathShowing(state: NavigationState | LinkState): string {
  const route = state.routes[state.index ?? state.routes.length - 1];
  if (route?.state) {
    return pathShowing(route.state);
  }
  return pathOf(route && route.name !== TABS_ROUTE ? route : { name: 'Today' });
}
