import type { CompanyScope } from '../../services/work';
import type { PhotoHolder, PhotoRow } from './photos.tables';

export function selectPhoto(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<PhotoRow | undefined> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export async function insertPhoto(
  { db }: CompanyScope,
  row: PhotoRow,
): Promise<void> {
  await db.insertInto('photos').values(row).execute();
}

export function selectHolders(
  { db }: CompanyScope,
  photoId: string,
): Promise<PhotoHolder[]> {
  return db
    .selectFrom('photoHolders')
    .select(['kind', 'holderId'])
    .where('photoId', '=', photoId)
    .execute();
}

export async function insertHolder(
  { db }: CompanyScope,
  photoId: string,
  holder: PhotoHolder,
): Promise<void> {
  await db
    .insertInto('photoHolders')
    .values({ ...holder, photoId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteHolder(
  { db }: CompanyScope,
  photoId: string,
  { kind, holderId }: PhotoHolder,
): Promise<void> {
  await db
    .deleteFrom('photoHolders')
    .where('photoId', '=', photoId)
    .where('kind', '=', kind)
    .where('holderId', '=', holderId)
    .execute();
}
