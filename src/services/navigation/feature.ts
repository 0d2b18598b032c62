import type { MaterialDesignIconsIconName as IconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentType } from 'react';
import type { Access } from '../../../core/contract/route';
import type { TabName } from './tabs';

declare global {
  /**
   * Every screen's name and parameters. Each feature adds its own. Parameters
   * live in the URL, so they are strings.
   */
  interface AppScreens {}
}

export type ScreenName = keyof AppScreens;

export type ScreenTarget<Name extends ScreenName> = Name extends unknown
  ? undefined extends AppScreens[Name]
    ? [name: Name, params?: AppScreens[Name]]
    : [name: Name, params: AppScreens[Name]]
  : never;

/** As for routes, plus `staff` and `client` for that role alone. */
export type Audience = Exclude<Access, 'public'> | 'staff' | 'client';

export const menuSections = ['time', 'work', 'company', 'account'] as const;
export type MenuSection = (typeof menuSections)[number];

export interface MenuEntry {
  icon: IconName;
  section: MenuSection;
  /** Who sees the entry, where that is fewer than may open the screen. */
  access?: Audience;
  /** Also offered on a manager's Today, at a desk. */
  isShortcut?: true;
  hint?: () => string;
  useBadge?: () => number;
}

export interface ScreenDescription {
  /** A screen named after a tab is that tab's first screen. */
  name: ScreenName;
  /** Under the app's root: `sites/:siteId`. Other parameters go in the query. */
  path: string;
  access: Audience;
  title: () => string;
  load: () => Promise<ComponentType>;
  /** False when the screen draws its own top, and takes the top inset itself. */
  titleBar?: false;
  /** The tab beneath it after a reload, where the path does not start with it. */
  tab?: TabName;
  /** Lists the screen under More. */
  menu?: MenuEntry;
}

export interface QueuedKindDescription {
  icon: IconName;
  /** What one item of this kind is called: "Clock-in", "Message". */
  label: (item: { body: unknown; display: unknown }) => string;
}

/** All that the app needs to know of a feature. It is in the first load, so keep it light. */
export interface FeatureDescription {
  screens: ScreenDescription[];
  /** Mounted while someone is signed in and subscribed, whatever the screen. */
  Background?: ComponentType;
  /** Hooks that give the number on a tab. Several features' numbers add up. */
  tabBadges?: Partial<Record<TabName, () => number>>;
  /** How the outbox screen names this feature's items, by their kind. */
  queuedKinds?: Record<string, QueuedKindDescription>;
}
