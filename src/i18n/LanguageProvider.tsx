import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { createI18n } from './createI18n';
import { resources, type Language } from './resources';

const LanguageContext = createContext<Language>('en');

function isLanguage(code: string): code is Language {
  return code in resources;
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { locale } = useServices();
  const setting = usePreferences().preferences.language;
  const language =
    setting === 'system' ? (locale.getLanguageCodes().find(isLanguage) ?? 'en') : setting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext.Provider value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext.Provider>
  );
}
