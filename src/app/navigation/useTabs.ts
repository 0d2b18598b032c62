import { useSyncExternalStore } from 'react';
import {
  currentTab,
  isInAudience,
  navigationRef,
  screenNamed,
  tabNames,
  type TabName,
} from '../../services/navigation';
import { useMe } from '../../services/session';

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);

/** The tabs of the person's role, and the one that they are in. */
export function useTabs(): { tabs: TabName[]; active: TabName | undefined } {
  const me = useMe();
  return {
    tabs: tabNames.filter(name => {
      const screen = screenNamed(name);
      return screen && isInAudience(screen.access, me);
    }),
    active: useSyncExternalStore(onNavigation, currentTab),
  };
}
