import type { i18n as I18n } from 'i18next';

import { calculateAge } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { createFormatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/resources';
import type { ClinicalData } from '../clinical/cache';
import type { LocalDateTime } from '../medication/doseTiming';
import type { DateRange } from '../storage/types';
import { createBloodPressureSection } from './bloodPressureSection';
import { createCheckSection } from './checkSection';
import {
  createPrescriptionSection,
  createTestSection,
  createWishSection,
} from './clinicalSections';
import {
  createAsNeededSection,
  createChangeSection,
  createMedicationSection,
} from './medicationSections';
import type { SummaryRecords } from './records';
import { createSection } from './section';
import type { SummaryContext, SummarySection, VisitSummary } from './types';
import { createWeightSection } from './weightSection';

export interface SummarySource {
  profile: Profile;
  records: SummaryRecords;
  /** `null` if the profile is not linked, or its data is not on the device. */
  clinicalData: ClinicalData | null;
  includesWishes: boolean;
  now: LocalDateTime;
}

function listDetails(
  { birthDate, sex }: Profile,
  { from, to }: DateRange,
  { i18n, language, formatter, now }: SummaryContext,
): VisitSummary['details'] {
  const t = i18n.getFixedT(language, ['summary', 'common', 'profiles']);
  const period = [from, to].map((date) => formatter.formatDate(date, 'full'));
  return [
    {
      label: t('details.birthDate'),
      value:
        birthDate === null
          ? t('common:notSet')
          : t('birthDateWithAge', {
              date: formatter.formatDate(birthDate, 'full'),
              age: calculateAge(birthDate, now.date),
            }),
    },
    ...(sex === 'unset' ? [] : [{ label: t('details.sex'), value: t(`profiles:sexes.${sex}`) }]),
    { label: t('details.period'), value: period.join(t('common:dates.rangeSeparator')) },
  ];
}

function listClinicalSections(
  { profile, clinicalData, includesWishes }: SummarySource,
  context: SummaryContext,
): SummarySection[] {
  if (clinicalData === null) {
    if (profile.clinicalLinkCode === null) return [];
    const t = context.i18n.getFixedT(context.language, 'summary');
    const notes = [t('sourceMissing')];
    return [createSection({ kind: 'tests', title: t('tests.title'), notes }, context)];
  }
  const hasWishes = includesWishes && clinicalData.careWishes.length > 0;
  return [
    createTestSection(clinicalData, context),
    createPrescriptionSection(clinicalData, context),
    ...(hasWishes ? [createWishSection(clinicalData, context)] : []),
  ];
}

export function createSummary(source: SummarySource, i18n: I18n, language: Language): VisitSummary {
  const { profile, records, now } = source;
  const formatter = createFormatter(language, now.date);
  const context = { i18n, language, formatter, now };
  const t = i18n.getFixedT(language, 'summary');
  return {
    language,
    title: t('title'),
    personName: profile.name,
    details: listDetails(profile, records.range, context),
    sections: [
      createMedicationSection(records, context),
      createAsNeededSection(records, context),
      createChangeSection(records, context),
      createBloodPressureSection(records, context),
      createWeightSection(records, context),
      createCheckSection(records, context),
      ...listClinicalSections(source, context),
    ].filter((section) => section !== null),
    footnote: t('footnote', { date: formatter.formatDate(now.date, 'full') }),
  };
}
