import type { InEachLanguage, Language } from '../../contract/language';

/** Offered with one tap. A tick stores the words, so changing them strands older ticks in one language. */
export const usualSkipReasons: readonly InEachLanguage<string>[] = [
  { en: 'Room locked', es: 'Cuarto cerrado con llave' },
  { en: 'Room in use', es: 'Cuarto ocupado' },
  { en: 'Out of supplies', es: 'Sin insumos' },
  { en: 'Out of time', es: 'Sin tiempo' },
];

/** A usual reason in the reader's language, and any other as it was typed. */
export function skipReasonIn(reason: string, language: Language): string {
  const usual = usualSkipReasons.find(words =>
    Object.values(words).includes(reason),
  );
  return usual?.[language] ?? reason;
}
