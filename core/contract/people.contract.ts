import {
  choice,
  emailAddress,
  filledText,
  flag,
  newId,
  paging,
  queryFlag,
  reference,
  shape,
  text,
} from './fields';
import { languages, type Language } from './language';
import { replies, route, type Page, type Role } from './route';

const roles = ['manager', 'staff', 'client'] as const;

export interface User {
  id: string;
  companyId: string;
  role: Role;
  isAdmin: boolean;
  name: string;
  /** E.164. */
  phone: string | null;
  email: string;
  customerId: string | null;
  customerName: string | null;
  active: boolean;
  language: Language;
  /** Shown to managers only. */
  payrollId?: string | null;
}

const alertSwitches = {
  messages: flag(),
  messageEmails: flag(),
  recordEmails: flag(),
  shiftReminders: flag(),
  scheduleChanges: flag(),
  clockInPrompt: flag(),
  missedShifts: flag(),
  workUpdates: flag(),
};

export type AlertKind = keyof typeof alertSwitches;
export const alertKinds = Object.keys(alertSwitches) as AlertKind[];

export interface Me extends User {
  /** Which alerts this person wants. All start on. */
  notifications: Record<AlertKind, boolean>;
}

export interface Customer {
  id: string;
  companyId: string;
  name: string;
  contactUserIds: string[];
  /** Shown to managers only. */
  billingEmail?: string | null;
  archived: boolean;
}

const userDetails = {
  name: filledText(),
  email: emailAddress(),
  role: choice(roles),
  phone: text(40).nullable(),
  customerId: reference().nullable(),
  isAdmin: flag(),
  language: choice(languages),
  payrollId: text(64).nullable(),
};

const customerDetails = {
  name: filledText(),
  billingEmail: emailAddress().nullable(),
};

export const peopleRoutes = {
  getMe: route({
    method: 'GET',
    path: '/me',
    summary: "The caller's account.",
    access: 'signedIn',
    admits: ['lapsedSubscription'],
    reply: replies<Me>(),
  }),
  editMe: route({
    method: 'PATCH',
    path: '/me',
    summary: "Change one's own language, phone or alerts.",
    access: 'signedIn',
    body: shape({
      language: userDetails.language,
      phone: userDetails.phone,
      notifications: shape(alertSwitches).optional(),
    }),
    reply: replies<Me>(),
  }),
  listUsers: route({
    method: 'GET',
    path: '/users',
    summary:
      'People by name. `role=employee` means staff and managers. Only active people unless `active=false`.',
    access: 'employee',
    query: shape({
      ...paging,
      search: text(),
      role: choice([...roles, 'employee']),
      customerId: reference(),
      active: queryFlag(),
    }),
    reply: replies<Page<User>>(),
  }),
  getUser: route({
    method: 'GET',
    path: '/users/:id',
    summary: 'One person.',
    access: 'employee',
    reply: replies<User>(),
  }),
  inviteUser: route({
    method: 'POST',
    path: '/users',
    summary: 'Add a person and email their invitation.',
    access: 'admin',
    body: shape({
      ...userDetails,
      id: newId(),
      name: userDetails.name.required(),
      email: userDetails.email.required(),
      role: userDetails.role.required(),
    }),
    reply: replies<User>(),
    status: 201,
  }),
  editUser: route({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change, deactivate or reactivate a person.',
    access: 'admin',
    body: shape({ ...userDetails, active: flag() }),
    reply: replies<User>(),
  }),
  listCustomers: route({
    method: 'GET',
    path: '/customers',
    summary: 'Customers by name. Staff get those of their sites.',
    access: 'employee',
    query: shape({ ...paging, search: text(), archived: queryFlag() }),
    reply: replies<Page<Customer>>(),
  }),
  getCustomer: route({
    method: 'GET',
    path: '/customers/:id',
    summary: 'One customer.',
    access: 'employee',
    reply: replies<Customer>(),
  }),
  createCustomer: route({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer.',
    access: 'manager',
    body: shape({
      ...customerDetails,
      id: newId(),
      name: customerDetails.name.required(),
    }),
    reply: replies<Customer>(),
    status: 201,
  }),
  editCustomer: route({
    method: 'PATCH',
    path: '/customers/:id',
    summary:
      "Change a customer. Archiving it archives its sites and ends its contacts' access.",
    access: 'manager',
    body: shape({ ...customerDetails, archived: flag() }),
    reply: replies<Customer>(),
  }),
};
