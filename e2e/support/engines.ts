import type { Engine } from '../../server/testing/test-database';

/** `npm test` leaves PostgreSQL out only on a machine that cannot have it. */
export const enginesAtHand: Engine[] = process.env.TEST_DATABASE_URL
  ? ['sqlite', 'postgres']
  : ['sqlite'];
