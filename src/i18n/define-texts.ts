import { i18n, useLanguage } from './language';

type WithoutPlural<Key> =
  Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type TextValues = Record<string, string | number | null | undefined>;

export type Translate<Key extends string> = (
  key: Key,
  values?: TextValues,
) => string;

export interface Texts<Key extends string> {
  /** For components, which render again when the language changes. */
  useTexts: () => Translate<Key>;
  /** For code outside React. */
  translate: Translate<Key>;
}

/** Spanish has a plural of its own for millions, worded like any other. */
function withMillions(texts: Record<string, string>): Record<string, string> {
  const millions = Object.entries(texts)
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, text]) => [key.replace(/_other$/, '_many'), text]);
  return { ...texts, ...Object.fromEntries(millions) };
}

/** A text without values never changes, and every row of a list asks for it. */
function rememberingPlain(translate: Translate<string>): Translate<string> {
  const plain: Record<string, string> = Object.create(null);
  return (key, values) =>
    values ? translate(key, values) : (plain[key] ??= translate(key));
}

/** Registers a feature's texts as its module loads, so they ship with its code. */
export function defineTexts<Key extends string>(
  namespace: string,
  texts: { en: Record<Key, string>; es: Record<NoInfer<Key>, string> },
): Texts<WithoutPlural<Key>> {
  i18n.addResourceBundle('en', namespace, texts.en);
  i18n.addResourceBundle('es', namespace, withMillions(texts.es));

  // Values travel under `replace`, so that none is taken for an i18next option.
  const translateIn =
    (lng?: string): Translate<string> =>
    (key, values) =>
      i18n.t(key, {
        ns: namespace,
        lng,
        replace: values,
        count: typeof values?.count === 'number' ? values.count : undefined,
      });
  const byLanguage = {
    en: rememberingPlain(translateIn('en')),
    es: rememberingPlain(translateIn('es')),
  };

  return {
    useTexts: () => byLanguage[useLanguage()],
    translate: translateIn(),
  };
}
