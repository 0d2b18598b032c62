import { badValue, type RefusalWordings } from './wording';

export const serviceLogsRefusals = {
  log_off_site: {
    status: 422,
    en: 'Clock in at this site to log a service there.',
    es: 'Marca la entrada en este sitio para registrar un servicio allí.',
  },
  log_already_published: {
    status: 409,
    en: 'The client can already see this record.',
    es: 'El cliente ya puede ver este registro.',
  },
  service_type_taken: badValue(
    'There is already a service type with that name.',
    'Ya hay un tipo de servicio con ese nombre.',
  ),
  not_a_client_message: {
    status: 422,
    en: "Only a client's message can be added to a shift.",
    es: 'Solo se puede agregar a un turno el mensaje de un cliente.',
  },
  site_of_other_customer: badValue(
    'That site belongs to another customer.',
    'Ese sitio pertenece a otro cliente.',
  ),
  complaint_already_done: {
    status: 409,
    en: 'This has already been done.',
    es: 'Esto ya se hizo.',
  },
} satisfies RefusalWordings;
