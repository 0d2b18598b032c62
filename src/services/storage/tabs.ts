import { createLoneTab, type Tabs } from './device-parts';

export const tabs: Tabs = createLoneTab();
