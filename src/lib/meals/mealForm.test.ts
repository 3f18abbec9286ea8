import { listFieldIssues } from '../forms/zodIssues';
import { createMealFormSchema } from './mealForm';

const NOW = '2026-06-15T12:30:00+09:00';
const schema = createMealFormSchema(() => Date.parse(NOW));
const parseForm = (overrides) =>
  schema.safeParse({
    mealType: 'lunch',
    eatenAt: NOW,
    description: 'Soba',
    waterMl: '',
    ...overrides,
  });

describe('the meal form schema', () => {
  it.each([
    ['a blank description', { description: '\u3000' }, 'description', 'required'],
    ['301 characters', { description: '𠮷'.repeat(301) }, 'description', 'tooLong'],
    ['5,001 ml', { waterMl: '5001' }, 'waterMl', 'outOfRange'],
    ['a fraction of a ml', { waterMl: '0.5' }, 'waterMl', 'notInteger'],
    ['a word as water', { waterMl: 'tea' }, 'waterMl', 'notNumber'],
    ['a future time', { eatenAt: '2026-06-15T13:30:00+09:00' }, 'eatenAt', 'inFuture'],
  ])('rejects %s', (_name, overrides, field, code) => {
    expect(listFieldIssues(parseForm(overrides).error)).toMatchObject([{ field, code }]);
  });

  it('accepts 300 characters outside the Basic Multilingual Plane', () => {
    expect(parseForm({ description: '𠮷'.repeat(300) }).success).toBe(true);
  });

  it.each([
    ['', null],
    ['0', 0],
    ['２００', 200],
  ])('reads the water "%s" as %s', (waterMl, expected) => {
    expect(parseForm({ waterMl }).data?.waterMl).toBe(expected);
  });
});
