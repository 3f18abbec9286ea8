import type { Locale } from '../../src/platform/services';
import type { State } from './state';

export interface LocaleStandIn extends Locale {
  setLanguageCodes(languageCodes: string[]): void;
}

export function createLocaleStandIn(languageCodes: State<string[]>): LocaleStandIn {
  return { getLanguageCodes: languageCodes.getValue, setLanguageCodes: languageCodes.setValue };
}
