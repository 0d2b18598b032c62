import type { InEachLanguage } from '../../contract/language';
import type { Role } from '../../contract/route';

interface Phrase extends InEachLanguage<string> {
  offeredTo: readonly Role[];
}

const crew: Role[] = ['staff'];
const office: Role[] = ['manager'];
const anyone: Role[] = ['staff', 'manager', 'client'];

/** Messages store these keys, so one can be added but never removed or given a new meaning. */
const phrases = {
  late_15: {
    offeredTo: crew,
    en: 'Running 15 minutes late',
    es: 'Voy con 15 minutos de retraso',
  },
  locked_out: {
    offeredTo: crew,
    en: "I'm locked out",
    es: 'No puedo entrar, está cerrado',
  },
  out_of_supplies: {
    offeredTo: crew,
    en: "We're out of supplies",
    es: 'Se nos acabaron los insumos',
  },
  on_my_way: {
    offeredTo: [...crew, ...office],
    en: "I'm on my way",
    es: 'Voy en camino',
  },
  alarm: {
    offeredTo: crew,
    en: 'The alarm went off',
    es: 'Se activó la alarma',
  },
  sick: {
    offeredTo: crew,
    en: "I'm sick and can't work today",
    es: 'Me siento mal y hoy no puedo trabajar',
  },
  all_done: {
    offeredTo: crew,
    en: 'All done and locked up',
    es: 'Todo listo y cerrado con llave',
  },
  can_you_cover: {
    offeredTo: office,
    en: 'Can you cover a shift today?',
    es: '¿Puedes cubrir un turno hoy?',
  },
  send_photo: {
    offeredTo: office,
    en: 'Please send a photo',
    es: 'Por favor, envía una foto',
  },
  looking_into_it: {
    offeredTo: office,
    en: "We're looking into it",
    es: 'Lo estamos revisando',
  },
  call_me: {
    offeredTo: anyone,
    en: 'Please call me',
    es: 'Por favor, llámame',
  },
  yes: { offeredTo: anyone, en: 'Yes', es: 'Sí' },
  no: { offeredTo: anyone, en: 'No', es: 'No' },
  thanks: { offeredTo: anyone, en: 'Thank you', es: 'Gracias' },
} satisfies Record<string, Phrase>;

export type QuickPhrase = keyof typeof phrases;
export const quickPhrases = Object.keys(phrases) as QuickPhrase[];

export function phrasesFor(role: Role): QuickPhrase[] {
  return quickPhrases.filter(key => phrases[key].offeredTo.includes(role));
}

/** Undefined for a phrase that a newer server knows and this app does not. */
export function wordsOfPhrase(
  phrase: QuickPhrase,
): InEachLanguage<string> | undefined {
  return phrases[phrase];
}
