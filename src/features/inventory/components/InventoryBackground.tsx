import { useMe } from '../../../services/session';
import { useCatalogue, useRequests } from '../hooks/useSupplies';

/** Keeps the item list and a cleaner's requests on the device, whichever screen is open. */
export function InventoryBackground(): null {
  useCatalogue();
  useRequests({}, useMe().role === 'staff');
  return null;
}
