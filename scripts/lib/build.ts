import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { announce, root, runTool } from './commands';

export const jsmPath = path.join(root, 'dist', 'server', 'jsm.js');

interface Part {
  name: 'server' | 'web';
  /** Files and folders at the root that it is made from. */
  sources: RegExp;
  output: string;
  make(): Promise<void>;
}

/** A checkout also has the development packages, so only an installed server would fail. */
function requireDeclaredImports({ outputs }: Metafile): void {
  const declared = Object.keys(require('../../package.json').dependencies);
  const undeclared = Object.values(outputs)
    .flatMap(({ imports }) => imports.map(imported => imported.path))
    .find(
      name =>
        !isBuiltin(name) &&
        !declared.some(known => `${name}/`.startsWith(`${known}/`)),
    );
  if (undeclared) {
    throw new Error(
      `The server imports ${undeclared}, which is not among the "dependencies" in package.json.`,
    );
  }
}

const parts: Part[] = [
  {
    name: 'server',
    sources: /^(server|core|scripts|package.*\.json)$/,
    output: jsmPath,
    async make() {
      const { metafile } = await build({
        absWorkingDir: root,
        entryPoints: ['server/cli/jsm.ts'],
        outfile: jsmPath,
        bundle: true,
        platform: 'node',
        target: 'node20',
        format: 'cjs',
        packages: 'external',
        metafile: true,
      });
      requireDeclaredImports(metafile);
    },
  },
  {
    name: 'web',
    sources:
      /^(src|core|web|patches|App\.tsx|index\.web\..*|vite\..*|package.*\.json)$/,
    output: path.join(root, 'dist', 'web', 'index.html'),
    async make() {
      const env = { ...process.env, NODE_ENV: 'production' };
      if (!runTool('vite', ['build', '--logLevel', 'warn'], { env })) {
        throw new Error('The web app could not be built.');
      }
    },
  },
];

function filesUnder(entry: string): string[] {
  return fs.statSync(entry).isDirectory()
    ? fs.readdirSync(entry).flatMap(name => filesUnder(path.join(entry, name)))
    : [entry];
}

function fingerprintOf({ sources }: Part): string {
  const hash = createHash('sha256');
  fs.readdirSync(root)
    .filter(name => sources.test(name))
    .flatMap(name => filesUnder(path.join(root, name)))
    .filter(file => !/\.test\.tsx?$/.test(file))
    .forEach(file => hash.update(file).update(fs.readFileSync(file)));
  return hash.digest('hex');
}

/** Builds each part of `dist/` that is missing or older than its sources. */
export async function buildWhatIsStale(only?: Part['name']): Promise<void> {
  for (const part of parts.filter(({ name }) => name === (only ?? name))) {
    const stamp = path.join(root, '.cache', `built-${part.name}`);
    const fingerprint = fingerprintOf(part);
    const isCurrent =
      fs.existsSync(part.output) &&
      fs.existsSync(stamp) &&
      fs.readFileSync(stamp, 'utf8') === fingerprint;
    if (!isCurrent) {
      announce(`Building dist/${part.name}`);
      fs.rmSync(stamp, { force: true });
      await part.make();
      fs.mkdirSync(path.dirname(stamp), { recursive: true });
      fs.writeFileSync(stamp, fingerprint);
    }
  }
}
