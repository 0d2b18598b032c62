import { findPostgres } from '../../scripts/lib/postgres';
import { runStorm } from './storm';

// It crashes the database, so it needs PostgreSQL's programs and not only an address.
const engines = findPostgres() ? ['sqlite', 'postgres'] : ['sqlite'];

test.each(engines)(
  'on %s, work done through kills and lost replies is stored exactly once',
  async engine => {
    expect(
      await runStorm({ engine, seed: '1', kills: 3, writes: 300 }),
    ).toMatchObject({ violations: [], writes: 300, kills: 3 });
  },
  240_000,
);
