import { randomUUID } from 'node:crypto';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page } from '../../../core/contract/route';
import type {
  serviceLogsRoutes as routes,
  ServiceType,
} from '../../../core/contract/service-logs.contract';
import { foldText } from '../../../core/rules/search-text';
import { searchable } from '../../services/database/search';
import { employees, markChanged } from '../../services/events/audience';
import { found, type CompanyScope } from '../../services/work';
import type { ServiceTypeRow } from './service-logs.tables';
import { insertTypes, selectTypes, updateType } from './types.queries';

const STARTING_TYPES = [
  ['Carpet cleaning', 'Limpieza de alfombras'],
  ['Deep cleaning', 'Limpieza profunda'],
  ['Disinfection', 'Desinfección'],
  ['Floor care', 'Cuidado de pisos'],
  ['Spill clean-up', 'Limpieza de derrames'],
  ['Window cleaning', 'Limpieza de ventanas'],
] as const;

function toType({ id, name, nameEs }: ServiceType): ServiceType {
  return { id, name, nameEs };
}

function toRow({ companyId }: CompanyScope, type: ServiceType): ServiceTypeRow {
  const { sortName } = searchable(type.name);
  return { ...toType(type), companyId, sortName, removed: 0 };
}

async function offeredTypes(scope: CompanyScope): Promise<ServiceTypeRow[]> {
  return (await selectTypes(scope)).filter(({ removed }) => !removed);
}

export async function findTypeNamed(
  scope: CompanyScope,
  name: string,
): Promise<ServiceType | undefined> {
  return (await offeredTypes(scope)).find(
    type => foldText(type.name) === foldText(name),
  );
}

/** Checks a name that is about to be saved, and tells the phones. */
async function claimName(
  scope: CompanyScope,
  { id, name }: ServiceType,
): Promise<void> {
  const namesake = await findTypeNamed(scope, name);
  if (namesake && namesake.id !== id) {
    throw new Refusal('service_type_taken', { field: 'name' });
  }
  markChanged(scope, employees, 'service-types');
}

/** Gives a new company a list to start from. */
export async function addStartingTypes(scope: CompanyScope): Promise<void> {
  if ((await selectTypes(scope)).length === 0) {
    await insertTypes(
      scope,
      STARTING_TYPES.map(([name, nameEs]) =>
        toRow(scope, { id: randomUUID(), name, nameEs }),
      ),
    );
  }
}

export async function listTypes(
  scope: CompanyScope,
): Promise<Page<ServiceType>> {
  return { items: (await offeredTypes(scope)).map(toType), nextCursor: null };
}

export async function getType(
  scope: CompanyScope,
  id: string,
): Promise<ServiceType> {
  return toType(found((await offeredTypes(scope)).find(row => row.id === id)));
}

export async function createType(
  scope: CompanyScope,
  id: string,
  { name, nameEs = null }: BodyOf<typeof routes.createServiceType>,
): Promise<ServiceType> {
  if ((await offeredTypes(scope)).length >= limits.largestPage) {
    throw new Refusal('too_many', { max: limits.largestPage });
  }
  const type = { id, name, nameEs };
  await claimName(scope, type);
  await insertTypes(scope, [toRow(scope, type)]);
  return type;
}

export async function editType(
  scope: CompanyScope,
  id: string,
  changes: BodyOf<typeof routes.editServiceType>,
): Promise<ServiceType> {
  const before = await getType(scope, id);
  const { name = before.name, nameEs = before.nameEs } = changes;
  const type = { id, name, nameEs };
  await claimName(scope, type);
  await updateType(scope, toRow(scope, type));
  return type;
}

export async function removeType(
  scope: CompanyScope,
  id: string,
): Promise<ServiceType> {
  const type = await getType(scope, id);
  await updateType(scope, { ...toRow(scope, type), removed: 1 });
  markChanged(scope, employees, 'service-types');
  return type;
}
