import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { iconSubset } from './web/build/icon-subset.mts';
import { precompress } from './web/build/precompress.mts';
import { standaloneScripts } from './web/build/standalone-scripts.mts';

const fromRoot = (path: string): string =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

const sourceFolders = [fromRoot('src/'), fromRoot('core/')];

// These two rewrite every file of every library, for faults that none of ours
// has, and would take most of the build's time.
const skippedPlugins = ['vite-plugin-commonjs', 'treat-js-files-as-jsx'];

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
    bundlingRules,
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
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false },
    },
  },
});
