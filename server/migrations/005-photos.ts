import { companyTable, reference, required, type Schema } from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'photos')
    .addColumn('uploaderId', 'text', reference('users'))
    .addColumn('fileKey', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('uploadedAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('photoHolders')
    .addColumn('photoId', 'text', reference('photos'))
    .addColumn('kind', 'text', required)
    .addColumn('holderId', 'text', required)
    .addPrimaryKeyConstraint('photoHolders_key', [
      'photoId',
      'kind',
      'holderId',
    ])
    .execute();
}
