import { useTranslation } from 'react-i18next';

import { CHECK_DEFINITIONS, type CheckDomain } from '../../../server/src/domain/checks';
import type { CheckKind } from '../../../server/src/domain/records';

type OptionSet = 'yesNo' | 'applies' | 'health' | 'satisfaction' | 'smoking';

/** By item number, from 1. Every other item is `yesNo`. */
const OPTION_SETS: Record<CheckKind, Record<number, OptionSet>> = {
  frailty: {},
  basicChecklist: { 21: 'applies', 22: 'applies', 23: 'applies', 24: 'applies', 25: 'applies' },
  lateElderly: { 1: 'health', 2: 'satisfaction', 12: 'smoking' },
};

export interface Question {
  domain: CheckDomain;
  text: string;
  /** In the order of the option indexes. */
  options: string[];
}

export function useQuestions(kind: CheckKind): Question[] {
  const { t } = useTranslation('checks');
  const texts = t(`questions.${kind}`, { returnObjects: true });
  return CHECK_DEFINITIONS[kind].items.map(({ domain }, index) => ({
    domain,
    text: texts[index] ?? '',
    options: t(`options.${OPTION_SETS[kind][index + 1] ?? 'yesNo'}`, { returnObjects: true }),
  }));
}
