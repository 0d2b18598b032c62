import type { Route } from '../../core/contract/route';
import type { LooseCall } from '../client/api-user';
import type { Person } from '../client/signed-in-user';
import type { TestCompany } from './test-company';
import type { TestServer } from './test-server';

/** The clock stands here, a Monday at 18:00 in Chicago, when a probe starts. */
export const PROBE_TIME = Date.parse('2027-02-08T18:00:00-06:00');

export interface ProbeCall extends LooseCall {
  /** The company's admin unless given. */
  as?: Person;
}

/** Prepares a fresh company so that one call to the route succeeds, and gives that call. */
export interface Probe {
  route: Route;
  prepare(
    company: TestCompany,
    server: TestServer,
  ): Promise<ProbeCall> | ProbeCall;
}

export function probe(
  route: Route,
  prepare: Probe['prepare'] = () => ({}),
): Probe {
  return { route, prepare };
}
