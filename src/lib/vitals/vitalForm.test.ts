import { DIASTOLIC_LIMITS, VITAL_LIMITS } from '../../../server/src/domain/vitals';
import { listFieldIssues } from '../forms/zodIssues';
import {
  createVitalDrafts,
  createVitalFormSchema,
  createVitalFormValues,
  isNumberComplete,
} from './vitalForm';

const NOW = '2026-06-15T12:30:00+09:00';
const schema = createVitalFormSchema(() => Date.parse(NOW));

function parseForm(type, text, overrides = {}) {
  return schema.safeParse({
    ...createVitalFormValues(type, NOW),
    value1: { [type]: text },
    ...overrides,
  });
}

function listIssues(type, text, overrides = {}) {
  const { error } = parseForm(type, text, overrides);
  return error ? listFieldIssues(error).map(({ field, code }) => `${field} ${code}`) : [];
}

describe('the vital form schema', () => {
  it.each([
    ['260', '160', []],
    ['60', '30', []],
    ['90', '90', ['value1 systolicNotAboveDiastolic']],
    ['261', '80', ['value1 outOfRange']],
    ['128', '', ['value2 required']],
    ['', '', ['value1 required', 'value2 required']],
  ])('gives the blood pressure "%s"/"%s" the issues %j', (systolic, value2, expected) => {
    expect(listIssues('bpSys_bpDia', systolic, { value2 })).toEqual(expected);
  });

  it.each([
    ['heartRate', '１２８', 128],
    ['bodyTemp', '３６．５', 36.5],
    ['steps', '9,000', 9000],
    ['steps', '0', 0],
  ])('reads %s "%s" as %d', (type, text, expected) => {
    expect(parseForm(type, text).data?.value1).toBe(expected);
  });

  it('does not read empty steps as 0', () => {
    expect(listIssues('steps', '')).toEqual(['value1 required']);
  });

  it('rejects an exponent', () => {
    expect(listIssues('weight', '6e1')).toEqual(['value1 notNumber']);
  });

  it('rejects a time an hour ahead', () => {
    expect(listIssues('weight', '60', { measuredAt: '2026-06-15T13:30:00+09:00' })).toEqual([
      'measuredAt inFuture',
    ]);
  });

  it('rejects a pulse outside the limits of a heart rate', () => {
    expect(listIssues('bpSys_bpDia', '128', { value2: '82', pulse: '7' })).toEqual([
      'pulse outOfRange',
    ]);
  });

  it('ignores the text that was typed for another type', () => {
    const typedValues = { value1: { bpSys_bpDia: '128', weight: '60' }, value2: 'x', pulse: '70' };
    expect(parseForm('weight', '60', typedValues).data).toMatchObject({
      value1: 60,
      value2: null,
      pulse: null,
    });
  });

  it('stores a blank note as null', () => {
    expect(parseForm('weight', '60', { note: '\u3000' }).data?.note).toBeNull();
  });
});

describe('createVitalDrafts', () => {
  it('adds the pulse as a heart rate of the same time', () => {
    const entry = parseForm('bpSys_bpDia', '128', { value2: '82', pulse: '70' }).data;
    expect(
      createVitalDrafts(entry, { profileId: 'profile', id: 'first', pulseId: 'second' }),
    ).toMatchObject([
      { id: 'first', type: 'bpSys_bpDia', value1: 128, value2: 82, unit: 'mmHg' },
      { id: 'second', type: 'heartRate', value1: 70, value2: null, unit: 'bpm', measuredAt: NOW },
    ]);
  });
});

describe('isNumberComplete', () => {
  it.each([
    ['12', false],
    ['128', true],
    ['98', true],
    ['281', false],
    ['', false],
  ])('gives the systolic "%s" %s', (text, expected) => {
    expect(isNumberComplete(text, VITAL_LIMITS.bpSys_bpDia)).toBe(expected);
  });

  it('waits for the third digit of a diastolic of 100 or more', () => {
    expect(isNumberComplete('10', DIASTOLIC_LIMITS)).toBe(false);
  });
});
