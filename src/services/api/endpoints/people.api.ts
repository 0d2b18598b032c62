import { peopleRoutes } from '../../../../core/contract/people.contract';
import { pagedRead, read, write } from '../builders';

export const peopleApi = {
  editMe: write(peopleRoutes.editMe, ['me', 'users']),
  users: pagedRead('users', peopleRoutes.listUsers, { keepOffline: true }),
  user: read('users', peopleRoutes.getUser),
  invite: write(peopleRoutes.inviteUser, ['users', 'customers']),
  editUser: write(peopleRoutes.editUser, ['me', 'users', 'customers']),
  customers: pagedRead('customers', peopleRoutes.listCustomers),
  customer: read('customers', peopleRoutes.getCustomer),
  createCustomer: write(peopleRoutes.createCustomer, ['customers']),
  editCustomer: write(peopleRoutes.editCustomer, [
    'customers',
    'users',
    'sites',
    'shifts',
  ]),
};
