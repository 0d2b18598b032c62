import { fileURLToPath } from 'node:url';
import {
  defineConfig,
  normalizePath,
  transformWithOxc,
  type Plugin,
} from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { iconSubset } from './web/plugins/icon-subset.mts';
import { precompress } from './web/plugins/precompress.mts';
import { standaloneScripts } from './web/plugins/standalone-scripts.mts';
import { unusedParts } from './web/plugins/unused-parts.mts';

const fromRoot = (path: string): string =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

const sourceFolders = [fromRoot('src/'), fromRoot('core/')];

// These two rewrite every file of every library, which would take most of the
// build's time. The bundler reads CommonJS itself.
const skippedPlugins = ['vite-plugin-commonjs', 'treat-js-files-as-jsx'];

const jsxInLibraries: Plugin = {
  name: 'jsx-in-libraries',
  enforce: 'pre',
  transform: {
    filter: {
      id: /node_modules\/react-native-(?!web)[^/]+\/.*\.js$/,
      code: /<\/|\/>/,
    },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

const bundlingRules: Plugin = {
  name: 'bundling-rules',
  // Runs after rnw(), to replace the looser rules that it sets.
  options: options => ({
    ...options,
    shimMissingExports: false,
    treeshake: {
      // Lets a feature's index.ts offer code without putting it in the first load.
      moduleSideEffects: id =>
        sourceFolders.some(folder => normalizePath(id).startsWith(folder))
          ? false
          : undefined,
    },
  }),
};

export default defineConfig({
  root: fromRoot('web'),
  base: '/app/',
  cacheDir: fromRoot('.cache/vite'),
  plugins: [
    rnw()
      .flat()
      .filter(plugin => !skippedPlugins.includes(plugin.name)),
    jsxInLibraries,
    bundlingRules,
    unusedParts(),
    iconSubset(sourceFolders),
    standaloneScripts(),
    precompress(),
  ],
  build: {
    outDir: fromRoot('dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1_200,
    // The content policy allows no data: fonts or scripts.
    assetsInlineLimit: 0,
    rolldownOptions: {
      checks: { pluginTimings: false },
    },
  },
});
