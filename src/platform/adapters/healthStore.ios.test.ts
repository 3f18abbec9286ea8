import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthStore } from './healthStore.ios';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const TIME = new Date('2027-03-10T07:10:00+09:00');

const createSample = (quantity, uuid = 'A') => ({ uuid, quantity, startDate: TIME, endDate: TIME });
const createPage = (overrides) => ({
  samples: [],
  deletedSamples: [],
  newAnchor: 'next',
  ...overrides,
});

function mockBloodPressure(members) {
  const objects = members.map(([name, quantity, unit]) => ({
    quantityType: `HKQuantityTypeIdentifierBloodPressure${name}`,
    quantity,
    unit,
  }));
  library.queryCorrelationSamplesWithAnchor.mockResolvedValue({
    correlations: [{ uuid: 'CORRELATION', startDate: TIME, endDate: TIME, objects }],
    deletedSamples: [],
    newAnchor: 'next',
  });
}

function createDay(date, quantity) {
  const startDate = new Date(`${date}T00:00:00+09:00`);
  return { startDate, sumQuantity: { unit: 'count', quantity }, sources: [] };
}

beforeEach(() => jest.resetAllMocks());

describe('getStatus', () => {
  test('is unsupported on a device without health data', async () => {
    library.isHealthDataAvailableAsync.mockResolvedValue(false);

    expect((await healthStore.getStatus()).availability).toBe('unsupported');
  });

  test.each([
    ['no type before', 1, 0],
    ['every type after', 2, 9],
  ])('lists %s access was requested', async (_name, requestStatus, typeCount) => {
    library.isHealthDataAvailableAsync.mockResolvedValue(true);
    library.getRequestStatusForAuthorization.mockResolvedValue(requestStatus);

    expect((await healthStore.getStatus()).readableTypes).toHaveLength(typeCount);
  });
});

test('requestAccess asks to read ten quantity types and to write none', async () => {
  await healthStore.requestAccess();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: Array(10).fill(expect.stringMatching(/^HKQuantityTypeIdentifier/)),
  });
});

describe('readSamplesSince', () => {
  test.each([
    ['glucose', 'BloodGlucose', 'mg/dL', 99, 99],
    ['respRate', 'RespiratoryRate', 'count/min', 16, 16],
    ['spo2', 'OxygenSaturation', '%', 0.97, 97],
    ['heartRate', 'HeartRate', 'count/min', 70, 70],
    ['water', 'DietaryWater', 'mL', 250, 250],
    ['bodyTemp', 'BodyTemperature', 'degC', 36.5, 36.5],
    ['weight', 'BodyMass', 'kg', 60, 60],
  ])('reads %s from %s in %s', async (type, name, unit, quantity, value1) => {
    library.queryQuantitySamplesWithAnchor.mockResolvedValue(
      createPage({ samples: [createSample(quantity)] }),
    );

    const samples = await healthStore.readSamplesSince(type, '2027-03-10');

    expect(samples).toEqual([{ id: 'A', measuredAt: TIME, value1, value2: null }]);
    expect(library.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(
      `HKQuantityTypeIdentifier${name}`,
      expect.objectContaining({ unit }),
    );
  });

  test('follows the anchor to the 1,001st sample', async () => {
    library.queryQuantitySamplesWithAnchor.mockImplementation(async (_type, { anchor, limit }) =>
      anchor === 'next'
        ? createPage({ samples: [createSample(60, 'NEWEST')] })
        : createPage({ samples: Array(limit).fill(createSample(60)) }),
    );

    const samples = await healthStore.readSamplesSince('weight', '2027-03-10');

    expect(samples).toHaveLength(1_001);
    expect(samples[1_000].id).toBe('NEWEST');
  });

  test('picks the members of a blood pressure by type, not by index', async () => {
    mockBloodPressure([
      ['Diastolic', 82, 'mmHg'],
      ['Systolic', 128, 'mmHg'],
    ]);

    expect(await healthStore.readSamplesSince('bpSys_bpDia', '2027-03-10')).toEqual([
      { id: 'CORRELATION', measuredAt: TIME, value1: 128, value2: 82 },
    ]);
  });

  test('converts a blood pressure in kPa', async () => {
    mockBloodPressure([
      ['Systolic', 16, 'kPa'],
      ['Diastolic', 10.67, 'kPa'],
    ]);

    expect(await healthStore.readSamplesSince('bpSys_bpDia', '2027-03-10')).toMatchObject([
      { value1: expect.closeTo(120, 1), value2: expect.closeTo(80, 1) },
    ]);
  });

  test('gives NaN for a missing member of a blood pressure', async () => {
    mockBloodPressure([['Systolic', 128, 'mmHg']]);

    const [sample] = await healthStore.readSamplesSince('bpSys_bpDia', '2027-03-10');

    expect(sample.value2).toBeNaN();
  });

  test('sums steps by day, anchored at local midnight', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([
      createDay('2027-03-10', 4_200),
    ]);

    const samples = await healthStore.readSamplesSince('steps', '2027-03-10');

    expect(samples).toMatchObject([{ id: '2027-03-10', value1: 4_200 }]);
    expect(library.queryStatisticsCollectionForQuantity.mock.calls[0].slice(1, 4)).toEqual([
      ['cumulativeSum'],
      new Date('2027-03-09T15:00:00Z'),
      { day: 1 },
    ]);
  });

  test('drops the partial step total of the day before the range', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([createDay('2027-03-09', 12)]);

    expect(await healthStore.readSamplesSince('steps', '2027-03-10')).toEqual([]);
  });
});

describe('readDeletions', () => {
  beforeEach(() => {
    library.queryQuantitySamplesWithAnchor.mockResolvedValue(
      createPage({ deletedSamples: [{ uuid: 'A' }] }),
    );
  });

  test('reports the samples deleted since the anchor', async () => {
    expect(await healthStore.readDeletions('weight', 'previous')).toEqual({
      sampleIds: ['A'],
      nextToken: 'next',
    });
  });

  test('reports no earlier deletion when tracking starts', async () => {
    expect(await healthStore.readDeletions('weight', null)).toEqual({
      sampleIds: [],
      nextToken: 'next',
    });
  });
});
