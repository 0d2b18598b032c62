import type { RefusalWordings } from './wording';

export const peopleRefusals = {
  email_taken: {
    status: 422,
    en: 'That email address already has an account.',
    es: 'Ese correo ya tiene una cuenta.',
  },
  payroll_id_taken: {
    status: 422,
    en: '{{name}} already has that payroll id.',
    es: '{{name}} ya tiene ese id de nómina.',
  },
  client_needs_customer: {
    status: 422,
    en: 'Choose the customer that this client belongs to.',
    es: 'Elige el cliente al que pertenece este contacto.',
  },
  customer_only_for_clients: {
    status: 422,
    en: 'Only a client belongs to a customer.',
    es: 'Solo un contacto de cliente puede pertenecer a un cliente.',
  },
  admin_must_be_manager: {
    status: 422,
    en: 'Only a manager can be an admin.',
    es: 'Solo un gerente puede ser administrador.',
  },
  last_admin: {
    status: 422,
    en: 'The company needs an admin. Make someone else an admin first.',
    es: 'La empresa necesita un administrador. Nombra antes a otra persona.',
  },
  not_an_employee: {
    status: 422,
    en: 'Choose an active cleaner or manager.',
    es: 'Elige un empleado o gerente activo.',
  },
  customer_archived: {
    status: 422,
    en: 'That customer is archived. Restore it first.',
    es: 'Ese cliente está archivado. Restáuralo primero.',
  },
} satisfies RefusalWordings;
