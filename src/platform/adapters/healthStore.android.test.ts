import * as HealthConnect from 'react-native-health-connect';

import { healthStore } from './healthStore.android';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const TIME = '2027-03-09T22:10:00Z';

const createRecord = (fields, id = 'a') => ({ time: TIME, metadata: { id }, ...fields });
const createWeight = (id) => createRecord({ weight: { inKilograms: 60, inPounds: 132.3 } }, id);
const createChanges = (overrides) => ({
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'next',
  changesTokenExpired: false,
  hasMore: false,
  ...overrides,
});

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-10T10:00:00+09:00') });
});

describe('getStatus', () => {
  test.each([
    [1, 'unsupported'],
    [2, 'updateRequired'],
  ])('reports SDK status %i as %s without initializing', async (sdkStatus, availability) => {
    library.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await healthStore.getStatus()).toEqual({ availability, readableTypes: [] });
    expect(library.initialize).not.toHaveBeenCalled();
  });

  test('lists only the types with a read permission', async () => {
    library.getSdkStatus.mockResolvedValue(3);
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'StepsCadence' },
      { accessType: 'write', recordType: 'Weight' },
    ]);

    expect((await healthStore.getStatus()).readableTypes).toEqual(['steps']);
  });
});

test('requestAccess asks for nine read permissions', async () => {
  await healthStore.requestAccess();

  const [permissions] = library.requestPermission.mock.calls[0];
  expect(permissions.map(({ accessType }) => accessType)).toEqual(Array(9).fill('read'));
});

describe('readSamplesSince', () => {
  test.each([
    ['glucose', { level: { inMillimolesPerLiter: 5.5, inMilligramsPerDeciliter: 99 } }, 99],
    ['respRate', { rate: 16 }, 16],
    ['spo2', { percentage: 97 }, 97],
    ['water', { startTime: TIME, volume: { inLiters: 0.25, inMilliliters: 250 } }, 250],
    ['bodyTemp', { temperature: { inCelsius: 36.5, inFahrenheit: 97.7 } }, 36.5],
    ['weight', { weight: { inKilograms: 60, inPounds: 132.3 } }, 60],
  ])('reads %s in the unit of the app', async (type, fields, value1) => {
    library.readRecords.mockResolvedValue({ records: [createRecord(fields)], pageToken: null });

    expect(await healthStore.readSamplesSince(type, '2027-03-10')).toEqual([
      { id: 'a', measuredAt: new Date(TIME), value1, value2: null },
    ]);
  });

  test('reads both values of a blood pressure', async () => {
    const record = createRecord({
      systolic: { inMillimetersOfMercury: 128 },
      diastolic: { inMillimetersOfMercury: 82 },
    });
    library.readRecords.mockResolvedValue({ records: [record], pageToken: null });

    expect(await healthStore.readSamplesSince('bpSys_bpDia', '2027-03-10')).toMatchObject([
      { value1: 128, value2: 82 },
    ]);
  });

  test('reads every sample of a heart-rate record', async () => {
    const samples = [
      { time: TIME, beatsPerMinute: 70 },
      { time: '2027-03-09T22:11:00Z', beatsPerMinute: 72 },
    ];
    library.readRecords.mockResolvedValue({ records: [createRecord({ samples })], pageToken: '' });

    expect(await healthStore.readSamplesSince('heartRate', '2027-03-10')).toMatchObject([
      { value1: 70 },
      { value1: 72 },
    ]);
  });

  test('follows the page token to the 1,001st record', async () => {
    const firstPage = Array.from({ length: 1_000 }, (_, index) => createWeight(`old-${index}`));
    library.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
      pageToken === 'second'
        ? { records: [createWeight('newest')], pageToken: '' }
        : { records: firstPage, pageToken: 'second' },
    );

    const samples = await healthStore.readSamplesSince('weight', '2027-03-10');

    expect(samples).toHaveLength(1_001);
    expect(samples[1_000].id).toBe('newest');
  });

  test('rejects when the second page fails', async () => {
    library.readRecords
      .mockResolvedValueOnce({ records: [createWeight('a')], pageToken: 'second' })
      .mockRejectedValueOnce(new Error('Rate limited'));

    await expect(healthStore.readSamplesSince('weight', '2027-03-10')).rejects.toThrow('Rate');
  });

  test('aggregates steps from local midnight to local midnight', async () => {
    const totalsByRange = {
      '2027-03-08T15:00:00.000Z/2027-03-09T15:00:00.000Z': 5_300,
      '2027-03-09T15:00:00.000Z/2027-03-10T15:00:00.000Z': 4_200,
    };
    library.aggregateRecord.mockImplementation(async ({ timeRangeFilter }) => ({
      COUNT_TOTAL: totalsByRange[`${timeRangeFilter.startTime}/${timeRangeFilter.endTime}`],
      dataOrigins: ['phone', 'watch'],
    }));

    expect(await healthStore.readSamplesSince('steps', '2027-03-09')).toMatchObject([
      { id: '2027-03-09', value1: 5_300 },
      { id: '2027-03-10', value1: 4_200 },
    ]);
  });
});

describe('readDeletions', () => {
  test('collects the deletions of every page', async () => {
    library.getChanges.mockImplementation(async ({ changesToken }) =>
      changesToken === 'first'
        ? createChanges({ deletionChanges: [{ recordId: 'a' }], hasMore: true })
        : createChanges({ deletionChanges: [{ recordId: 'b' }], nextChangesToken: 'last' }),
    );

    expect(await healthStore.readDeletions('weight', 'first')).toEqual({
      sampleIds: ['a', 'b'],
      nextToken: 'last',
    });
  });

  test('replaces an expired token', async () => {
    library.getChanges.mockImplementation(async ({ changesToken }) =>
      createChanges(changesToken ? { changesTokenExpired: true } : { nextChangesToken: 'new' }),
    );

    expect((await healthStore.readDeletions('weight', 'expired')).nextToken).toBe('new');
  });
});
