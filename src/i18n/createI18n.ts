import { createInstance, type i18n as I18n, type InitOptions } from 'i18next';

import { resources, type Language } from './resources';

export function createI18n(language: Language, options: InitOptions = {}): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    // React renders text, not HTML.
    interpolation: { escapeValue: false },
    ...options,
  });
  return i18n;
}
