export const languages = ['en', 'es'] as const;

export type Language = (typeof languages)[number];

export type InEachLanguage<Value> = Record<Language, Value>;

/** Each is named in itself, so that anyone can find their own. */
export const languageNames: InEachLanguage<string> = {
  en: 'English',
  es: 'Español',
};
