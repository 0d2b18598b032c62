import type { InEachLanguage } from '../language';

/** `{{name}}` stands for the refusal's detail of that name. */
export interface RefusalWording extends InEachLanguage<string> {
  status: number;
  besideField?: true;
}

export type RefusalWordings = Record<string, RefusalWording>;

/** Wording for a value that is wrong in itself, whichever field holds it. */
export function badValue(
  en: string,
  es: string,
): RefusalWording & { besideField: true } {
  return { status: 422, besideField: true, en, es };
}
