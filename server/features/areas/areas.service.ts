import { randomBytes, randomUUID } from 'node:crypto';
import type { Area, areasRoutes } from '../../../core/contract/areas.contract';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { areaCodeFrom, hashOfCode } from '../../../core/rules/checklists/scans';
import { foldText } from '../../../core/rules/search-text';
import { mapPage } from '../../services/database/paging';
import { searchable } from '../../services/database/search';
import { employees, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { requireOpenSite } from '../sites';
import {
  insertArea,
  lockSite,
  retireCode,
  selectAreaByCode,
  selectAreaPage,
  selectAreas,
  selectAreasOfSite,
  selectVisibleArea,
  updateArea,
} from './areas.queries';
import type { AreaRow } from './areas.tables';

declare module '../../services/happenings' {
  interface Happenings {
    areaRemoved: { areaId: string; siteId: string };
  }
}

function toArea(
  { role }: Caller,
  { id, siteId, name, removed, sqft, qrCode }: AreaRow,
): Area {
  return {
    id,
    siteId,
    name,
    removed: removed === 1,
    ...(role !== 'client' && { sqft }),
    ...(role === 'manager' && { qrCode }),
  };
}

function newCode(): Pick<AreaRow, 'qrCode' | 'codeHash'> {
  const qrCode = areaCodeFrom(randomBytes(16));
  return { qrCode, codeHash: found(hashOfCode(qrCode)) };
}

/** Numbers are padded, so that Floor 2 comes before Floor 10. */
function sortNameOf(name: string): string {
  return searchable(name.replace(/\d+/g, digits => digits.padStart(5, '0')))
    .sortName;
}

function areaNamed(
  areas: readonly AreaRow[],
  name: string,
): AreaRow | undefined {
  return areas.find(area => foldText(area.name) === foldText(name));
}

/** Checklists carry areas' names and hashes, so they go stale too. */
function markAreasChanged(scope: CompanyScope): void {
  markChanged(scope, employees, 'areas', 'templates', 'visits', 'shifts');
}

/** Refuses an area that new work at this site cannot be put on. */
export function requireUsableArea(
  area: AreaRow | undefined,
  siteId: string,
  field: string,
): AreaRow {
  const row = found(area, field);
  if (row.siteId !== siteId) {
    throw new Refusal('area_of_other_site', { field });
  }
  if (row.removed) {
    throw new Refusal('area_removed', { field });
  }
  return row;
}

export async function requireAreaAt(
  scope: CompanyScope,
  siteId: string,
  areaId: string,
): Promise<AreaRow> {
  const [area] = await selectAreas(scope, [areaId]);
  return requireUsableArea(area, siteId, 'areaId');
}

/** The area whose label bore this text when it was scanned. */
export async function areaScanned(
  scope: CompanyScope,
  scannedCode: string,
  scannedAt: number,
): Promise<AreaRow | undefined> {
  const hash = hashOfCode(scannedCode);
  return hash ? selectAreaByCode(scope, hash, scannedAt) : undefined;
}

export async function getArea(caller: Caller, id: string): Promise<Area> {
  return toArea(caller, found(await selectVisibleArea(caller, id)));
}

export async function listAreas(
  caller: Caller,
  filter: QueryOf<typeof areasRoutes.listAreas>,
): Promise<Page<Area>> {
  return mapPage(await selectAreaPage(caller, filter), row =>
    toArea(caller, row),
  );
}

async function addArea(
  scope: CompanyScope,
  siblings: readonly AreaRow[],
  area: Pick<AreaRow, 'id' | 'siteId' | 'name' | 'sqft'>,
): Promise<AreaRow> {
  if (siblings.length >= limits.listItems) {
    throw new Refusal('too_many_areas', { max: limits.listItems });
  }
  const row: AreaRow = {
    ...area,
    ...newCode(),
    companyId: scope.companyId,
    sortName: sortNameOf(area.name),
    removed: 0,
  };
  await insertArea(scope, row);
  return row;
}

export async function createArea(
  caller: Caller,
  id: string,
  { siteId, name, sqft = null }: BodyOf<typeof areasRoutes.createArea>,
): Promise<Area> {
  await requireOpenSite(caller, siteId);
  await lockSite(caller, siteId);
  const siblings = await selectAreasOfSite(caller, siteId);
  if (areaNamed(siblings, name)) {
    throw new Refusal('area_name_taken', { field: 'name' });
  }
  markChanged(caller, employees, 'areas');
  return toArea(
    caller,
    await addArea(caller, siblings, { id, siteId, name, sqft }),
  );
}

/** For each of these areas, the id of its namesake at a site, which is added if there is none. */
export async function matchAreasAt(
  scope: CompanyScope,
  siteId: string,
  areas: readonly AreaRow[],
): Promise<Map<string, string>> {
  const siblings = await selectAreasOfSite(scope, siteId);
  const matches = new Map<string, string>();
  for (const { id, name } of areas) {
    let match = areaNamed(siblings, name);
    if (!match) {
      match = await addArea(scope, siblings, {
        id: randomUUID(),
        siteId,
        name,
        sqft: null,
      });
      siblings.push(match);
    }
    matches.set(id, match.id);
  }
  markChanged(scope, employees, 'areas');
  return matches;
}

async function lockArea(caller: Caller, id: string): Promise<AreaRow> {
  await lockSite(caller, found(await selectVisibleArea(caller, id)).siteId);
  const area = found(await selectVisibleArea(caller, id));
  if (area.removed) {
    throw new Refusal('area_removed');
  }
  return area;
}

async function changeArea(
  caller: Caller,
  id: string,
  changes: Partial<AreaRow>,
): Promise<Area> {
  await updateArea(caller, id, changes);
  markAreasChanged(caller);
  return getArea(caller, id);
}

export async function editArea(
  caller: Caller,
  id: string,
  changes: BodyOf<typeof areasRoutes.editArea>,
): Promise<Area> {
  const area = await lockArea(caller, id);
  const { name = area.name, sqft } = changes;
  const namesake = areaNamed(
    await selectAreasOfSite(caller, area.siteId),
    name,
  );
  if (namesake && namesake.id !== id) {
    throw new Refusal('area_name_taken', { field: 'name' });
  }
  return changeArea(caller, id, { name, sortName: sortNameOf(name), sqft });
}

export async function replaceAreaCode(
  caller: Caller,
  id: string,
): Promise<Area> {
  await retireCode(caller, await lockArea(caller, id));
  return changeArea(caller, id, newCode());
}

export async function removeArea(caller: Caller, id: string): Promise<Area> {
  const { siteId } = await lockArea(caller, id);
  await announce(caller, 'areaRemoved', { areaId: id, siteId });
  return changeArea(caller, id, { removed: 1 });
}
