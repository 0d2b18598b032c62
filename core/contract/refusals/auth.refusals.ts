import type { RefusalWordings } from './wording';

export const authRefusals = {
  wrong_code: {
    status: 401,
    en: 'That code is wrong or has expired. Check it, ask for a new one, or use the link in the email.',
    es: 'El código es incorrecto o ya venció. Revísalo, pide otro o usa el enlace del correo.',
  },
  link_spent: {
    status: 401,
    en: 'That link has been used or has expired. Ask for a new one.',
    es: 'Ese enlace ya se usó o venció. Pide uno nuevo.',
  },
  code_only_for_staff: {
    status: 403,
    en: 'A code can be shown only for an active cleaner. Others sign in by email.',
    es: 'Solo se puede mostrar el código de un empleado de limpieza activo. Los demás entran por correo.',
  },
  setup_closed: {
    status: 401,
    en: 'This set-up link has been used or replaced. Use the one that the server printed last.',
    es: 'Este enlace de configuración ya se usó o fue reemplazado. Usa el último que mostró el servidor.',
  },
} satisfies RefusalWordings;
