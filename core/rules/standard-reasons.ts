import type { InEachLanguage, Language } from '../contract/language';

/** Reasons that are given with one tap. They are stored as text, like a typed one. */
export const standardReasons = {
  tick: {
    en: 'Ended at the last checklist tick.',
    es: 'Se cerró a la hora de la última tarea marcada.',
  },
  scan: {
    en: 'Ended at the last QR scan.',
    es: 'Se cerró a la hora del último escaneo de QR.',
  },
  service_log: {
    en: 'Ended at the last service log.',
    es: 'Se cerró a la hora del último registro de servicio.',
  },
  scheduled_end: {
    en: 'Ended at the scheduled end.',
    es: 'Se cerró a la hora de fin del turno.',
  },
  scheduled_start: {
    en: 'Started at the scheduled start.',
    es: 'Se abrió a la hora de inicio del turno.',
  },
  claim: {
    en: 'Changed to the times that were reported.',
    es: 'Se cambió a las horas indicadas en el aviso.',
  },
  overlap: {
    en: 'The same time is paid in another entry.',
    es: 'El mismo tiempo se paga en otro registro.',
  },
  future: {
    en: 'Its time had not come yet.',
    es: 'Su hora todavía no había llegado.',
  },
  duplicate: { en: 'Entered twice', es: 'Registrado dos veces' },
  not_worked: { en: 'Not worked', es: 'No se trabajó' },
  mistake: { en: 'Punched by mistake', es: 'Marcado por error' },
  travel: { en: 'Travel from', es: 'Traslado desde' },
  room_locked: { en: 'Room locked', es: 'Cuarto cerrado con llave' },
  room_in_use: { en: 'Room in use', es: 'Cuarto ocupado' },
  no_supplies: { en: 'Out of supplies', es: 'Sin insumos' },
  no_time: { en: 'Out of time', es: 'Sin tiempo' },
  next_visit: {
    en: 'We will finish this on our next visit.',
    es: 'Terminaremos esto en nuestra próxima visita.',
  },
  locked_until_next_visit: {
    en: 'The room was locked. We will do it on our next visit.',
    es: 'El lugar estaba cerrado con llave. Lo haremos en nuestra próxima visita.',
  },
} satisfies Record<string, InEachLanguage<string>>;

export type StandardReason = keyof typeof standardReasons;

const byWording = new Map(
  Object.values(standardReasons).flatMap(reason =>
    Object.values(reason).map(wording => [wording, reason] as const),
  ),
);

/** A standard reason in the reader's language, with any detail after its colon. Other text stays as it was typed. */
export function reasonIn(language: Language, text: string): string {
  return text.replace(
    /^[^:]+/,
    head => byWording.get(head)?.[language] ?? head,
  );
}
