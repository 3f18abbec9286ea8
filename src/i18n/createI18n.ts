import { createInstance, type i18n as I18n, type InitOptions } from 'i18next';

import { resources, type Language } from './resources';

const HONORIFIC_PATTERN = /(さん|ちゃん|くん|さま|様)$/;

/** Relatives are often entered as お母さん or おばあちゃん, which take no second honorific. */
function addHonorific(name: string): string {
  return HONORIFIC_PATTERN.test(name) ? name : `${name}さん`;
}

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
  i18n.services.formatter?.add('honorific', addHonorific);
  return i18n;
}
