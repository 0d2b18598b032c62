import { checklistsRoutes } from '../../../core/contract/checklists.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { addChecklist } from '../../testing/test-checklists';
import { startTestServer } from '../../testing/test-server';
import { chicago, chicagoIso, punchAt, workAt } from '../../testing/test-time';

let server, company, admin, staff, client, site;

const addShift = (end, more = {}) =>
  company.addShift(chicago('02-08 18:00'), chicago(end), more);
const logService = (siteId = site.id) =>
  admin.call(routes.createServiceLog, { body: { siteId, type: 'Floor care' } });

async function logsAt(time, person = client) {
  server.clock.set(chicago(time));
  await server.runDueWork();
  return (await person.call(routes.listServiceLogs, { query: {} })).items;
}

async function recordMailAt(time, person = client) {
  await logsAt(time, admin);
  return (await server.mailTo(person.email)).filter(({ subject }) =>
    /service record|registro de servicio/.test(subject),
  );
}

beforeEach(async () => {
  server = await startTestServer();
  server.clock.set(chicago('02-08 12:00'));
  company = await server.newCompany();
  ({ admin, staff, client, site } = company);
});
afterEach(() => server.close());

describe('a visit with nothing to tick', () => {
  test('ends in one log of who came and when', async () => {
    const mate = await company.addPerson('staff');
    await addShift('02-08 20:00');
    await addShift('02-08 22:00', { userId: mate.id });
    await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
    await punchAt(server, mate, 'in', site, chicago('02-08 18:05'));
    await punchAt(server, staff, 'out', site, chicago('02-08 20:00'));
    expect(await logsAt('02-08 20:05')).toEqual([]);
    await punchAt(server, mate, 'out', site, chicago('02-08 22:00'));
    await logsAt('02-08 22:05');
    const logs = await logsAt('02-08 22:10');
    expect(logs).toMatchObject([
      {
        crew: [staff.name, mate.name],
        performedAt: chicagoIso('02-08 18:00'),
        visit: { total: 0, endedAt: chicagoIso('02-08 22:00') },
      },
    ]);
    expect(
      await client.attempt(routes.printServiceLog, {
        params: { id: logs[0].id },
      }),
    ).toMatchObject({ status: 200 });
  });

  test('is not judged by a template that was written after it', async () => {
    await addShift('02-08 20:00');
    await workAt(server, staff, site, '02-08 18:00', '02-08 20:00');
    await addChecklist(company);
    expect(await logsAt('02-08 20:05')).toMatchObject([
      { visit: { total: 0 } },
    ]);
  });

  test('has a log on a weekday when no item is due', async () => {
    await admin.call(checklistsRoutes.createTemplate, {
      body: {
        siteId: site.id,
        name: 'Fridays',
        isDefault: true,
        items: [{ text: 'Wipe the fridge', weekdays: [5] }],
      },
    });
    await addShift('02-08 20:00');
    await workAt(server, staff, site, '02-08 18:00', '02-08 20:00');
    expect(await logsAt('02-08 20:05')).toMatchObject([
      { visit: { total: 0 } },
    ]);
  });

  test('has none if nobody came', async () => {
    await addShift('02-08 20:00');
    expect(await logsAt('02-08 20:05', admin)).toEqual([]);
  });
});

describe("a client's mail", () => {
  test("comes once in the morning, for their own sites' records, in their language", async () => {
    const { id: customerId } = await company.addCustomer();
    const other = await company.addPerson('client', { customerId });
    await other.call(peopleRoutes.editMe, { body: { language: 'es' } });
    const theirs = await logService(
      (await company.addSite({ customerId, name: 'Bodega' })).id,
    );
    await logService();
    await addShift('02-08 20:00');
    await workAt(server, staff, site, '02-08 18:00', '02-08 20:00');

    expect(await recordMailAt('02-09 06:55')).toEqual([]);
    await recordMailAt('02-09 07:00');
    const [mail, ...more] = await recordMailAt('02-10 07:00');
    expect([mail.subject, more]).toEqual(['2 new service records', []]);
    expect(mail.body).toMatch(
      /^Acme Tower · Mon, Feb 8, 2027 · Floor care\nAcme Tower .* Cleaning visit\n\n/,
    );
    expect(await recordMailAt('02-10 07:05', other)).toMatchObject([
      {
        subject: 'Tu registro de servicio de Bodega',
        body: expect.stringContaining(`service-logs/${theirs.id}`),
      },
    ]);
  });

  test('waits for a held log to be released', async () => {
    await addChecklist(company);
    await addShift('02-08 20:00');
    await workAt(server, staff, site, '02-08 18:00', '02-08 20:00');
    expect(await recordMailAt('02-09 08:00')).toEqual([]);
    const [{ id }] = await logsAt('02-09 08:40', admin);
    await admin.call(routes.releaseServiceLog, {
      params: { id },
      body: { text: 'The building was closed.' },
    });
    expect(await recordMailAt('02-09 08:45')).toMatchObject([
      { body: expect.stringContaining('Nightly · 0 of 4 done') },
    ]);
  });

  test('is not sent when switched off, or about a site that is no longer theirs', async () => {
    const muted = await company.addPerson('client', {
      customerId: company.customer.id,
    });
    await muted.call(peopleRoutes.editMe, {
      body: { notifications: { recordEmails: false } },
    });
    const { id } = await company.addSite({ name: 'Annex' });
    await logService(id);
    await logService();
    await admin.call(sitesRoutes.editSite, {
      params: { id },
      body: { customerId: (await company.addCustomer()).id },
    });
    expect(await recordMailAt('02-09 07:00', muted)).toEqual([]);
    expect(await recordMailAt('02-09 07:05')).toMatchObject([
      { subject: 'Your service record for Acme Tower' },
    ]);
  });
});
