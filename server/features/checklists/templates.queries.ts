import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  TemplateItem,
  templatesRoutes,
} from '../../../core/contract/templates.contract';
import { readPage } from '../../services/database/paging';
import { prepared } from '../../services/database/prepared';
import { matchesSearch } from '../../services/database/search';
import type { Tables } from '../../services/database/tables';
import { found, type CompanyScope } from '../../services/work';
import type { TemplateRow, VersionRow } from './checklists.tables';

export interface ListedTemplate extends TemplateRow {
  siteName: string;
}

export interface Version {
  id: string;
  items: TemplateItem[];
}

function toVersion({ id, items }: Pick<VersionRow, 'id' | 'items'>): Version {
  return { id, items: JSON.parse(items) };
}

function listedTemplates({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<
  Tables,
  'templates' | 'sites',
  ListedTemplate
> {
  return db
    .selectFrom('templates')
    .innerJoin('sites', 'sites.id', 'templates.siteId')
    .selectAll('templates')
    .select('sites.name as siteName')
    .where('templates.companyId', '=', companyId);
}

export function selectTemplate(
  scope: CompanyScope,
  id: string,
): Promise<ListedTemplate | undefined> {
  return listedTemplates(scope)
    .where('templates.id', '=', id)
    .executeTakeFirst();
}

export function selectTemplatePage(
  scope: CompanyScope,
  filter: QueryOf<typeof templatesRoutes.listTemplates>,
): Promise<Page<ListedTemplate>> {
  const { siteId, search } = filter;
  const templates = listedTemplates(scope)
    .where('templates.removed', '=', 0)
    .where(matchesSearch('templates.searchText', search));
  return readPage(
    siteId
      ? templates.where('templates.siteId', '=', siteId)
      : templates.where('sites.archived', '=', 0),
    filter,
    {
      by: { 'templates.sortName': 'text', 'templates.id': 'text' },
    },
  );
}

interface AtSites {
  siteIds: readonly string[];
}

/** Of sites that are known to be the company's. */
export const selectTemplatesAt = prepared((db, { siteIds }: AtSites) =>
  db
    .selectFrom('templates')
    .selectAll()
    .where('siteId', 'in', siteIds)
    .where('removed', '=', 0),
);

export const selectSitesWithChecklists = prepared((db, { siteIds }: AtSites) =>
  db
    .selectFrom('templates')
    .select('siteId')
    .where('siteId', 'in', siteIds)
    .union(
      db
        .selectFrom('oneOffItems')
        .select('siteId')
        .where('siteId', 'in', siteIds),
    ),
);

export async function selectVersions(
  { db }: CompanyScope,
  ids: readonly string[],
): Promise<Version[]> {
  const rows = ids.length
    ? await db
        .selectFrom('templateVersions')
        .select(['id', 'items'])
        .where('id', 'in', ids)
        .execute()
    : [];
  return rows.map(toVersion);
}

const versionAt = prepared(
  (db, { templateId, at }: { templateId: string; at: number }) =>
    db
      .selectFrom('templateVersions')
      .select(['id', 'items'])
      .where('templateId', '=', templateId)
      .where(eb => eb.or([eb('createdAt', '<=', at), eb('number', '=', 1)]))
      .orderBy('number', 'desc')
      .limit(1),
);

/** The version in force at an instant, or the first if the template is younger. */
export async function selectVersionAt(
  scope: CompanyScope,
  templateId: string,
  at: number,
): Promise<Version> {
  const [row] = await versionAt(scope, { templateId, at });
  return toVersion(found(row));
}

interface VersionSearch {
  siteId: string;
  /** Only versions that were in force at some time from this instant on. */
  since: number;
  of: { versionId: string } | { templateId: string; madeBy: number };
}

/** Newest first. */
export async function selectRecentVersions(
  { db }: CompanyScope,
  { siteId, since, of }: VersionSearch,
): Promise<Version[]> {
  const versions = db
    .selectFrom('templateVersions as versions')
    .innerJoin('templates', 'templates.id', 'versions.templateId')
    .select(['versions.id', 'versions.items'])
    .where('templates.siteId', '=', siteId)
    .where(eb =>
      eb.or([eb('replacedAt', 'is', null), eb('replacedAt', '>=', since)]),
    )
    .orderBy('number', 'desc');
  const wanted =
    'versionId' in of
      ? versions.where('versions.id', '=', of.versionId)
      : versions
          .where('templateId', '=', of.templateId)
          .where('versions.createdAt', '<=', of.madeBy)
          .where('replacedAt', 'is not', null);
  return (await wanted.execute()).map(toVersion);
}

export async function insertTemplate(
  { db }: CompanyScope,
  row: TemplateRow,
): Promise<void> {
  await db.insertInto('templates').values(row).execute();
}

export async function updateTemplate(
  { db, companyId }: CompanyScope,
  id: string,
  changes: Partial<TemplateRow>,
): Promise<void> {
  await db
    .updateTable('templates')
    .set(changes)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}

export async function clearDefault(
  { db }: CompanyScope,
  siteId: string,
): Promise<void> {
  await db
    .updateTable('templates')
    .set(eb => ({ isDefault: 0, version: eb('version', '+', 1) }))
    .where('siteId', '=', siteId)
    .where('isDefault', '=', 1)
    .execute();
}

export async function retireVersion(
  { db, now }: CompanyScope,
  id: string,
): Promise<void> {
  await db
    .updateTable('templateVersions')
    .set({ replacedAt: now })
    .where('id', '=', id)
    .execute();
}

export async function insertVersion(
  { db, companyId, now }: CompanyScope,
  template: Pick<TemplateRow, 'id' | 'versionId' | 'version'>,
  items: readonly TemplateItem[],
): Promise<void> {
  await db
    .insertInto('templateVersions')
    .values({
      id: template.versionId,
      companyId,
      templateId: template.id,
      number: template.version,
      createdAt: now,
      replacedAt: null,
      items: JSON.stringify(items),
    })
    .execute();
}
