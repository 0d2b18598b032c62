import { areasRoutes } from '../../../core/contract/areas.contract';
import { checklistsRoutes as routes } from '../../../core/contract/checklists.contract';
import { addArea, addChecklist } from '../../testing/test-checklists';
import { startTestServer } from '../../testing/test-server';
import { chicago } from '../../testing/test-time';

let server, company, lobby, restroom, template;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(chicago('02-08 12:00'));
});
afterAll(() => server.close());
beforeEach(async () => {
  company = await server.newCompany();
  ({ lobby, restroom, template } = await addChecklist(company));
});

test('a template with no items, or a QR item without an area of its site, is refused', async () => {
  const elsewhere = await addArea(
    company,
    'Lobby',
    (await company.addSite()).id,
  );
  const refusalOf = async items =>
    (
      await company.admin.attempt(routes.createTemplate, {
        body: { siteId: company.site.id, name: 'Bad', items },
      })
    ).body.code;
  expect(await refusalOf([])).toBe('template_empty');
  expect(await refusalOf([{ text: 'Mop', qrRequired: true }])).toBe(
    'qr_item_needs_area',
  );
  expect(await refusalOf([{ text: 'Mop', areaId: elsewhere.id }])).toBe(
    'area_of_other_site',
  );
});

test("a shift cannot name another site's template", async () => {
  const siteId = (await company.addSite()).id;
  await expect(
    company.addShift(chicago('02-08 18:00'), chicago('02-08 22:00'), {
      siteId,
      templateId: template.id,
    }),
  ).rejects.toThrow('template_of_other_site');
});

test('a copy matches areas by name and adds the rest', async () => {
  const siteId = (await company.addSite()).id;
  const theirLobby = await addArea(company, 'LOBBY', siteId);
  const copy = await company.admin.call(routes.copyTemplate, {
    params: { id: template.id },
    body: { siteId },
  });
  const { items } = await company.admin.call(areasRoutes.listAreas, {
    query: { siteId },
  });
  expect(items.map(({ name }) => name)).toEqual(['LOBBY', 'Restroom']);
  expect(copy.items.map(({ areaId }) => areaId)).toEqual([
    theirLobby.id,
    theirLobby.id,
    items[1].id,
    null,
  ]);
});

test('an edit of an outdated copy is refused', async () => {
  const edit = () =>
    company.admin.attempt(routes.editTemplate, {
      params: { id: template.id },
      body: { name: 'Late', version: template.version },
    });
  expect([(await edit()).status, (await edit()).status]).toEqual([200, 409]);
});

test('only managers ever get the text of a code, which survives a rename', async () => {
  const shift = await company.addShift(
    chicago('02-08 18:00'),
    chicago('02-08 22:00'),
  );
  const { staff, client, admin } = company;
  const replies = [
    await staff.call(areasRoutes.listAreas, { query: {} }),
    await client.call(areasRoutes.listAreas, { query: {} }),
    await staff.call(routes.getChecklist, { params: { id: shift.id } }),
    await staff.call(routes.listMyChecklists),
  ];
  for (const reply of replies) {
    expect(JSON.stringify(reply)).toContain('Restroom');
    expect(JSON.stringify(reply)).not.toContain(restroom.qrCode);
  }
  expect(
    await admin.call(areasRoutes.editArea, {
      params: { id: lobby.id },
      body: { name: 'Hall' },
    }),
  ).toMatchObject({ qrCode: lobby.qrCode });
});

test('labels print on Letter or A4', async () => {
  const pageOf = async query =>
    (
      await company.admin.attempt(areasRoutes.printSiteLabels, {
        params: { id: company.site.id },
        query,
      })
    ).body.toString('latin1');
  expect(await pageOf({})).toContain('/MediaBox [0 0 612 792]');
  expect(await pageOf({ paper: 'a4' })).toContain(
    '/MediaBox [0 0 595.28 841.89]',
  );
});
