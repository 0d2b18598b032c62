import { peopleRoutes as routes } from '../../../core/contract/people.contract';
import { serve, serveCreate } from '../../services/endpoint';
import {
  createCustomer,
  editCustomer,
  getCustomer,
  listCustomers,
} from './customers.service';
import {
  editMe,
  editUser,
  getMe,
  getUser,
  inviteUser,
  listUsers,
} from './users.service';

export const peopleEndpoints = [
  serve(routes.getMe, getMe),
  serve(routes.editMe, (caller, { body }) => editMe(caller, body)),
  serve(routes.listUsers, (caller, { query }) => listUsers(caller, query)),
  serve(routes.getUser, (caller, { params }) => getUser(caller, params.id)),
  serveCreate(
    routes.inviteUser,
    (caller, { id, body }) => inviteUser(caller, id, body),
    getUser,
  ),
  serve(routes.editUser, (caller, { params, body }) =>
    editUser(caller, params.id, body),
  ),
  serve(routes.listCustomers, (caller, { query }) =>
    listCustomers(caller, query),
  ),
  serve(routes.getCustomer, (caller, { params }) =>
    getCustomer(caller, params.id),
  ),
  serveCreate(
    routes.createCustomer,
    (caller, { id, body }) => createCustomer(caller, id, body),
    getCustomer,
  ),
  serve(routes.editCustomer, (caller, { params, body }) =>
    editCustomer(caller, params.id, body),
  ),
];
