import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import type { Plugin, ResolvedConfig } from 'vite';

function filesToPrecache(outDir: string): string[] {
  return readdirSync(outDir, { recursive: true, encoding: 'utf8' })
    .filter(file => !/\.(gz|br)$/.test(file))
    .filter(file => statSync(join(outDir, file)).isFile())
    .map(file => file.replaceAll(sep, '/'))
    .sort();
}

async function buildServiceWorker(root: string, outDir: string): Promise<void> {
  const files = filesToPrecache(outDir);
  const hash = createHash('sha256');
  files.forEach(file => hash.update(readFileSync(join(outDir, file))));
  await build({
    entryPoints: [join(root, 'worker', 'service-worker.ts')],
    outfile: join(outDir, 'sw.js'),
    bundle: true,
    minify: true,
    define: {
      BUILD_FILES: JSON.stringify(files),
      BUILD_ID: JSON.stringify(hash.digest('hex').slice(0, 16)),
    },
  });
}

// Kept outside the app's folder, so that only `jsm demo` can serve it.
async function buildDemoBar(root: string, outDir: string): Promise<void> {
  await build({
    entryPoints: ['demo-bar.ts', 'demo-bar.css'].map(file =>
      join(root, 'demo-bar', file),
    ),
    outdir: join(outDir, '..', 'demo-bar'),
    bundle: true,
    minify: true,
  });
}

/** Builds the scripts that run outside the app's bundle. */
export function standaloneScripts(): Plugin {
  let config: ResolvedConfig;
  return {
    name: 'standalone-scripts',
    configResolved(resolved) {
      config = resolved;
    },
    async writeBundle() {
      await buildServiceWorker(config.root, config.build.outDir);
      await buildDemoBar(config.root, config.build.outDir);
    },
  };
}
