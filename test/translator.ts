import { createInstance } from 'i18next';

import { resources, type Language } from '../src/i18n/resources';

/** Translates `namespace:key` as the app does, and throws if the key is absent. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

export function createTranslator(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`The ${language} locale has no key ${key}`);
    },
  });
  return i18n.t as Translate;
}
