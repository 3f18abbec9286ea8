import authEn from './locales/en/auth.json';
import checksEn from './locales/en/checks.json';
import clinicalEn from './locales/en/clinical.json';
import commonEn from './locales/en/common.json';
import healthEn from './locales/en/health.json';
import homeEn from './locales/en/home.json';
import mealsEn from './locales/en/meals.json';
import medicationEn from './locales/en/medication.json';
import pointsEn from './locales/en/points.json';
import profilesEn from './locales/en/profiles.json';
import settingsEn from './locales/en/settings.json';
import summaryEn from './locales/en/summary.json';
import vitalsEn from './locales/en/vitals.json';
import authJa from './locales/ja/auth.json';
import checksJa from './locales/ja/checks.json';
import clinicalJa from './locales/ja/clinical.json';
import commonJa from './locales/ja/common.json';
import healthJa from './locales/ja/health.json';
import homeJa from './locales/ja/home.json';
import mealsJa from './locales/ja/meals.json';
import medicationJa from './locales/ja/medication.json';
import pointsJa from './locales/ja/points.json';
import profilesJa from './locales/ja/profiles.json';
import settingsJa from './locales/ja/settings.json';
import summaryJa from './locales/ja/summary.json';
import vitalsJa from './locales/ja/vitals.json';

export const resources = {
  en: {
    auth: authEn,
    checks: checksEn,
    clinical: clinicalEn,
    common: commonEn,
    health: healthEn,
    home: homeEn,
    meals: mealsEn,
    medication: medicationEn,
    points: pointsEn,
    profiles: profilesEn,
    settings: settingsEn,
    summary: summaryEn,
    vitals: vitalsEn,
  },
  ja: {
    auth: authJa,
    checks: checksJa,
    clinical: clinicalJa,
    common: commonJa,
    health: healthJa,
    home: homeJa,
    meals: mealsJa,
    medication: medicationJa,
    points: pointsJa,
    profiles: profilesJa,
    settings: settingsJa,
    summary: summaryJa,
    vitals: vitalsJa,
  },
};

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}
