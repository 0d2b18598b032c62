import type { Plugin } from 'vite';

/**
 * Library files that the app never runs but a bundler cannot drop, with what
 * stands in for each. They would add a sixth to the first screen's download.
 */
const standIns: Record<string, string> = {
  // Animated.FlatList and Animated.SectionList bring in the whole list machinery.
  '/Animated/components/AnimatedFlatList.js': 'export default undefined',
  '/Animated/components/AnimatedSectionList.js': 'export default undefined',
  // The app draws its own title bar and tab bar.
  '/elements/lib/module/Header/Header.js': 'export const Header = () => null',
  '/elements/lib/module/Header/HeaderBackButton.js':
    'export const HeaderBackButton = () => null',
  '/bottom-tabs/lib/module/views/BottomTabItem.js':
    'export const BottomTabItem = () => null',
  // Requests use XMLHttpRequest, which reports an upload's progress.
  '/axios/lib/adapters/fetch.js':
    'export const getFetch = () => false, isFetchAdapter = () => false',
};

// For features that the web app does not use, these require() a whole library,
// which would keep every part of React Native in the first load.
const requiresEverything =
  /\/(dynamicLoading\/asset-registry|integrations\/deeplink|reactNavigationImport|views\/ScreenFallback)\.js$/;
const wholeLibrary =
  /require\('(react-native|react-native-screens|@react-navigation\/native)'\)/;

export function unusedParts(): Plugin {
  const files = Object.keys(standIns);
  return {
    name: 'unused-parts',
    enforce: 'pre',
    transform: {
      filter: { id: requiresEverything },
      handler: code => code.replace(wholeLibrary, '({})'),
    },
    load: {
      filter: { id: new RegExp(`(${files.join('|')})$`) },
      handler: id => standIns[files.find(file => id.endsWith(file)) ?? ''],
    },
  };
}
