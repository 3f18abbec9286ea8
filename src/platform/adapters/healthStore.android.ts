import { Linking } from 'react-native';
import {
  aggregateRecord,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type Metadata,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import {
  addDays,
  createInstant,
  formatLocalDate,
  listDates,
} from '../../../server/src/domain/dates';
import { VITAL_TYPES, type LocalDate, type VitalType } from '../../../server/src/domain/records';
import type { HealthDeletions, HealthSample, HealthStore, HealthStoreStatus } from '../healthStore';

const INSTALL_PAGE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPES: Record<VitalType, RecordType> = {
  steps: 'Steps',
  glucose: 'BloodGlucose',
  respRate: 'RespiratoryRate',
  bpSys_bpDia: 'BloodPressure',
  spo2: 'OxygenSaturation',
  heartRate: 'HeartRate',
  water: 'Hydration',
  bodyTemp: 'BodyTemperature',
  weight: 'Weight',
};

type SampleReader = (date: LocalDate) => Promise<HealthSample[]>;

function formatDayStart(date: LocalDate): string {
  return createInstant(date, '00:00').toISOString();
}

function createSample(
  { metadata }: { metadata?: Metadata },
  time: string,
  value1: number,
  value2: number | null = null,
): HealthSample {
  if (!metadata?.id) throw new Error('Health Connect returned a record without metadata.id');
  return { id: metadata.id, measuredAt: new Date(time), value1, value2 };
}

function createReader<T extends RecordType>(
  recordType: T,
  convertRecord: (record: RecordResult<T>) => HealthSample | HealthSample[],
): SampleReader {
  return async (date) => {
    const timeRangeFilter = { operator: 'after', startTime: formatDayStart(date) } as const;
    const pages: HealthSample[][] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords(recordType, { timeRangeFilter, pageToken });
      pages.push(page.records.flatMap(convertRecord));
      pageToken = page.pageToken;
    } while (pageToken); // The last page has null or '', depending on the Android version.
    return pages.flat();
  };
}

/** One request per day: the grouped aggregations of react-native-health-connect 4 are faulty. */
async function readStepTotals(firstDate: LocalDate): Promise<HealthSample[]> {
  const totals: HealthSample[] = [];
  for (const date of listDates(firstDate, formatLocalDate(new Date()))) {
    const startTime = formatDayStart(date);
    const endTime = formatDayStart(addDays(date, 1));
    const result = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', startTime, endTime },
    });
    const measuredAt = new Date(startTime);
    totals.push({ id: date, measuredAt, value1: result.COUNT_TOTAL, value2: null });
  }
  return totals;
}

const READERS: Record<VitalType, SampleReader> = {
  steps: readStepTotals,
  glucose: createReader('BloodGlucose', (record) =>
    createSample(record, record.time, record.level.inMilligramsPerDeciliter),
  ),
  respRate: createReader('RespiratoryRate', (record) =>
    createSample(record, record.time, record.rate),
  ),
  bpSys_bpDia: createReader('BloodPressure', (record) =>
    createSample(
      record,
      record.time,
      record.systolic.inMillimetersOfMercury,
      record.diastolic.inMillimetersOfMercury,
    ),
  ),
  spo2: createReader('OxygenSaturation', (record) =>
    createSample(record, record.time, record.percentage),
  ),
  heartRate: createReader('HeartRate', (record) =>
    record.samples.map((sample) => createSample(record, sample.time, sample.beatsPerMinute)),
  ),
  water: createReader('Hydration', (record) =>
    createSample(record, record.startTime, record.volume.inMilliliters),
  ),
  bodyTemp: createReader('BodyTemperature', (record) =>
    createSample(record, record.time, record.temperature.inCelsius),
  ),
  weight: createReader('Weight', (record) =>
    createSample(record, record.time, record.weight.inKilograms),
  ),
};

async function getStatus(): Promise<HealthStoreStatus> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    return { availability: 'updateRequired', readableTypes: [] };
  }
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return { availability: 'unsupported', readableTypes: [] };
  }
  // Reads follow a status check, so this call initializes the client for them too.
  await initialize();
  const permissions = await getGrantedPermissions();
  const readableTypes = VITAL_TYPES.filter((type) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
    ),
  );
  return { availability: 'available', readableTypes };
}

async function requestAccess(): Promise<void> {
  await initialize();
  await requestPermission(
    VITAL_TYPES.map((type) => ({ accessType: 'read', recordType: RECORD_TYPES[type] })),
  );
}

async function readDeletions(type: VitalType, token: string | null): Promise<HealthDeletions> {
  const sampleIds: string[] = [];
  let changesToken = token ?? undefined;
  for (;;) {
    const page = await getChanges({ recordTypes: [RECORD_TYPES[type]], changesToken });
    if (page.changesTokenExpired && token !== null) return readDeletions(type, null);
    sampleIds.push(...page.deletionChanges.map((change) => change.recordId));
    changesToken = page.nextChangesToken;
    if (!page.hasMore) return { sampleIds, nextToken: changesToken };
  }
}

export const healthStore: HealthStore = {
  kind: 'healthConnect',
  getStatus,
  requestAccess,
  readSamplesSince: (type, date) => READERS[type](date),
  readDeletions,
  openSettings: async () => openHealthConnectSettings(),
  openInstallPage: () => Linking.openURL(INSTALL_PAGE_URL),
};
