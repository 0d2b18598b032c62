const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { buildSync } = require('esbuild');

function loadOffice() {
  const worker = process.env.JEST_WORKER_ID;
  const outfile = path.join(__dirname, `../../.cache/phone/${worker}.js`);
  buildSync({
    entryPoints: [path.join(__dirname, 'office.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    outfile,
  });
  return require(outfile);
}

/** The test's globals become a phone's, so the server runs outside them, as `office`. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.office = loadOffice();
  }
};
