import { PROFILE_ID } from '../../../test/factories/records';
import { createScriptedHealthStore } from '../../../test/support/createScriptedHealthStore';
import { createTestStore } from '../../../test/support/createTestStore';
import { getCursorKey } from './documents';
import { importType } from './importType';

const ALL_DATES = { from: '2026-01-01', to: '2026-12-31' };

let healthStore;
let store;
let storage;
let clock;

const createTimestamp = (date, time = '07:00') => `2026-${date}T${time}:00+09:00`;
const runImport = (type, scope = 'recent') =>
  importType({ healthStore, store, clock, profileId: PROFILE_ID, type, scope, onProgress() {} });
const listRecords = (type) => store.listVitals(PROFILE_ID, type, ALL_DATES);
const listValues = async (type) => (await listRecords(type)).map((record) => record.value1);
const getPointTotal = () => store.getPointTotal(PROFILE_ID);
const forgetInstallation = (type) => store.deleteDocument(getCursorKey(type));

async function importSteps(date, total) {
  healthStore.putSample('steps', date, createTimestamp(date, '00:00'), total);
  await runImport('steps');
}

beforeEach(() => {
  healthStore = createScriptedHealthStore();
  ({ store, storage, clock } = createTestStore());
  clock.setTime(new Date(createTimestamp('06-15', '10:00')));
});

describe('the range', () => {
  test('is 30 days on the first import', async () => {
    healthStore.putSample('weight', 'outside', createTimestamp('05-16', '23:59'), 60);
    healthStore.putSample('weight', 'inside', createTimestamp('05-17', '00:00'), 61);

    await runImport('weight');

    expect(await listValues('weight')).toEqual([61]);
  });

  test.each([
    ['recent', [61, 62]],
    ['full', [60, 61, 62]],
  ])('of a later %s import includes late samples as %j', async (scope, expected) => {
    healthStore.putSample('weight', 'today', createTimestamp('06-15'), 62);
    await runImport('weight');
    healthStore.putSample('weight', 'four days late', createTimestamp('06-11'), 60);
    healthStore.putSample('weight', 'three days late', createTimestamp('06-12'), 61);

    await runImport('weight', scope);

    expect(await listValues('weight')).toEqual(expected);
  });

  test('reaches back to the last import after two months without one', async () => {
    await importSteps('06-15', 3_000);
    clock.setTime(new Date(createTimestamp('08-15')));

    await importSteps('06-16', 4_000);

    expect(await listValues('steps')).toEqual([3_000, 4_000]);
  });

  test('is 30 days again after an empty read', async () => {
    await runImport('weight');
    healthStore.putSample('weight', 'revealed', createTimestamp('05-20'), 60);

    await runImport('weight');

    expect(await listValues('weight')).toEqual([60]);
  });
});

describe('a sample', () => {
  beforeEach(async () => {
    healthStore.putSample('bpSys_bpDia', 'a', '2026-06-14T22:10:00.500Z', 128, 82);
    await runImport('bpSys_bpDia');
  });

  test('becomes a health-store record of its local day', async () => {
    expect(await listRecords('bpSys_bpDia')).toMatchObject([
      {
        value1: 128,
        value2: 82,
        unit: 'mmHg',
        measuredAt: '2026-06-15T07:10:00+09:00',
        source: 'healthStore',
        externalId: 'a',
      },
    ]);
  });

  test('causes no write when it is read again', async () => {
    const setMany = jest.spyOn(storage, 'setMany');

    await runImport('bpSys_bpDia', 'full');

    expect(setMany).not.toHaveBeenCalled();
  });

  test('that moves to another day stays one record', async () => {
    healthStore.putSample('bpSys_bpDia', 'a', createTimestamp('06-14'), 128, 82);

    await runImport('bpSys_bpDia');

    expect(await listRecords('bpSys_bpDia')).toMatchObject([
      { measuredAt: createTimestamp('06-14') },
    ]);
  });

  test('that is deleted loses its record and points', async () => {
    healthStore.deleteSample('bpSys_bpDia', 'a');

    await runImport('bpSys_bpDia');

    expect(await listRecords('bpSys_bpDia')).toEqual([]);
    expect(await getPointTotal()).toBe(0);
  });

  test('that is deleted months later loses its record', async () => {
    clock.setTime(new Date(createTimestamp('09-15')));
    await runImport('bpSys_bpDia');
    healthStore.deleteSample('bpSys_bpDia', 'a');

    await runImport('bpSys_bpDia');

    expect(await listRecords('bpSys_bpDia')).toEqual([]);
  });

  test('that is deleted and inserted again keeps its record', async () => {
    healthStore.deleteSample('bpSys_bpDia', 'a');
    healthStore.putSample('bpSys_bpDia', 'a', createTimestamp('06-15'), 130, 84);

    await runImport('bpSys_bpDia');

    expect(await listValues('bpSys_bpDia')).toEqual([130]);
  });

  test('that is merely unreadable keeps its record and points', async () => {
    healthStore.hideSamples();

    await runImport('bpSys_bpDia', 'full');

    expect(await listValues('bpSys_bpDia')).toEqual([128]);
    expect(await getPointTotal()).toBe(10);
  });

  test('that is deleted before a failing read is deleted by the retry', async () => {
    healthStore.deleteSample('bpSys_bpDia', 'a');
    jest.spyOn(healthStore, 'readSamplesSince').mockRejectedValueOnce(new Error('Page 2 failed'));
    await expect(runImport('bpSys_bpDia')).rejects.toThrow('Page 2');

    await runImport('bpSys_bpDia');

    expect(await listRecords('bpSys_bpDia')).toEqual([]);
  });
});

describe('a step total', () => {
  test('stays one record while it rises, and earns its points once', async () => {
    await importSteps('06-15', 4_200);
    expect(await getPointTotal()).toBe(0);

    await importSteps('06-15', 8_000);

    expect(await listValues('steps')).toEqual([8_000]);
    expect(await getPointTotal()).toBe(20);
  });

  test('of yesterday earns points when a watch raises it late', async () => {
    await importSteps('06-14', 4_900);
    await importSteps('06-14', 5_300);

    expect(await store.listAwards(PROFILE_ID, ALL_DATES)).toMatchObject([
      { date: '2026-06-14', points: 10 },
    ]);
  });

  test('causes no write when only the time has passed', async () => {
    await importSteps('06-15', 9_000);
    clock.setTime(new Date(createTimestamp('06-15', '18:00')));
    const setMany = jest.spyOn(storage, 'setMany');

    await runImport('steps');

    expect(setMany).not.toHaveBeenCalled();
  });

  test('follows a correction downwards', async () => {
    await importSteps('06-15', 9_000);
    await importSteps('06-15', 6_000);

    expect(await listValues('steps')).toEqual([6_000]);
  });

  test('is not overwritten by zero', async () => {
    await importSteps('06-15', 9_000);
    await importSteps('06-15', 0);

    expect(await listValues('steps')).toEqual([9_000]);
  });

  test('is deleted with the last sample of its day', async () => {
    await importSteps('06-01', 9_000);
    healthStore.deleteSample('steps', '06-01');

    await runImport('steps');

    expect(await listValues('steps')).toEqual([]);
  });

  test('of another phone is not lowered by any import', async () => {
    await importSteps('06-15', 9_000);
    await forgetInstallation('steps');

    await importSteps('06-15', 300);
    await importSteps('06-15', 200);

    expect(await listValues('steps')).toEqual([9_000]);
  });

  test('of another phone survives a deletion on this one', async () => {
    await importSteps('06-14', 9_000);
    await forgetInstallation('steps');
    healthStore.hideSamples();
    await importSteps('06-15', 300);
    healthStore.deleteSample('steps', '06-15');

    await runImport('steps');

    expect(await listValues('steps')).toEqual([9_000]);
  });
});

describe('the heart rate of an hour', () => {
  beforeEach(async () => {
    healthStore.putSample('heartRate', 'first', createTimestamp('06-15', '07:10'), 70);
    healthStore.putSample('heartRate', 'last', createTimestamp('06-15', '07:50'), 90);
    await runImport('heartRate');
    healthStore.deleteSample('heartRate', 'last');
  });

  test('falls back to the previous sample when the last is deleted', async () => {
    await runImport('heartRate');

    expect(await listValues('heartRate')).toEqual([70]);
  });

  test('is deleted when no sample remains', async () => {
    healthStore.deleteSample('heartRate', 'first');

    await runImport('heartRate');

    expect(await listValues('heartRate')).toEqual([]);
  });

  test('of another phone is not replaced by an earlier sample', async () => {
    await forgetInstallation('heartRate');

    await runImport('heartRate');

    expect(await listValues('heartRate')).toEqual([90]);
  });
});

test('a retry completes an import of 1,001 samples that failed midway, without duplicates', async () => {
  for (let index = 0; index < 1_001; index += 1) {
    const time = new Date(clock.getTime().getTime() - index * 300_000).toISOString();
    healthStore.putSample('glucose', `sample-${index}`, time, 100);
  }
  const { saveRecords } = store;
  jest
    .spyOn(store, 'saveRecords')
    .mockImplementationOnce(saveRecords)
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(runImport('glucose')).rejects.toThrow('Disk full');

  await runImport('glucose');

  expect(await listRecords('glucose')).toHaveLength(1_001);
});
