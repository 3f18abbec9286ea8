import { LINK_CODE } from '../../../test/factories/clinical';
import { createCheck, createProfile, createVital } from '../../../test/factories/records';
import { buildSection, buildSummary, listRowTexts } from '../../../test/factories/summary';

async function listFigures(kind, ...vitals) {
  const { figures } = await buildSection(kind, { records: { vitals: vitals.map(createVital) } });
  return figures.map(({ value, caption }) => [value, caption]);
}

it('has the sections of own records without a link code', async () => {
  const { sections } = await buildSummary();
  expect(sections.map(({ kind }) => kind)).toEqual([
    'medications',
    'bloodPressure',
    'weight',
    'checks',
  ]);
});

it("says so when a linked profile's data is not on the device", async () => {
  const section = await buildSection('tests', {
    profile: createProfile({ clinicalLinkCode: LINK_CODE }),
  });
  expect(section.notes[0]).toMatch(/has not reached this phone/);
});

it('is written in the requested language, not in that of the app', async () => {
  const profile = createProfile({ birthDate: '1948-04-01', sex: 'f' });
  const { details } = await buildSummary({ profile, language: 'ja' });
  expect(details.map(({ value }) => value)).toEqual([
    '1948年4月1日（78歳）',
    '女性',
    '2026年5月17日〜2026年6月15日',
  ]);
});

describe('blood pressure', () => {
  it('gives each mean with its count, and no value for a period without readings', async () => {
    const figures = await listFigures(
      'bloodPressure',
      { value1: 130, value2: 80 },
      { value1: 140, value2: 90, measuredAt: '2026-06-14T07:00:00+09:00' },
      { value1: 120, value2: 70, measuredAt: '2026-06-14T14:00:00+09:00' },
      { type: 'heartRate', value1: 68 },
    );
    expect(figures).toEqual([
      ['135/85', '2 readings'],
      ['—', '0 readings'],
      ['130/80', '3 readings'],
      ['68', '1 reading'],
    ]);
  });

  it('charts a reading of today at the right end', async () => {
    const { chart } = await buildSection('bloodPressure', { records: { vitals: [createVital()] } });
    expect(chart.series.map(({ points }) => points)).toEqual([
      [{ x: 1, y: 128 }],
      [{ x: 1, y: 82 }],
    ]);
  });
});

describe('weight', () => {
  it('gives the change from the first day to the latest', async () => {
    const figures = await listFigures(
      'weight',
      { type: 'weight', value1: 50, measuredAt: '2026-06-05T07:00:00+09:00' },
      { type: 'weight', value1: 48.5 },
    );
    expect(figures[2]).toEqual(['-1.5', '-3.0% in 10 days']);
  });

  it('gives no change for a single day', async () => {
    expect(await listFigures('weight', { type: 'weight', value1: 50 })).toEqual([
      ['50.0', 'Jun 15'],
    ]);
  });
});

it('shows the latest check of a kind with the previous score', async () => {
  const checks = [
    createCheck({ takenAt: '2026-01-10T09:00:00+09:00', answers: Array(11).fill(1) }),
    createCheck(),
  ];
  const [row] = listRowTexts(await buildSection('checks', { records: { checks } }));
  expect([row[1], row[3], row[4]]).toEqual(['3 / 11', 'Jun 15, 2026', '8 (Jan 10, 2026)']);
});
