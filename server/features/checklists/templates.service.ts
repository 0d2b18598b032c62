import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  ChecklistTemplate,
  TemplateItem,
  TemplateListing,
  templatesRoutes as routes,
} from '../../../core/contract/templates.contract';
import { mapPage } from '../../services/database/paging';
import { searchable } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import { employees, markChanged } from '../../services/events/audience';
import { found, type CompanyScope } from '../../services/work';
import { lockSite, matchAreasAt, selectAreas } from '../areas';
import { requireOpenSite } from '../sites';
import type { TemplateRow } from './checklists.tables';
import { checkItems, describeItems } from './template-items';
import {
  clearDefault,
  insertTemplate,
  insertVersion,
  retireVersion,
  selectTemplate,
  selectTemplatePage,
  selectTemplatesAt,
  selectVersions,
  updateTemplate,
  type ListedTemplate,
} from './templates.queries';

function toListing(row: ListedTemplate): TemplateListing {
  const { id, siteId, siteName, name, itemCount, version } = row;
  return {
    id,
    siteId,
    siteName,
    name,
    itemCount,
    version,
    isDefault: row.isDefault === 1,
    removed: row.removed === 1,
  };
}

async function itemsOf(
  scope: CompanyScope,
  { versionId }: TemplateRow,
): Promise<TemplateItem[]> {
  const [version] = await selectVersions(scope, [versionId]);
  return found(version).items;
}

/** Phones keep coming shifts' checklists under `shifts`. */
function markTemplatesChanged(scope: CompanyScope): void {
  markChanged(scope, employees, 'templates', 'visits', 'shifts');
}

export async function getTemplate(
  scope: CompanyScope,
  id: string,
): Promise<ChecklistTemplate> {
  const row = found(await selectTemplate(scope, id));
  return { ...toListing(row), items: await itemsOf(scope, row) };
}

export async function listTemplates(
  scope: CompanyScope,
  filter: QueryOf<typeof routes.listTemplates>,
): Promise<Page<TemplateListing>> {
  return mapPage(await selectTemplatePage(scope, filter), toListing);
}

export async function createTemplate(
  scope: CompanyScope,
  id: string,
  {
    siteId,
    name,
    isDefault = false,
    items: given,
  }: BodyOf<typeof routes.createTemplate>,
): Promise<ChecklistTemplate> {
  await requireOpenSite(scope, siteId);
  await lockSite(scope, siteId);
  const items = await checkItems(scope, siteId, given);
  if (isDefault) {
    await clearDefault(scope, siteId);
  }
  const row: TemplateRow = {
    ...searchable(name),
    ...describeItems(items),
    id,
    companyId: scope.companyId,
    siteId,
    name,
    isDefault: toBit(isDefault),
    removed: 0,
    version: 1,
  };
  await insertTemplate(scope, row);
  await insertVersion(scope, row, items);
  markTemplatesChanged(scope);
  return getTemplate(scope, id);
}

export async function copyTemplate(
  scope: CompanyScope,
  id: string,
  sourceId: string,
  { siteId, name, isDefault }: BodyOf<typeof routes.copyTemplate>,
): Promise<ChecklistTemplate> {
  const source = await getTemplate(scope, sourceId);
  await requireOpenSite(scope, siteId);
  await lockSite(scope, siteId);
  const areas = await selectAreas(
    scope,
    source.items.map(({ areaId }) => areaId),
  );
  const matches = await matchAreasAt(scope, siteId, areas);
  const items = source.items.map(item => ({
    ...item,
    id: undefined,
    areaId: item.areaId && matches.get(item.areaId),
  }));
  return createTemplate(scope, id, {
    siteId,
    name: name ?? source.name,
    isDefault,
    items,
  });
}

async function lockTemplate(
  scope: CompanyScope,
  id: string,
): Promise<TemplateRow> {
  await lockSite(scope, found(await selectTemplate(scope, id)).siteId);
  const template = found(await selectTemplate(scope, id));
  if (template.removed) {
    throw new Refusal('template_removed');
  }
  return template;
}

async function revise(
  scope: CompanyScope,
  template: TemplateRow,
  changes: Partial<TemplateRow>,
  items?: readonly TemplateItem[],
): Promise<void> {
  const revised = {
    ...changes,
    ...(items && describeItems(items)),
    version: template.version + 1,
  };
  await updateTemplate(scope, template.id, revised);
  if (items || changes.removed) {
    await retireVersion(scope, template.versionId);
  }
  if (items) {
    await insertVersion(scope, { ...template, ...revised }, items);
  }
  markTemplatesChanged(scope);
}

export async function editTemplate(
  scope: CompanyScope,
  id: string,
  changes: BodyOf<typeof routes.editTemplate>,
): Promise<ChecklistTemplate> {
  const template = await lockTemplate(scope, id);
  const {
    siteId = template.siteId,
    name = template.name,
    version = template.version,
    isDefault,
    items,
  } = changes;
  if (siteId !== template.siteId) {
    throw new Refusal('template_of_other_site', { field: 'siteId' });
  }
  if (version !== template.version) {
    throw new Refusal('changed_meanwhile');
  }
  if (isDefault) {
    await clearDefault(scope, siteId);
  }
  await revise(
    scope,
    template,
    { ...searchable(name), name, isDefault: toBit(isDefault) },
    items && (await checkItems(scope, siteId, items)),
  );
  return getTemplate(scope, id);
}

const REMOVED = { removed: 1, isDefault: 0 } as const;

export async function removeTemplate(
  scope: CompanyScope,
  id: string,
): Promise<ChecklistTemplate> {
  await revise(scope, await lockTemplate(scope, id), REMOVED);
  return getTemplate(scope, id);
}

/** A template that held nothing else goes with the area. */
export async function dropItemsOfArea(
  scope: CompanyScope,
  { areaId, siteId }: { areaId: string; siteId: string },
): Promise<void> {
  for (const template of await selectTemplatesAt(scope, {
    siteIds: [siteId],
  })) {
    const kept = (await itemsOf(scope, template)).filter(
      item => item.areaId !== areaId,
    );
    if (kept.length === 0) {
      await revise(scope, template, REMOVED);
    } else if (kept.length < template.itemCount) {
      await revise(scope, template, {}, kept);
    }
  }
}

/** A removed template passes, so that a shift which still names it can be moved. It gets the site's default. */
export async function requireTemplateOfSite(
  scope: CompanyScope,
  { siteId, templateId }: { siteId: string; templateId: string | null },
): Promise<void> {
  const field = 'templateId';
  if (
    templateId &&
    found(await selectTemplate(scope, templateId), field).siteId !== siteId
  ) {
    throw new Refusal('template_of_other_site', { field });
  }
}
