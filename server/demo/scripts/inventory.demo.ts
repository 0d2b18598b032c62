import { inventoryRoutes as routes } from '../../../core/contract/inventory.contract';
import type { Site } from '../../../core/contract/sites.contract';
import type { Person } from '../../client/signed-in-user';
import type { DemoScript } from '../demo-stage';

const catalogue = {
  towels: ['Paper towels', 'case', '28.50'],
  tissue: ['Toilet tissue', 'case', '41.00'],
  liners: ['Trash liners, 33 gal', 'box', '22.75'],
  soap: ['Hand soap', 'gal', '11.20'],
  disinfectant: ['Disinfectant', 'gal', '16.90'],
  gloves: ['Nitrile gloves, M', 'box', '8.40'],
  cloths: ['Microfiber cloths', 'pack', '12.00'],
} as const;

type Supply = keyof typeof catalogue;

/** Opening counts, a delivered and a placed order, and requests in every state. */
export const inventoryDemo: DemoScript = async stage => {
  const { admin, sites, cleaners, localTime } = stage;
  const itemIds = {} as Record<Supply, string>;
  for (const [key, [name, unit, unitCost]] of Object.entries(catalogue)) {
    const body = { name, unit, unitCost };
    const { id } = await admin.call(routes.createSupplyItem, { body });
    itemIds[key as Supply] = id;
  }

  const on = (day: number, time: string, scene: () => Promise<unknown>): void =>
    stage.at(localTime(day, time), scene);
  const count = (site: Site, ...amounts: number[]): Promise<unknown> => {
    const lines = Object.values(itemIds).flatMap((itemId, at) => {
      const counted = amounts[at];
      return counted === undefined ? [] : { itemId, counted };
    });
    return admin.call(routes.createReconciliation, {
      body: { siteId: site.id, lines },
    });
  };
  const ask = async (
    person: Person,
    site: Site,
    supply: Supply,
    qty: number,
  ): Promise<string> => {
    const body = { siteId: site.id, itemId: itemIds[supply], qty };
    return (await person.call(routes.createSupplyRequest, { body })).id;
  };
  const place = async (...requestIds: string[]): Promise<{ id: string }> => {
    const body = { requestIds };
    await admin.call(routes.approveSupplyRequests, { body });
    const { id } = await admin.call(routes.createSupplyOrder, { body });
    return admin.call(routes.placeSupplyOrder, { params: { id } });
  };

  const { maria, luis } = cleaners;
  const { tower, riverside } = sites;
  on(-13, '10:00', async () => {
    for (const site of Object.values(sites)) {
      await count(site, 6, 8, 4, 3, 2.5, 10, 5);
    }
  });
  on(-9, '20:30', async () => {
    const { id } = await place(
      await ask(maria, tower, 'towels', 4),
      await ask(luis, tower, 'towels', 2),
      await ask(luis, riverside, 'soap', 3),
    );
    on(-6, '11:00', () =>
      admin.call(routes.receiveSupplyOrder, { params: { id }, body: {} }),
    );
  });
  on(-4, '10:00', () => count(tower, 9, 5, 4, 1.5));
  on(-3, '21:00', async () => {
    await place(await ask(luis, tower, 'tissue', 6));
    await admin.call(routes.rejectSupplyRequest, {
      params: { id: await ask(maria, tower, 'cloths', 5) },
      body: { reason: 'There are five packs in the basement closet.' },
    });
  });
  on(-2, '19:45', async () =>
    admin.call(routes.approveSupplyRequest, {
      params: { id: await ask(maria, tower, 'soap', 2) },
    }),
  );
  on(-1, '20:15', async () => {
    await ask(maria, tower, 'liners', 3);
    await ask(luis, riverside, 'gloves', 4);
  });
};
