import type { ServerFeature } from '../../services/feature';
import { peopleEndpoints } from './people.routes';

export { alertPeople, wantsAlert } from './alerts.service';
export { selectCustomer } from './customers.queries';
export type { UserRow } from './people.tables';
export {
  customerIdsServedBy,
  siteIdsWorkedBy,
  userIdsWorkingAt,
  worksAt,
} from './reach.queries';
export {
  lockUser,
  selectContacts,
  selectManagers,
  selectUserByEmail,
  selectUsers,
} from './users.queries';
export { addUser, lockEmployee } from './users.service';

export const peopleFeature: ServerFeature = { endpoints: peopleEndpoints };
