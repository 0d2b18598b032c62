import type { ScreenDescription } from './feature';

export const tabNames = [
  'Today',
  'Schedule',
  'Messages',
  'Inventory',
  'More',
] as const;

export type TabName = (typeof tabNames)[number];

/** The stack's first route, which holds the tabs. */
export const TABS_ROUTE = 'Tabs';

export function isTab(name: string): name is TabName {
  return tabNames.some(tab => tab === name);
}

/** The tab that Back leads to when a screen was opened by its URL. */
export function tabBeneath({ tab, path }: ScreenDescription): TabName {
  const [firstSegment] = path.split('/');
  return (
    tab ?? tabNames.find(name => name.toLowerCase() === firstSegment) ?? 'More'
  );
}
