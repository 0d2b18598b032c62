import { isApiError } from '../../services/api';

/** An earlier try may have been stored, with what was typed then, though its reply was lost. */
export async function createOrEdit<Saved>(
  create: () => Promise<Saved>,
  edit: () => Promise<Saved>,
): Promise<Saved> {
  try {
    return await create();
  } catch (error) {
    if (isApiError(error, 'id_taken')) {
      return edit();
    }
    throw error;
  }
}
