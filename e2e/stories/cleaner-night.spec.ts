import { checklistsRoutes } from '../../core/contract/checklists.contract';
import { inventoryRoutes } from '../../core/contract/inventory.contract';
import { messagesRoutes } from '../../core/contract/messages.contract';
import { sitesRoutes } from '../../core/contract/sites.contract';
import { addArea, addChecklist } from '../../server/testing/test-checklists';
import { addSupply } from '../../server/testing/test-inventory';
import { chicago, chicagoIso } from '../../server/testing/test-time';
import { visitOf, withCamera } from '../checklists/night';
import { bubble } from '../messages/steps';
import { pick } from '../schedule/steps';
import { button, expect, input, metresFromSite, shown } from '../support';
import { printedLabel, putCameraAway, showToCamera } from '../support/camera';
import { entriesOf, untilStored } from '../timeclock/clock-steps';
import {
  passTimeTo,
  stampFixesByPageClock,
  stepsOf,
  takePhoto,
  test,
} from './night-steps';

/** Chrome on Android enlarges text by zooming the page, which leaves fewer points across the same screen. */
const ZOOM = 1.3;
const LARGE_TEXT = {
  viewport: { width: Math.round(360 / ZOOM), height: Math.round(740 / ZOOM) },
  deviceScaleFactor: ZOOM,
};
const SLOW_NETWORK = {
  offline: false,
  latency: 400,
  downloadThroughput: 50_000,
  uploadThroughput: 50_000,
};

async function planNight(company) {
  const { admin, site } = company;
  const areas = await addChecklist(company, ({ restroom }) => [
    {
      text: 'Refill the paper towels',
      textEs: 'Reponer las toallas de papel',
      areaId: restroom.id,
      qrRequired: true,
    },
  ]);
  await admin.call(sitesRoutes.editSite, {
    params: { id: site.id },
    body: { sop: 'Entra por el muelle de carga. La alarma es 4471.' },
  });
  const clinic = await company.addSite({
    name: 'Lakeside Family Clinic',
    lat: metresFromSite(3_000).lat,
  });
  const room = await addArea(company, 'Waiting room', clinic.id);
  await admin.call(checklistsRoutes.createTemplate, {
    body: {
      siteId: clinic.id,
      name: 'Clinic',
      isDefault: true,
      items: [
        {
          text: 'Disinfect the chairs',
          textEs: 'Desinfectar las sillas',
          areaId: room.id,
          qrRequired: true,
          photoRequired: true,
        },
      ],
    },
  });
  await addSupply(company);
  const shifts = [
    await company.addShift(chicago('02-08 18:00'), chicago('02-08 21:00')),
    await company.addShift(chicago('02-08 21:30'), chicago('02-08 23:30'), {
      siteId: clinic.id,
    }),
  ];
  return { ...areas, room, shifts };
}

test.use(withCamera);
test.afterEach(putCameraAway);

test('a cleaner works two sites in Spanish with large text, loses the signal, runs out of towels and forgets to clock out', async ({
  server,
  company,
  openAs,
}) => {
  test.slow();
  const { lobby, restroom, room, shifts } = await planNight(company);
  const { admin, manager } = company;
  const page = await openAs(company.staff, {
    language: 'es',
    position: metresFromSite(40),
    permissions: ['camera'],
    context: LARGE_TEXT,
  });
  const step = stepsOf('cleaner');
  const press = name => button(page, name).click();
  const item = name => page.getByRole('checkbox', { name });
  const openTab = name => page.getByRole('tab', { name }).first().click();
  const scan = async area => {
    await showToCamera(await printedLabel(admin, area.id));
    await press('Escanear etiqueta');
  };

  await test.step('the first site, on a slow network', async () => {
    await stampFixesByPageClock(page);
    await passTimeTo('02-08 17:58', server, page);
    await page.reload();
    await untilStored(page, [
      '"fences"',
      'Paper towels',
      'las sillas',
      '["shifts","address book"]',
    ]);
    const network = await page.context().newCDPSession(page);
    await network.send('Network.emulateNetworkConditions', SLOW_NETWORK);
    await expect(shown(page, /^En el sitio/)).toBeVisible();
    await step(page, 'arrives');
    await press('Marcar entrada');
    await expect(button(page, 'Marcar salida')).toBeVisible();
    await step(page, 'clocked-in');
    await press('Abrir la lista');
    await expect(item('Trapear el piso')).toBeVisible();
    await step(page, 'checklist');
    await scan(lobby);
    await expect(item('Trapear el piso')).toContainText('Escaneado');
    await item('Trapear el piso').click();
    await item('Clean the glass').click();
    await expect(shown(page, '2 de 5 hechas')).toBeVisible();
    await step(page, 'lobby-done');
    await network.detach();
  });

  await test.step('no signal, and no towels', async () => {
    await page.cutNetwork();
    await passTimeTo('02-08 19:10', server, page);
    await scan(restroom);
    await expect(item('Scrub the sinks')).toContainText('Escaneado');
    await item('Scrub the sinks').click();
    await step(page, 'restroom');
    await press('Más opciones de Reponer las toallas de papel');
    await step(page, 'item-menu');
    await page.getByRole('dialog').getByText('No pude hacerlo').click();
    await shown(page, 'Sin insumos').click();
    await step(page, 'skip');
    await press('Omitir tarea');
    await item('Lock the doors').click();
    await expect(shown(page, 'No queda nada por hacer')).toBeVisible();
    await step(page, 'list-done');
    await press('Atrás');

    await openTab('Inventario');
    await step(page, 'inventory');
    await press('Solicitar insumos');
    await pick(page, 'Artículo', 'Paper towels');
    await input(page, 'Cantidad').fill('2');
    await step(page, 'request');
    await press('Enviar solicitud');
    await expect(shown(page, '1 solicitud')).toBeVisible();
    await step(page, 'requested');

    await openTab('Mensajes');
    await step(page, 'threads');
    await press('Nuevo mensaje');
    await openTab('Equipos por sitio');
    await press(/Acme Tower/);
    await press('Enviar «Se nos acabaron los insumos»');
    await expect(bubble(page, 'Se nos acabaron')).toContainText('En espera');
    await step(page, 'message');
    await press('Atrás');

    await openTab('Hoy');
    await passTimeTo('02-08 21:00', server, page);
    await page.moveTo(metresFromSite(30));
    await press('Marcar salida');
    await expect(button(page, 'Marcar entrada')).toBeVisible();
    await step(page, 'clocked-out');
  });

  await test.step('the second site, from a cold start', async () => {
    await passTimeTo('02-08 21:28', server, page);
    await page.moveTo(metresFromSite(3_020));
    await page.reload();
    await expect(shown(page, /^En el sitio/)).toBeVisible();
    await step(page, 'second-site');
    await press('Marcar entrada');
    await press('Abrir la lista');
    await passTimeTo('02-08 23:20', server, page);
    await scan(room);
    await expect(item('Desinfectar las sillas')).toContainText('Escaneado');
    await item('Desinfectar las sillas').click();
    await step(page, 'photo');
    await takePhoto(page, 'Tomar foto');
    await expect(item('Desinfectar las sillas')).toBeChecked();
    await press(/elementos en espera/);
    await step(page, 'waiting');
  });

  await test.step('at home next morning, still clocked in', async () => {
    await passTimeTo('02-09 08:00', server, page);
    await page.moveTo(metresFromSite(9_000));
    await page.restoreNetwork();
    await page.goto('/app/');
    await expect(button(page, 'Olvidé marcar la salida')).toBeVisible();
    await expect(shown(page, '1 de 1 hechas')).toBeVisible();
    await expect(shown(page, /en espera/)).toHaveCount(0);
    await step(page, 'morning');
    await press('Olvidé marcar la salida');
    await press(/^A mi última tarea: 11:2/);
    await expect(page.getByLabel('Cuándo te fuiste: hora')).toHaveValue(
      /^23:2/,
    );
    await page.getByLabel('Cuándo te fuiste: hora').fill('23:30');
    await step(page, 'report');
    await press('Enviar aviso');
    await expect(button(page, 'Marcar entrada')).toBeVisible();
    await step(page, 'reported');
    await openTab('Más');
    await step(page, 'more');
    await press(/^Mis horas/);
    await expect(shown(page, 'En revisión').first()).toBeVisible();
    await step(page, 'hours');
    await page.goto('/app/messages');
    await press(/^Acme Tower/);
    await expect(bubble(page, 'Se nos acabaron')).toContainText(
      /Escrito: .*7:1/,
    );
    await step(page, 'message-arrived');
  });

  await expect
    .poll(() => entriesOf(company))
    .toMatchObject([
      {
        shiftId: shifts[1].id,
        status: 'needs_review',
        end: chicagoIso('02-08 23:30'),
      },
      { shiftId: shifts[0].id, held: false, running: false },
    ]);
  expect(await visitOf(company, shifts[0].id)).toMatchObject({
    progress: { total: 5, done: 4, skipped: 1 },
    scans: [{ areaId: lobby.id }, { areaId: restroom.id }],
  });
  expect(await visitOf(company, shifts[1].id)).toMatchObject({
    ticks: [{ photoUrl: expect.any(String) }],
  });
  expect(
    await manager.call(inventoryRoutes.listSupplyRequests, { query: {} }),
  ).toMatchObject({ items: [{ siteId: company.site.id, qty: 2 }] });
  const threads = await manager.call(messagesRoutes.listThreads, { query: {} });
  expect(threads.items.filter(({ lastMessage }) => lastMessage)).toMatchObject([
    {
      unreadCount: 1,
      lastMessage: {
        phrase: 'out_of_supplies',
        writtenAt: expect.stringContaining(
          chicagoIso('02-08 19:10').slice(0, 15),
        ),
      },
    },
  ]);
});
