import type { RefusalWordings } from './wording';

export const messagesRefusals = {
  empty_message: {
    status: 422,
    en: 'Write something or add a photo.',
    es: 'Escribe algo o agrega una foto.',
  },
  nobody_chosen: {
    status: 422,
    en: 'Choose at least one other person.',
    es: 'Elige al menos a otra persona.',
  },
  one_audience_only: {
    status: 422,
    en: 'Write to people, to a crew or to the company, but to only one of these.',
    es: 'Escribe a personas, a un equipo o a la empresa, pero solo a uno de ellos.',
  },
  one_direction_only: {
    status: 422,
    en: 'Give only one of after, before and changedAfter.',
    es: 'Indica solo uno de after, before y changedAfter.',
  },
  two_customers: {
    status: 422,
    en: 'A conversation cannot include contacts of two different customers.',
    es: 'Una conversación no puede incluir contactos de dos clientes distintos.',
  },
  needs_manager: {
    status: 422,
    en: 'In this company, staff and clients can talk only with a manager in the conversation.',
    es: 'En esta empresa, el personal y los clientes solo pueden hablar si hay un gerente en la conversación.',
  },
  nobody_else_here: {
    status: 422,
    en: 'Nobody else is in this conversation any more.',
    es: 'Ya no queda nadie más en esta conversación.',
  },
  client_would_see_history: {
    status: 422,
    en: 'A client added here would see everything written so far. Start a new conversation with them.',
    es: 'Un cliente agregado aquí vería todo lo escrito hasta ahora. Inicia una conversación nueva con esa persona.',
  },
  group_too_large: {
    status: 422,
    en: 'A group can have at most {{max}} people.',
    es: 'Un grupo puede tener {{max}} personas como máximo.',
  },
  not_a_group: {
    status: 422,
    en: 'Only a group has a name and members that can be changed.',
    es: 'Solo en un grupo se pueden cambiar el nombre y los miembros.',
  },
  cannot_leave_thread: {
    status: 422,
    en: 'This conversation cannot be left. You can mute it.',
    es: 'No se puede salir de esta conversación. Puedes silenciarla.',
  },
  not_your_message: {
    status: 403,
    en: 'Only the person who wrote a message can change it.',
    es: 'Solo quien escribió un mensaje puede cambiarlo.',
  },
  message_too_old: {
    status: 422,
    en: 'A message can be edited or deleted for 15 minutes after it is sent.',
    es: 'Un mensaje se puede editar o eliminar durante 15 minutos después de enviarlo.',
  },
  message_not_editable: {
    status: 422,
    en: 'This message cannot be edited.',
    es: 'Este mensaje no se puede editar.',
  },
  nothing_to_acknowledge: {
    status: 422,
    en: 'This message does not ask for acknowledgement.',
    es: 'Este mensaje no pide confirmación.',
  },
} satisfies RefusalWordings;
