import { scheduleTitle } from '../../i18n/texts/schedule-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    People: { list?: string } | undefined;
    Person: { userId: string };
    InvitePerson: { role?: string; customerId?: string } | undefined;
    EditPerson: { userId: string };
    Customer: { customerId: string };
    NewCustomer: undefined;
    EditCustomer: { customerId: string };
  }
}

export const peopleFeature: FeatureDescription = {
  screens: [
    {
      name: 'People',
      path: 'people',
      access: 'employee',
      title: () => scheduleTitle('people'),
      load: async () => (await import('./screens/PeopleScreen')).PeopleScreen,
      menu: {
        icon: 'account-group-outline',
        section: 'company',
        isShortcut: true,
        hint: () => scheduleTitle('peopleHint'),
      },
    },
    {
      name: 'InvitePerson',
      path: 'people/new',
      access: 'admin',
      title: () => scheduleTitle('invite'),
      load: async () =>
        (await import('./screens/PersonFormScreens')).InvitePersonScreen,
    },
    {
      name: 'Person',
      path: 'people/:userId',
      access: 'employee',
      title: () => scheduleTitle('person'),
      load: async () => (await import('./screens/PersonScreen')).PersonScreen,
    },
    {
      name: 'EditPerson',
      path: 'people/:userId/edit',
      access: 'admin',
      title: () => scheduleTitle('editPerson'),
      load: async () =>
        (await import('./screens/PersonFormScreens')).EditPersonScreen,
    },
    {
      name: 'NewCustomer',
      path: 'customers/new',
      access: 'manager',
      title: () => scheduleTitle('addCustomer'),
      load: async () =>
        (await import('./screens/CustomerFormScreens')).NewCustomerScreen,
    },
    {
      name: 'Customer',
      path: 'customers/:customerId',
      access: 'employee',
      title: () => scheduleTitle('customer'),
      load: async () =>
        (await import('./screens/CustomerScreen')).CustomerScreen,
    },
    {
      name: 'EditCustomer',
      path: 'customers/:customerId/edit',
      access: 'manager',
      title: () => scheduleTitle('editCustomer'),
      load: async () =>
        (await import('./screens/CustomerFormScreens')).EditCustomerScreen,
    },
  ],
};
