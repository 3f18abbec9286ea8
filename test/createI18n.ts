import { createInstance, type i18n as I18n } from 'i18next';

import { resources } from '../src/i18n/resources';

/** For code that picks its language with `getFixedT`. A missing key throws. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`The locale has no key ${key}`);
    },
  });
  return i18n;
}
