import { areasRoutes as routes } from '../../../core/contract/areas.contract';
import type { Route } from '../../../core/contract/route';
import { probe, type Probe } from '../probe';
import { addArea } from '../test-checklists';

const onArea = (route: Route, body?: object): Probe =>
  probe(route, async company => ({
    params: { id: (await addArea(company, 'Lobby')).id },
    body,
  }));

export const areasProbes: Probe[] = [
  probe(routes.listAreas, async company => ({
    query: { siteId: (await addArea(company, 'Lobby')).siteId },
  })),
  probe(routes.createArea, ({ site }) => ({
    body: { siteId: site.id, name: 'Lobby' },
  })),
  probe(routes.printSiteLabels, async company => ({
    params: { id: (await addArea(company, 'Lobby')).siteId },
  })),
  onArea(routes.getArea),
  onArea(routes.editArea, { name: 'Hall' }),
  onArea(routes.removeArea),
  onArea(routes.replaceAreaCode),
  onArea(routes.printAreaLabel),
];
