import { useMemo } from 'react';

import { createFormatter, type Formatter } from '../i18n/formatter';
import { useLanguage } from '../i18n/LanguageProvider';
import { useToday } from './useToday';

export function useFormatter(): Formatter {
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => createFormatter(language, today), [language, today]);
}
