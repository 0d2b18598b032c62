import { CompiledQuery } from 'kysely';
import { areasRoutes } from '../../../core/contract/areas.contract';
import { checklistsRoutes as routes } from '../../../core/contract/checklists.contract';
import { addChecklist } from '../../testing/test-checklists';
import { startTestServer } from '../../testing/test-server';
import { chicago, punchAt } from '../../testing/test-time';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function planOf(statement) {
  const blanks = [...statement.matchAll(/\?/g)].map(() => '');
  const { rows } = await server.platform.db.executeQuery(
    CompiledQuery.raw(`explain query plan ${statement}`, blanks),
  );
  return rows.map(({ detail }) => detail);
}

test('a night at one site reads no other site’s areas or visits', async () => {
  server.clock.set(chicago('02-08 12:00'));
  const company = await server.newCompany();
  const { staff, site } = company;
  await addChecklist(company);
  const shift = await company.addShift(
    chicago('02-08 18:00'),
    chicago('02-08 22:00'),
  );

  const statements = await server.queriesOf(async () => {
    await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
    await staff.call(routes.listMyChecklists, {});
    await staff.call(routes.getChecklist, { params: { id: shift.id } });
    await staff.call(areasRoutes.listAreas, { query: { siteId: site.id } });
    await staff.call(routes.createChecklistRun, {
      body: { shiftId: shift.id, itemId: 'lock' },
    });
    await punchAt(server, staff, 'out', site, chicago('02-08 22:00'));
  });
  const steps = (await Promise.all(statements.map(planOf)))
    .flat()
    .filter(step => /^(SEARCH|SCAN) (areas|visits) /.test(step));

  expect(steps.length).toBeGreaterThan(5);
  expect(steps.filter(step => !/\b(siteId|id)=\?/.test(step))).toEqual([]);
});
