// Proves that both phone apps bundle, and that Hermes accepts what Metro made.
import fs from 'node:fs';
import path from 'node:path';
import {
  announce,
  executable,
  root,
  run,
  runScript,
  runTool,
} from './lib/commands';

const hermesFolders: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const hermesc = executable(
  path.join(
    root,
    'node_modules/hermes-compiler/hermesc',
    hermesFolders[process.platform] ?? 'linux64-bin',
  ),
  'hermesc',
);

function bundle(platform: 'ios' | 'android'): void {
  const folder = path.join(root, '.cache', 'phones', platform);
  const script = path.join(folder, 'main.js');
  const bytecode = path.join(folder, 'main.hbc');
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });

  announce(`Bundling for ${platform}`);
  const isBundled = runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  ]);
  if (!isBundled) {
    throw new Error(`Metro could not bundle the ${platform} app.`);
  }
  if (!run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script])) {
    throw new Error(`Hermes could not compile the ${platform} bundle.`);
  }
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${path.relative(root, bytecode)}: ${megabytes} MB`);
}

runScript(async () => {
  bundle('ios');
  bundle('android');
});
