import fs from 'node:fs';
import path from 'node:path';
import { buildWhatIsStale } from './lib/build';
import { provideChromium } from './lib/chromium';
import { announce, root, runScript, runTool } from './lib/commands';
import { providePostgres, startCluster } from './lib/postgres';

interface Tally {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number };
}

const NO_POSTGRES = `
${'!'.repeat(78)}
PostgreSQL could not be found or installed, so the server is tested on SQLite
ONLY. Install it, or set PG_BIN to the folder that holds initdb.
${'!'.repeat(78)}`;

/** A runner that fails without blaming a test still counts as one failure. */
function tallyOf<Report>(
  runWithReport: (file: string) => boolean,
  read: (report: Report) => Tally,
): Tally {
  const file = path.join(root, '.cache', 'test-report.json');
  fs.rmSync(file, { force: true });
  const succeeded = runWithReport(file);
  if (!fs.existsSync(file)) {
    return { passed: 0, failed: 1 };
  }
  const { passed, failed } = read(JSON.parse(fs.readFileSync(file, 'utf8')));
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

function runJest(): Tally {
  announce('Rules, server and app components');
  return tallyOf<JestReport>(
    file => runTool('jest', ['--json', '--outputFile', file]),
    report => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

function runPlaywright(): Tally {
  announce('Browser flows');
  return tallyOf<PlaywrightReport>(
    file =>
      runTool('playwright', ['test', '--reporter', 'list,json'], {
        env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
      }),
    ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
    }),
  );
}

async function providedDatabaseUrl(): Promise<string | undefined> {
  const bin = providePostgres();
  if (!bin) {
    return undefined;
  }
  announce('Starting a throwaway PostgreSQL');
  process.env.PG_BIN = bin;
  return (await startCluster(bin)).url;
}

runScript(async () => {
  // Leaving through `exit` is what removes the cluster.
  process.on('SIGINT', () => process.exit(130));
  process.on('SIGTERM', () => process.exit(143));

  await buildWhatIsStale();
  process.env.CHROMIUM_PATH = provideChromium();
  const databaseUrl =
    process.env.TEST_DATABASE_URL || (await providedDatabaseUrl());
  if (databaseUrl) {
    process.env.TEST_DATABASE_URL = databaseUrl;
  } else {
    console.error(NO_POSTGRES);
  }

  let passed = 0;
  let failed = !databaseUrl && process.env.CI ? 1 : 0;
  for (const runSuite of [runJest, runPlaywright]) {
    const tally = runSuite();
    passed += tally.passed;
    failed += tally.failed;
    // Lets a signal that came during the suite be handled before the next.
    await new Promise(resolve => setTimeout(resolve, 10));
  }

  if (!databaseUrl) {
    console.error(NO_POSTGRES);
  }
  console.log(`\n${passed} passed, ${failed} failed`);
  process.exitCode = failed === 0 ? 0 : 1;
});
