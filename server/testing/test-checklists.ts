import { areasRoutes, type Area } from '../../core/contract/areas.contract';
import { checklistsRoutes } from '../../core/contract/checklists.contract';
import type { BodyOf } from '../../core/contract/route';
import type { ChecklistTemplate } from '../../core/contract/templates.contract';
import type { TestCompany } from './test-company';

type Items = BodyOf<typeof checklistsRoutes.createTemplate>['items'];

export interface TestChecklist {
  lobby: Required<Area>;
  restroom: Required<Area>;
  template: ChecklistTemplate;
}

export async function addArea(
  { admin, site }: TestCompany,
  name: string,
  siteId = site.id,
): Promise<Required<Area>> {
  return (await admin.call(areasRoutes.createArea, {
    body: { siteId, name },
  })) as Required<Area>;
}

/** Two areas at the company's site, and its default template, whose items' ids are `mop`, `glass`, `sinks` and `lock`. */
export async function addChecklist(
  company: TestCompany,
  moreItems: (areas: Omit<TestChecklist, 'template'>) => Items = () => [],
): Promise<TestChecklist> {
  const lobby = await addArea(company, 'Lobby');
  const restroom = await addArea(company, 'Restroom');
  const items: Items = [
    {
      id: 'mop',
      text: 'Mop the floor',
      textEs: 'Trapear el piso',
      areaId: lobby.id,
      qrRequired: true,
    },
    {
      id: 'glass',
      text: 'Clean the glass',
      areaId: lobby.id,
      qrRequired: true,
    },
    {
      id: 'sinks',
      text: 'Scrub the sinks',
      areaId: restroom.id,
      qrRequired: true,
    },
    { id: 'lock', text: 'Lock the doors' },
    ...moreItems({ lobby, restroom }),
  ];
  const template = await company.admin.call(checklistsRoutes.createTemplate, {
    body: { siteId: company.site.id, name: 'Nightly', isDefault: true, items },
  });
  return { lobby, restroom, template };
}
