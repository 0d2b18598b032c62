import type { RefusalWordings } from './wording';

export const requestRefusals = {
  signed_out: {
    status: 401,
    en: 'Sign in to continue.',
    es: 'Inicia sesión para continuar.',
  },
  subscription_required: {
    status: 402,
    en: 'subscription required',
    es: 'se requiere una suscripción',
  },
  forbidden: {
    status: 403,
    en: 'Your role does not allow this.',
    es: 'Tu rol no permite hacer esto.',
  },
  https_required: {
    status: 403,
    en: 'This server answers only over HTTPS.',
    es: 'Este servidor solo responde por HTTPS.',
  },
  not_found: {
    status: 404,
    en: 'That was not found. It may have been removed.',
    es: 'No se encontró. Puede que se haya eliminado.',
  },
  id_taken: {
    status: 409,
    en: 'A record with this id is already saved, with other details. An earlier try may have worked, so look for it before adding it again.',
    es: 'Ya hay un registro guardado con este id y otros datos. Puede que un intento anterior funcionara: búscalo antes de agregarlo de nuevo.',
  },
  changed_meanwhile: {
    status: 409,
    en: 'Someone changed this while you had it open. Check it and try again.',
    es: 'Alguien lo cambió mientras lo tenías abierto. Revísalo e inténtalo de nuevo.',
  },
  body_too_large: {
    status: 413,
    en: 'That is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  },
  unreadable_request: {
    status: 422,
    en: 'The request could not be read: {{cause}}',
    es: 'No se pudo leer la solicitud: {{cause}}',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many requests. Wait a moment and try again.',
    es: 'Demasiadas solicitudes. Espera un momento e inténtalo de nuevo.',
  },
  server_fault: {
    status: 500,
    en: 'The server ran into a problem. Try again.',
    es: 'El servidor tuvo un problema. Inténtalo de nuevo.',
  },
  storage_full: {
    status: 507,
    en: 'The server has no room to save this. Tell your admin, and try again later.',
    es: 'El servidor no tiene espacio para guardar esto. Avisa a tu administrador e inténtalo más tarde.',
  },
} satisfies RefusalWordings;
