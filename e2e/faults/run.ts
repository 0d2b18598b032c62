import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { buildWhatIsStale } from '../../scripts/lib/build';
import { announce, runScript, runTool } from '../../scripts/lib/commands';
import { requirePostgres, startCluster } from '../../scripts/lib/postgres';
import type { Engine } from '../../server/testing/test-database';
import { runStorm } from './storm';

const ENGINES: Engine[] = ['sqlite', 'postgres'];
const SHOWN_OF_EACH_KIND = 3;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: String(randomInt(1_000_000)) },
    kills: { type: 'string', default: '50' },
    writes: { type: 'string', default: '20000' },
    calls: { type: 'string', default: '200' },
  },
});

function countOf(name: keyof typeof options): number {
  if (!/^[1-9]\d{0,8}$/.test(options[name])) {
    throw new Error(`--${name} must be a whole number above 0.`);
  }
  return Number(options[name]);
}

function showViolations(violations: string[]): void {
  const kindOf = (line: string): string => line.replace(/:.*/s, '');
  for (const kind of new Set(violations.map(kindOf))) {
    const lines = violations.filter(line => kindOf(line) === kind);
    console.error(`${lines.length} such as:`);
    lines
      .slice(0, SHOWN_OF_EACH_KIND)
      .forEach(line => console.error(`  ${line}`));
  }
}

async function survivesStorm(engine: Engine): Promise<boolean> {
  announce(`Shifts through a storm on ${engine}, seed ${options.seed}`);
  const { violations, ...counts } = await runStorm({
    engine,
    seed: options.seed,
    kills: countOf('kills'),
    writes: countOf('writes'),
    onProgress: acknowledged => process.stdout.write(`${acknowledged} `),
  });
  console.log(
    `\n${counts.writes} writes, ${counts.kills} server kills, ${counts.databaseCrashes} database crashes, ${counts.appKills} app kills: ${violations.length} violations`,
  );
  showViolations(violations);
  return violations.length === 0;
}

async function survivesInput(): Promise<boolean> {
  announce(`A full disk, the limits and bad input, seed ${options.seed}`);
  const env = {
    ...process.env,
    TEST_DATABASE_URL:
      process.env.TEST_DATABASE_URL ||
      (await startCluster(requirePostgres())).url,
    FAULT_SEED: String(countOf('seed')),
    FAULT_CALLS: String(countOf('calls')),
  };
  const tests = ['faults/full-disk', 'testing/bad-input'];
  return runTool('jest', ['--maxWorkers=2', ...tests], { env });
}

const parts: Record<string, () => Promise<boolean>> = {
  ...Object.fromEntries(ENGINES.map(each => [each, () => survivesStorm(each)])),
  input: survivesInput,
};

runScript(async () => {
  // Leaving through `exit` is what removes a cluster.
  process.on('SIGINT', () => process.exit(130));
  const chosen = positionals.length > 0 ? positionals : Object.keys(parts);
  if (chosen.some(name => !(name in parts))) {
    throw new Error(`Choose from ${Object.keys(parts).join(', ')}.`);
  }
  await buildWhatIsStale('server');
  const failed: string[] = [];
  for (const name of chosen) {
    if (!(await parts[name]?.())) {
      failed.push(name);
    }
  }
  if (failed.length > 0) {
    throw new Error(`Failed with --seed ${options.seed}: ${failed.join(', ')}`);
  }
});
