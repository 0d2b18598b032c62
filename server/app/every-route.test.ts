import { allRoutes } from '../../core/contract/all-routes';
import { ApiUser } from '../client/api-user';
import { PROBE_TIME } from '../testing/probe';
import { allProbes } from '../testing/probes';
import { startTestServer, type TestServer } from '../testing/test-server';
import { features } from './features';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const nameOf = route => `${route.method} ${route.path}`;
const namesOf = routes => [...new Set(routes.map(nameOf))].sort();
const routes = Object.values(allRoutes);

const turnedAway = {
  signedIn: [],
  employee: ['client'],
  manager: ['client', 'staff'],
  admin: ['client', 'staff', 'manager'],
};

let server: TestServer;
let tablesWithCompany: string[];

beforeAll(async () => {
  server = await startTestServer();
  const tables = await server.platform.db.introspection.getTables();
  tablesWithCompany = tables
    .filter(({ columns }) => columns.some(({ name }) => name === 'companyId'))
    .map(({ name }) => name);
});
afterAll(() => server.close());

async function recordsOf(companyId) {
  const { db } = server.platform;
  const rows = [];
  for (const table of tablesWithCompany) {
    rows.push(
      ...(await db
        .selectFrom(table)
        .selectAll()
        .where('companyId', '=', companyId)
        .execute()),
    );
  }
  return rows;
}

const snapshotOf = rows => rows.map(row => JSON.stringify(row)).sort();

test('every declared route is served, and every guarded one is probed', () => {
  const served = features.flatMap(({ endpoints }) =>
    endpoints.map(({ route }) => route),
  );
  expect(served.map(nameOf).sort()).toEqual(routes.map(nameOf).sort());
  expect(namesOf(allProbes.map(({ route }) => route))).toEqual(
    namesOf(routes.filter(({ access }) => access !== 'public')),
  );
});

test('only signing in, revoking and first-run set-up need no token', () => {
  expect(namesOf(routes.filter(({ access }) => access === 'public'))).toEqual([
    'POST /auth/request-code',
    'POST /auth/revoke',
    'POST /auth/verify',
    'POST /setup',
  ]);
});

describe.each(allProbes.map(probe => [nameOf(probe.route), probe]))(
  '%s',
  (name, { route, prepare }) => {
    test('answers only the right role, of the right company, with a subscription', async () => {
      server.clock.set(PROBE_TIME);
      const company = await server.newCompany();
      const { as = company.admin, ...call } = await prepare(company, server);
      const stranger = await server.newEmptyCompany();
      const before = await recordsOf(company.id);

      expect((await server.anonymous.attempt(route, call)).status).toBe(401);
      expect(
        (await new ApiUser(server.url, 'guess').attempt(route, call)).status,
      ).toBe(401);
      for (const role of turnedAway[route.access]) {
        expect([
          role,
          (await company[role].attempt(route, call)).status,
        ]).toEqual([role, 403]);
      }

      const ours = new Set([company.id, ...before.map(({ id }) => id)]);
      const idsIn = value =>
        (JSON.stringify(value ?? null).match(UUIDS) ?? []).filter(id =>
          ours.has(id),
        );
      const intrusion = await stranger.admin.attempt(route, call);
      if (idsIn([call.params, call.body]).length > 0) {
        expect(intrusion).toMatchObject({ status: 404 });
      }
      const shown = Buffer.isBuffer(intrusion.body)
        ? intrusion.body.toString('latin1')
        : JSON.stringify(intrusion.body);
      expect(intrusion.status).toBeLessThan(500);
      expect(
        idsIn(shown).filter(id => !idsIn(call.query).includes(id)),
      ).toEqual([]);
      expect(shown).not.toMatch(/Sam Cleaner|Acme/);
      expect(idsIn(await recordsOf(stranger.id))).toEqual([]);

      if (!['GET /me', 'GET /company', 'POST /auth/sign-out'].includes(name)) {
        await company.setSubscription('canceled');
        expect(await as.attempt(route, call)).toMatchObject({
          status: 402,
          body: { message: 'subscription required' },
        });
        await company.setSubscription('active');
      }

      expect(snapshotOf(await recordsOf(company.id))).toEqual(
        snapshotOf(before),
      );
      const { status, body } = await as.attempt(route, call);
      expect(status < 300 ? 'success' : body).toBe('success');
    });
  },
);
