import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type CorrelationSample,
  type DeletedSample,
  type QueryOptionsWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createInstant, formatLocalDate } from '../../../server/src/domain/dates';
import { VITAL_TYPES, type LocalDate, type VitalType } from '../../../server/src/domain/records';
import type { HealthDeletions, HealthSample, HealthStore, HealthStoreStatus } from '../healthStore';

const HEALTH_APP_URL = 'x-apple-health://';
const INSTALL_PAGE_URL = 'https://apps.apple.com/app/id1242545199';

/** Each page is converted on the JavaScript thread, so its size bounds the pause of the screen. */
const PAGE_SIZE = 1_000;

/** Without an explicit unit, HealthKit answers in the one that the user prefers. */
const QUANTITIES = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count', factor: 1 },
  glucose: { identifier: 'HKQuantityTypeIdentifierBloodGlucose', unit: 'mg/dL', factor: 1 },
  respRate: { identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min', factor: 1 },
  // The unit "%" is a fraction: 0.97 means 97 %.
  spo2: { identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%', factor: 100 },
  heartRate: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min', factor: 1 },
  water: { identifier: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL', factor: 1 },
  bodyTemp: { identifier: 'HKQuantityTypeIdentifierBodyTemperature', unit: 'degC', factor: 1 },
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
} as const;

const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

/** The members of a correlation come in the user's preferred unit; the query cannot name one. */
const MMHG_PER_UNIT: Record<string, number> = { mmHg: 1, kPa: 7.50062 };

/** Authorizing the blood pressure correlation itself raises an exception; its members suffice. */
const AUTHORIZATION = {
  toRead: [...Object.values(QUANTITIES).map(({ identifier }) => identifier), SYSTOLIC, DIASTOLIC],
} as const;

interface AnchoredResult {
  samples: HealthSample[];
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

/** `NaN`, which fails validation, when the member is absent or has an unknown unit. */
function getPressure(correlation: Pick<CorrelationSample, 'objects'>, identifier: string): number {
  for (const member of correlation.objects) {
    if ('quantityType' in member && member.quantityType === identifier) {
      return member.quantity * (MMHG_PER_UNIT[member.unit] ?? NaN);
    }
  }
  return NaN;
}

async function queryPage(
  type: VitalType,
  options: QueryOptionsWithAnchor,
): Promise<AnchoredResult> {
  if (type === 'bpSys_bpDia') {
    const { correlations, deletedSamples, newAnchor } = await queryCorrelationSamplesWithAnchor(
      'HKCorrelationTypeIdentifierBloodPressure',
      options,
    );
    const samples = correlations.map((correlation) => ({
      id: correlation.uuid,
      measuredAt: correlation.startDate,
      value1: getPressure(correlation, SYSTOLIC),
      value2: getPressure(correlation, DIASTOLIC),
    }));
    return { samples, deletedSamples, newAnchor };
  }
  const { identifier, unit, factor } = QUANTITIES[type];
  const page = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  const samples = page.samples.map((sample) => ({
    id: sample.uuid,
    measuredAt: sample.startDate,
    value1: sample.quantity * factor,
    value2: null,
  }));
  return { samples, deletedSamples: page.deletedSamples, newAnchor: page.newAnchor };
}

async function queryAllPages(
  type: VitalType,
  options: Omit<QueryOptionsWithAnchor, 'limit'>,
): Promise<AnchoredResult> {
  const samples: HealthSample[] = [];
  const deletedSamples: DeletedSample[] = [];
  let { anchor } = options;
  for (;;) {
    const page = await queryPage(type, { ...options, anchor, limit: PAGE_SIZE });
    samples.push(...page.samples);
    deletedSamples.push(...page.deletedSamples);
    anchor = page.newAnchor;
    if (page.samples.length + page.deletedSamples.length < PAGE_SIZE) {
      return { samples, deletedSamples, newAnchor: anchor };
    }
  }
}

async function readStepTotals(firstDayStart: Date): Promise<HealthSample[]> {
  const { identifier, unit } = QUANTITIES.steps;
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    firstDayStart,
    { day: 1 },
    { unit, filter: { date: { startDate: firstDayStart } } },
  );
  return days.flatMap(({ startDate, sumQuantity }) => {
    // A sample that spans the first midnight adds a partial total for the day before.
    if (!startDate || !sumQuantity || startDate < firstDayStart) return [];
    const id = formatLocalDate(startDate);
    return [{ id, measuredAt: startDate, value1: sumQuantity.quantity, value2: null }];
  });
}

async function readSamplesSince(type: VitalType, date: LocalDate): Promise<HealthSample[]> {
  const startDate = createInstant(date, '00:00');
  if (type === 'steps') return readStepTotals(startDate);
  const filter = { date: { startDate, strictStartDate: true } };
  return (await queryAllPages(type, { filter })).samples;
}

async function readDeletions(type: VitalType, token: string | null): Promise<HealthDeletions> {
  if (token === null) {
    // The filter obtains an anchor without loading the history of the type.
    const filter = { date: { startDate: new Date() } };
    return { sampleIds: [], nextToken: (await queryAllPages(type, { filter })).newAnchor };
  }
  // No filter here: a deleted sample has no date to match.
  const { deletedSamples, newAnchor } = await queryAllPages(type, { anchor: token });
  return { sampleIds: deletedSamples.map((sample) => sample.uuid), nextToken: newAnchor };
}

async function getStatus(): Promise<HealthStoreStatus> {
  if (!(await isHealthDataAvailableAsync())) {
    return { availability: 'unsupported', readableTypes: [] };
  }
  // A query for a type that was never requested is rejected.
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION);
  const wasRequested = requestStatus === AuthorizationRequestStatus.unnecessary;
  return { availability: 'available', readableTypes: wasRequested ? [...VITAL_TYPES] : [] };
}

export const healthStore: HealthStore = {
  kind: 'appleHealth',
  getStatus,
  async requestAccess() {
    await requestAuthorization(AUTHORIZATION);
  },
  readSamplesSince,
  readDeletions,
  // The app's page in Settings has no health switches; they are in the Health app.
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
  openInstallPage: () => Linking.openURL(INSTALL_PAGE_URL),
};
