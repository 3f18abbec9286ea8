import type { i18n as I18n } from 'i18next';

import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/resources';

/** Translates `namespace:key`. Its keys are untyped, so that a test can build them. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** The app's i18next instance, except that a missing key throws. */
export function createTestI18n(language: Language = 'en'): I18n {
  return createI18n(language, {
    parseMissingKeyHandler: (key) => {
      throw new Error(`The locale has no key ${key}`);
    },
  });
}

export function createTranslator(language: Language): Translate {
  return createTestI18n(language).t as Translate;
}
